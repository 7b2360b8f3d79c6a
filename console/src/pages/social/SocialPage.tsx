import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus } from '@mdi/js';

import { useSocialChannels } from '@/api/social';
import { Icon } from '@/components/common/Icon';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { PreviewLayout } from '@/components/content/PreviewLayout';
import { ChannelDialog } from '@/components/social/ChannelDialog';
import { ChannelTable } from '@/components/social/ChannelTable';
import { SocialPreview } from '@/components/social/SocialPreview';

export function SocialPage() {
  const query = useSocialChannels();
  const [isAdding, addDialog] = useDisclosure();

  return (
    <Page
      title="Social channels"
      description="The official accounts that the app lists, in this order."
      actions={
        <Button leftSection={<Icon path={mdiPlus} />} onClick={addDialog.open}>
          New channel
        </Button>
      }
    >
      <PreviewLayout preview={<SocialPreview channels={query.data ?? []} />}>
        <QueryState query={query}>{(channels) => <ChannelTable channels={channels} />}</QueryState>
      </PreviewLayout>
      {isAdding && <ChannelDialog onClose={addDialog.close} />}
    </Page>
  );
}
