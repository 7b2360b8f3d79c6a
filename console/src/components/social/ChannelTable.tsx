import { Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiShareVariantOutline } from '@mdi/js';
import type { SocialChannel } from '@qapha/api-types';

import { useReorderChannels } from '@/api/social';
import { type Column, DataTable } from '@/components/common/DataTable';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { EntryCell } from '@/components/content/EntryCell';
import { showError } from '@/utils/notifications';

import { ChannelActions } from './ChannelActions';
import { getPlatformIcon } from './platformIcons';

const MOVES = [
  { direction: 'up', offset: -1, icon: mdiArrowUp },
  { direction: 'down', offset: 1, icon: mdiArrowDown },
];

interface ChannelTableProps {
  channels: SocialChannel[];
}

export function ChannelTable({ channels }: ChannelTableProps) {
  const reorder = useReorderChannels();

  function moveChannel(channel: SocialChannel, newIndex: number) {
    if (reorder.isPending || !channels[newIndex]) return;
    const otherChannels = channels.filter(({ id }) => id !== channel.id);
    const ids = otherChannels.toSpliced(newIndex, 0, channel).map(({ id }) => id);
    reorder.mutate(ids, { onError: showError });
  }

  function renderMoveButtons(channel: SocialChannel) {
    const index = channels.indexOf(channel);
    return (
      <Group gap={4} wrap="nowrap">
        {MOVES.map(({ direction, offset, icon }) => (
          <IconButton
            key={direction}
            icon={icon}
            label={`Move ${channel.platform} ${direction}`}
            variant="default"
            // `disabled` would drop the keyboard focus when the channel reaches an end.
            aria-disabled={!channels[index + offset]}
            mod={{ disabled: !channels[index + offset] }}
            onClick={() => moveChannel(channel, index + offset)}
          />
        ))}
      </Group>
    );
  }

  const columns: Column<SocialChannel>[] = [
    {
      header: 'Channel',
      render: ({ platform, handleUrl }) => (
        <EntryCell title={platform} description={handleUrl} icon={getPlatformIcon(platform)} />
      ),
    },
    { header: 'Order', width: 110, render: renderMoveButtons },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 110,
      render: (channel) => <ChannelActions channel={channel} />,
    },
  ];

  return (
    <DataTable
      label="Social channels"
      columns={columns}
      rows={channels}
      getRowKey={(channel) => channel.id}
      emptyState={
        <EmptyState
          icon={mdiShareVariantOutline}
          title="No channels yet"
          description="Choose New channel to add an official account."
        />
      }
    />
  );
}
