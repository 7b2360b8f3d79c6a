import { Group, Paper, Skeleton, Text, ThemeIcon } from '@mantine/core';
import { mdiShieldLockOutline } from '@mdi/js';

import { usePushReach } from '@/api/alerts';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { QueryState } from '@/components/common/QueryState';
import { PROVINCE_LABELS } from '@/utils/labels';
import { formatCount } from '@/utils/text';

import { type AlertValues, toAudience } from './alertForm';
import { ALERT_TYPE_LABELS } from './alertLabels';
import { PushUnavailableNotice } from './PushUnavailableNotice';

interface SendDialogProps {
  values: AlertValues;
  /** Phones that a stopped send has already covered, and that resuming it skips. */
  skippedCount?: number;
  confirmLabel: string;
  mutation: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

function describeAudience({ type, province }: AlertValues): string {
  const region = province
    ? `with ${PROVINCE_LABELS[province]} or no province as their home`
    : 'in every province';
  return `These are the phones that asked for “${ALERT_TYPE_LABELS[type]}”, ${region}.`;
}

/** Shows the notification and how many phones it will reach, and asks for confirmation. */
export function SendDialog({
  values,
  skippedCount = 0,
  confirmLabel,
  ...dialogProps
}: SendDialogProps) {
  const reach = usePushReach(toAudience(values));

  if (reach.data?.isConfigured === false) {
    return (
      <ConfirmDialog title="Publish this alert?" confirmLabel="Publish" {...dialogProps}>
        <PushUnavailableNotice />
      </ConfirmDialog>
    );
  }

  return (
    <ConfirmDialog
      title="Send this notification?"
      confirmLabel={confirmLabel}
      isDisabled={!reach.data || !reach.isFetchedAfterMount}
      {...dialogProps}
    >
      <Paper radius="lg" p="sm" bg="var(--mantine-color-gray-light)">
        <Group gap="sm" align="flex-start" wrap="nowrap">
          <ThemeIcon size={38} radius={10}>
            <Icon path={mdiShieldLockOutline} size={22} />
          </ThemeIcon>
          <Text component="div" size="sm" miw={0}>
            <Text inherit fw={700} truncate>
              {values.title}
            </Text>
            <Text inherit lineClamp={3}>
              {values.body}
            </Text>
          </Text>
        </Group>
      </Paper>
      <QueryState query={reach} skeleton={<Skeleton height={72} />}>
        {({ recipientCount }) => (
          <div role="status">
            <Text size="lg" fw={800}>
              It will reach {formatCount(Math.max(recipientCount - skippedCount, 0), 'phone')}
            </Text>
            <Text size="sm" c="dimmed">
              {describeAudience(values)}
              {skippedCount > 0 && ' Phones that were already sent it are skipped.'} A notification
              cannot be taken back.
            </Text>
          </div>
        )}
      </QueryState>
    </ConfirmDialog>
  );
}
