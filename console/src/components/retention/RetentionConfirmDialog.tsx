import { Skeleton, Text } from '@mantine/core';
import { mdiDeleteClockOutline } from '@mdi/js';

import { useRetentionPreview, useSaveRetentionPolicy } from '@/api/retention';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Notice } from '@/components/common/Notice';
import { QueryState } from '@/components/common/QueryState';
import { formatCount } from '@/utils/text';

interface RetentionConfirmDialogProps {
  retentionDays: number;
  onClose: () => void;
}

export function RetentionConfirmDialog({ retentionDays, onClose }: RetentionConfirmDialogProps) {
  const preview = useRetentionPreview(retentionDays);
  const savePolicy = useSaveRetentionPolicy();
  const period = formatCount(retentionDays, 'day');

  return (
    <ConfirmDialog
      title={`Keep closed records for ${period}?`}
      confirmLabel="Set period"
      isDestructive
      isDisabled={!preview.data}
      mutation={savePolicy}
      onConfirm={() => savePolicy.mutate({ retentionDays }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <QueryState query={preview} skeleton={<Skeleton height={46} radius="md" />}>
        {({ deleteCount, legalHoldCount }) => (
          <Notice
            role="status"
            tint={deleteCount > 0 ? 'red' : 'blue'}
            icon={mdiDeleteClockOutline}
          >
            {deleteCount > 0
              ? `${formatCount(deleteCount, 'record')} will be deleted within the hour.`
              : 'No record is due for deletion yet.'}
            {legalHoldCount > 0 &&
              ` Legal hold keeps ${formatCount(legalHoldCount, 'older record')}.`}
          </Notice>
        )}
      </QueryState>
      <Text>
        From now on, each record is deleted {period} after it is closed, with its thread and photos.
        Deleting cannot be undone.
      </Text>
    </ConfirmDialog>
  );
}
