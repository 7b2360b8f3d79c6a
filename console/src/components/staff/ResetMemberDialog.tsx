import { Text } from '@mantine/core';

import { useResetStaffMember } from '@/api/staffMembers';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

import type { MemberDialogProps } from './props';
import { TemporaryLoginDialog } from './TemporaryLoginDialog';

export function ResetMemberDialog({ member, onClose }: MemberDialogProps) {
  const resetMember = useResetStaffMember(member.id);

  if (resetMember.isSuccess)
    return <TemporaryLoginDialog login={resetMember.data} onClose={onClose} />;
  return (
    <ConfirmDialog
      title={`Reset sign-in for ${member.name}?`}
      confirmLabel="Reset"
      isDestructive
      mutation={resetMember}
      onConfirm={() => resetMember.mutate()}
      onClose={onClose}
    >
      <Text>
        They are signed out at once. Their password, authenticator app and recovery codes stop
        working, and you get a temporary password to give them.
      </Text>
    </ConfirmDialog>
  );
}
