import { Button, Text } from '@mantine/core';
import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Icon } from '@/components/common/Icon';
import { showSuccess } from '@/utils/notifications';

interface VisibilityButtonProps {
  isActive: boolean;
  /** "alert", "page" or "entry". */
  noun: string;
  withdrawalEffect: string;
  mutation: UseMutationResult<unknown, Error, boolean>;
}

/** Withdraws an entry or publishes it again, after confirmation. */
export function VisibilityButton({
  isActive,
  noun,
  withdrawalEffect,
  mutation,
}: VisibilityButtonProps) {
  // Fixed when the dialog opens, so that a colleague's change cannot reverse what it confirms.
  const [action, setAction] = useState<'withdraw' | 'publish'>();
  const isWithdrawal = action === 'withdraw';

  function closeDialog() {
    mutation.reset();
    setAction(undefined);
  }

  function confirmAction() {
    mutation.mutate(!isWithdrawal, {
      onSuccess: () => {
        showSuccess(isWithdrawal ? 'Withdrawn.' : 'Published again.');
        closeDialog();
      },
    });
  }

  return (
    <>
      <Button
        variant="default"
        leftSection={<Icon path={isActive ? mdiEyeOffOutline : mdiEyeOutline} size={18} />}
        onClick={() => setAction(isActive ? 'withdraw' : 'publish')}
      >
        {isActive ? 'Withdraw' : 'Publish again'}
      </Button>
      {action && (
        <ConfirmDialog
          title={isWithdrawal ? `Withdraw this ${noun}?` : `Publish this ${noun} again?`}
          confirmLabel={isWithdrawal ? 'Withdraw' : 'Publish again'}
          isDestructive={isWithdrawal}
          mutation={mutation}
          onConfirm={confirmAction}
          onClose={closeDialog}
        >
          <Text>
            {isWithdrawal
              ? `${withdrawalEffect} It stays in the console, where you can publish it again.`
              : 'The saved version returns to the app. Nobody is notified.'}
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
