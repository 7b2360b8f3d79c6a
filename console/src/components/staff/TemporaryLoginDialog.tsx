import { Button, Group, Stack, Text } from '@mantine/core';
import type { TemporaryLogin } from '@qapha/api-types';

import { CodeDisplay } from '@/components/common/CodeDisplay';
import { CopyTextButton } from '@/components/common/CopyTextButton';
import { Dialog } from '@/components/common/Dialog';

interface TemporaryLoginDialogProps {
  login: TemporaryLogin;
  onClose: () => void;
}

export function TemporaryLoginDialog({ login, onClose }: TemporaryLoginDialogProps) {
  const { member, temporaryPassword } = login;

  return (
    <Dialog
      title={`Give this to ${member.name}`}
      size={520}
      closeOnClickOutside={false}
      onClose={onClose}
    >
      <Stack gap="md">
        <CodeDisplay label="Temporary password" code={temporaryPassword} />
        <Text>
          They sign in as <b>{member.email}</b> and then choose their own password. Hand it over in
          person or by phone. It is not shown again.
        </Text>
        <Group justify="flex-end" gap="sm">
          <CopyTextButton text={temporaryPassword} />
          <Button onClick={onClose}>Done</Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
