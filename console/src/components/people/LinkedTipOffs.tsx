import { Box, Group, Skeleton, Stack, Text } from '@mantine/core';
import { mdiInboxOutline } from '@mdi/js';
import type { InboxItem } from '@qapha/api-types';

import { useInboxItems } from '@/api/inbox';
import { LoadMoreButton } from '@/components/common/LoadMoreButton';
import { QueryState } from '@/components/common/QueryState';
import { SectionCard } from '@/components/common/SectionCard';
import { StatusBadge } from '@/components/common/StatusBadge';
import { EntryCell } from '@/components/content/EntryCell';
import { useSession } from '@/hooks/useSession';
import { formatRelativeDateTime } from '@/utils/dates';
import { TIP_OFF_ROLES } from '@/utils/roles';

interface LinkedTipOffsProps {
  personId: string;
}

/** Renders nothing for a role that may not read tip-offs. */
export function LinkedTipOffs({ personId }: LinkedTipOffsProps) {
  const { role } = useSession();
  if (!TIP_OFF_ROLES.includes(role)) return null;

  return (
    <SectionCard title="Linked tip-offs">
      <TipOffList personId={personId} />
    </SectionCard>
  );
}

function TipOffList({ personId }: LinkedTipOffsProps) {
  const query = useInboxItems({ kind: 'tip', personId });

  return (
    <QueryState query={query} skeleton={<Skeleton height={44} />}>
      {(tipOffs) =>
        tipOffs.length === 0 ? (
          <Text size="sm" c="dimmed">
            No tip-off that your role may read is linked to this person.
          </Text>
        ) : (
          <Stack gap="sm" mah={320} style={{ overflowY: 'auto' }}>
            {tipOffs.map(renderTipOff)}
            <LoadMoreButton query={query} />
          </Stack>
        )
      }
    </QueryState>
  );
}

function renderTipOff({ id, ref, excerpt, createdAt, status }: InboxItem) {
  return (
    <Group key={id} wrap="nowrap">
      <Box flex={1} miw={0}>
        <EntryCell
          to={`/tip-offs/${id}`}
          title={ref}
          description={excerpt}
          icon={mdiInboxOutline}
        />
      </Box>
      <Text size="xs" c="dimmed">
        {formatRelativeDateTime(createdAt)}
      </Text>
      <StatusBadge status={status} />
    </Group>
  );
}
