import { Text } from '@mantine/core';
import { useState } from 'react';

import { useChangeLegalHold } from '@/api/submissions';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

import type { SubmissionDialogProps } from './props';

export function LegalHoldDialog({ submission, onClose }: SubmissionDialogProps) {
  const changeLegalHold = useChangeLegalHold(submission.id);
  // Fixed when the dialog opens, so that a live update cannot reverse what its button does.
  const [isLifting] = useState(submission.legalHold);

  return (
    <ConfirmDialog
      title={
        isLifting
          ? `Lift the legal hold on ${submission.ref}?`
          : `Put ${submission.ref} on legal hold?`
      }
      confirmLabel={isLifting ? 'Lift legal hold' : 'Put on legal hold'}
      isDestructive={isLifting}
      mutation={changeLegalHold}
      onConfirm={() => changeLegalHold.mutate({ legalHold: !isLifting }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text>
        {isLifting
          ? 'If this record has been closed for longer than the retention period, it is deleted within the hour, with its thread and photos.'
          : 'This record, its thread and its photos are kept past the retention period until an admin lifts the hold.'}
      </Text>
    </ConfirmDialog>
  );
}
