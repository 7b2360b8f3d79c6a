import { Group, Text } from '@mantine/core';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { SocialChannel } from '@qapha/api-types';
import { useState } from 'react';

import { useDeleteChannel } from '@/api/social';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { IconButton } from '@/components/common/IconButton';

import { ChannelDialog } from './ChannelDialog';

interface ChannelActionsProps {
  channel: SocialChannel;
}

export function ChannelActions({ channel }: ChannelActionsProps) {
  const [dialog, setDialog] = useState<'edit' | 'remove'>();
  const deleteChannel = useDeleteChannel();
  const closeDialog = () => setDialog(undefined);

  return (
    <Group gap={4} justify="flex-end" wrap="nowrap">
      <IconButton
        icon={mdiPencilOutline}
        label={`Edit ${channel.platform}`}
        onClick={() => setDialog('edit')}
      />
      <IconButton
        icon={mdiTrashCanOutline}
        label={`Remove ${channel.platform}`}
        onClick={() => setDialog('remove')}
      />
      {dialog === 'edit' && <ChannelDialog channel={channel} onClose={closeDialog} />}
      {dialog === 'remove' && (
        <ConfirmDialog
          title={`Remove ${channel.platform}?`}
          confirmLabel="Remove"
          isDestructive
          mutation={deleteChannel}
          onConfirm={() => deleteChannel.mutate(channel.id)}
          onClose={closeDialog}
        >
          <Text>The app stops listing this channel. The account itself is not affected.</Text>
        </ConfirmDialog>
      )}
    </Group>
  );
}
