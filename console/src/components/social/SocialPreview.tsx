import { Box, Group, Paper, Stack, Text } from '@mantine/core';
import { mdiOpenInNew } from '@mdi/js';
import type { SocialChannel } from '@qapha/api-types';

import { Icon } from '@/components/common/Icon';
import { EntryCell } from '@/components/content/EntryCell';
import { PhonePreview } from '@/components/content/PhonePreview';

import { getPlatformIcon } from './platformIcons';

interface SocialPreviewProps {
  channels: SocialChannel[];
}

export function SocialPreview({ channels }: SocialPreviewProps) {
  return (
    <PhonePreview screenTitle="Social">
      <Text c="dimmed">Follow the police for news and safety advice.</Text>
      <Paper radius="xl" shadow="sm" p="md">
        <Stack>
          {channels.length === 0 && <Text ta="center">No channels yet</Text>}
          {channels.map(({ id, platform, handleUrl }) => (
            <Group key={id} gap="xs" wrap="nowrap">
              <Box flex={1} miw={0}>
                <EntryCell
                  title={platform}
                  description={handleUrl.replace(/^https:\/\/(www\.)?/, '')}
                  icon={getPlatformIcon(platform)}
                />
              </Box>
              <Icon path={mdiOpenInNew} size={18} />
            </Group>
          ))}
        </Stack>
      </Paper>
    </PhonePreview>
  );
}
