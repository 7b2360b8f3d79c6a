import { Text } from '@mantine/core';
import type { StaffStation } from '@qapha/api-types';

import { useSetStationRetirement } from '@/api/stations';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { showSuccess } from '@/utils/notifications';

interface RetirementDialogProps {
  station: StaffStation;
  onClose: () => void;
}

/** Retires `station`, or restores it if it is retired. */
export function RetirementDialog({ station, onClose }: RetirementDialogProps) {
  const setRetirement = useSetStationRetirement(station.id);
  const { name, isRetired } = station;
  const actionLabel = isRetired ? 'Restore' : 'Retire';

  function confirmChange() {
    setRetirement.mutate(!isRetired, {
      onSuccess: () => {
        showSuccess(`${name} is ${isRetired ? 'restored' : 'retired'}.`);
        onClose();
      },
    });
  }

  return (
    <ConfirmDialog
      title={`${actionLabel} ${name}?`}
      confirmLabel={actionLabel}
      isDestructive={!isRetired}
      mutation={setRetirement}
      onConfirm={confirmChange}
      onClose={onClose}
    >
      <Text>
        {isRetired
          ? 'It returns to the station finder and the complaint form.'
          : 'It leaves the station finder and the complaint form. Its complaints, people of interest and statistics stay, and you can restore it later.'}
      </Text>
    </ConfirmDialog>
  );
}
