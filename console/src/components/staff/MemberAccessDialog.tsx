import { Text } from '@mantine/core';
import { useState } from 'react';

import { useChangeStaffMember } from '@/api/staffMembers';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';

import type { MemberDialogProps } from './props';

export function MemberAccessDialog({ member, onClose }: MemberDialogProps) {
  const { id, name } = member;
  const changeMember = useChangeStaffMember(id);
  const [isDisabling] = useState(!member.isDisabled);
  const verb = isDisabling ? 'Disable' : 'Enable';

  return (
    <ConfirmDialog
      title={`${verb} ${name}?`}
      confirmLabel={verb}
      isDestructive={isDisabling}
      mutation={changeMember}
      onConfirm={() => changeMember.mutate({ isDisabled: isDisabling }, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Text>
        {isDisabling
          ? 'They are signed out at once and cannot sign in. Their replies, notes and audit entries stay.'
          : 'They can sign in again with the password and authenticator app that they had.'}
      </Text>
    </ConfirmDialog>
  );
}
