import { Checkbox, Group, Text } from '@mantine/core';
import { mdiPencilOutline } from '@mdi/js';
import type { InboxItem } from '@qapha/api-types';
import { memo, useEffect, useRef } from 'react';
import { Link, useLocation } from 'react-router';

import { StatusBadge } from '@/components/common/StatusBadge';
import { TintBadge } from '@/components/common/TintBadge';
import { useDraft } from '@/hooks/triage/useDraft';
import { useSession } from '@/hooks/useSession';
import { formatAge } from '@/utils/dates';
import { getSubmissionPath, toCitizenTime } from '@/utils/triage/kinds';
import { getStaffName, getSubjectLabel, PRIORITY_LABELS } from '@/utils/triage/labels';
import { isSelectable } from '@/utils/triage/selection';

import classes from './InboxList.module.css';

interface InboxRowProps {
  item: InboxItem;
  now: Date;
  isOpen: boolean;
  isSelected: boolean;
  onToggle: (item: InboxItem) => void;
}

export const InboxRow = memo(function InboxRow({
  item,
  now,
  isOpen,
  isSelected,
  onToggle,
}: InboxRowProps) {
  const session = useSession();
  const { search } = useLocation();
  const [unsentReply] = useDraft(`reply.${item.id}`);
  const [unsentNote] = useDraft(`note.${item.id}`);
  const row = useRef<HTMLLIElement>(null);

  useEffect(() => {
    if (isOpen) row.current?.scrollIntoView({ block: 'nearest' });
  }, [isOpen]);

  return (
    <li ref={row} className={classes.row}>
      <Link
        to={{ pathname: getSubmissionPath(item), search }}
        aria-current={isOpen}
        className={classes.link}
      >
        <Group gap="xs" wrap="nowrap" align="baseline">
          <Text fw={700} truncate>
            {getSubjectLabel(item)}
          </Text>
          <Text size="xs" c="dimmed" flex={1}>
            {item.ref}
          </Text>
          <Text size="xs" c="dimmed" flex="none">
            {formatAge(toCitizenTime(item.kind, item.createdAt), now)}
          </Text>
        </Group>
        <Text size="sm" c="dimmed" truncate>
          {item.stationName && `${item.stationName} · `}
          {item.excerpt}
        </Text>
        <Group gap={6} mt={8} pr={32}>
          {(item.priority === 'urgent' || item.priority === 'high') && (
            <TintBadge tint={item.priority === 'urgent' ? 'red' : 'amber'}>
              {PRIORITY_LABELS[item.priority]}
            </TintBadge>
          )}
          <StatusBadge status={item.status} />
          {item.hasUnreadUpdate && <TintBadge tint="amber">New update</TintBadge>}
          {item.legalHold && <TintBadge tint="violet">Legal hold</TintBadge>}
          {(unsentReply || unsentNote) && (
            <TintBadge tint="gray" icon={mdiPencilOutline}>
              Draft
            </TintBadge>
          )}
          {item.assignee && (
            <Text size="xs" c="dimmed" flex={1} miw={40} ml={2} truncate>
              {getStaffName(item.assignee, session)}
            </Text>
          )}
        </Group>
      </Link>
      {isSelectable(item) && (
        <Checkbox
          size="md"
          aria-label={`Select ${item.ref}`}
          className={classes.checkbox}
          checked={isSelected}
          onChange={() => onToggle(item)}
        />
      )}
    </li>
  );
});
