import { Text } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';

interface UnsavedChangesGuardProps {
  /** Called at the moment of leaving, which may be before the render that follows a save. */
  isDirty: () => boolean;
}

export function UnsavedChangesGuard({ isDirty }: UnsavedChangesGuardProps) {
  const blocker = useBlocker(isDirty);
  useBeforeUnload((event) => {
    if (isDirty()) event.preventDefault();
  });
  if (blocker.state !== 'blocked') return null;

  return (
    <ConfirmDialog
      title="Leave without saving?"
      confirmLabel="Discard changes"
      isDestructive
      mutation={{ isPending: false, error: null }}
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    >
      <Text>What you changed on this page will be lost.</Text>
    </ConfirmDialog>
  );
}
