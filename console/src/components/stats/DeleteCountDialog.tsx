import { Text } from '@mantine/core';
import type { CrimeStat } from '@qapha/api-types';

import { useDeleteCount } from '@/api/stats';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

interface DeleteCountDialogProps {
  stat: CrimeStat;
  onClose: () => void;
}

export function DeleteCountDialog({ stat, onClose }: DeleteCountDialogProps) {
  const deleteCount = useDeleteCount(stat.id);

  return (
    <ConfirmDialog
      title={`Delete the count for ${stat.period}?`}
      confirmLabel="Delete"
      isDestructive
      mutation={deleteCount}
      onConfirm={() => deleteCount.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text>
        The app will have no figure for “{stat.category}” in {stat.region} for this period.{' '}
        {stat.regionLevel === 'station' &&
          'Totals that were summed from it are deleted too, and published totals stay. '}
        Other periods do not change.
      </Text>
    </ConfirmDialog>
  );
}
