import { Menu } from '@mantine/core';
import {
  mdiAccountCancelOutline,
  mdiAccountCheckOutline,
  mdiDotsHorizontal,
  mdiLockReset,
  mdiPencilOutline,
} from '@mdi/js';
import type { StaffMember } from '@qapha/api-types';
import { useState } from 'react';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useSession } from '@/hooks/useSession';

import { EditMemberDialog } from './EditMemberDialog';
import { MemberAccessDialog } from './MemberAccessDialog';
import { ResetMemberDialog } from './ResetMemberDialog';

const DIALOGS = { edit: EditMemberDialog, reset: ResetMemberDialog, access: MemberAccessDialog };

interface MemberActionsProps {
  member: StaffMember;
}

export function MemberActions({ member }: MemberActionsProps) {
  // Resetting one's own account would end the session before its temporary password is read.
  const isOwnAccount = useSession().id === member.id;
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const OpenDialog = dialogName && DIALOGS[dialogName];

  return (
    <>
      <Menu position="bottom-end" width={220}>
        <Menu.Target>
          <IconButton icon={mdiDotsHorizontal} label={`Actions for ${member.name}`} />
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item
            leftSection={<Icon path={mdiPencilOutline} />}
            onClick={() => setDialogName('edit')}
          >
            Edit name and role
          </Menu.Item>
          <Menu.Item
            disabled={isOwnAccount}
            leftSection={<Icon path={mdiLockReset} />}
            onClick={() => setDialogName('reset')}
          >
            Reset sign-in
          </Menu.Item>
          <Menu.Item
            disabled={isOwnAccount}
            leftSection={
              <Icon path={member.isDisabled ? mdiAccountCheckOutline : mdiAccountCancelOutline} />
            }
            onClick={() => setDialogName('access')}
          >
            {member.isDisabled ? 'Enable' : 'Disable'}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
      {OpenDialog && <OpenDialog member={member} onClose={() => setDialogName(null)} />}
    </>
  );
}
