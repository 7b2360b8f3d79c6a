import { Anchor, Avatar, Box, Group, Text } from '@mantine/core';
import { Link } from 'react-router';

import { getThumbnailUrl } from '@/api/images';
import { Icon } from '@/components/common/Icon';
import type { Tint } from '@/theme/colors';

interface EntryCellProps {
  to?: string;
  title: string;
  description: string;
  /** Its thumbnail replaces `icon`. */
  imageId?: string;
  icon: string;
  tint?: Tint;
}

/** A picture or icon beside a title and one line of description. */
export function EntryCell({
  to,
  title,
  description,
  imageId,
  icon,
  tint = 'blue',
}: EntryCellProps) {
  return (
    <Group gap="sm" wrap="nowrap">
      <Avatar src={imageId && getThumbnailUrl(imageId)} alt="" color={tint} size={44} radius="md">
        <Icon path={icon} size={22} />
      </Avatar>
      <Box flex={1} miw={0} fz="md" fw={700} style={{ overflowWrap: 'anywhere' }}>
        {to ? (
          <Anchor component={Link} to={to} c="inherit" fw="inherit">
            {title}
          </Anchor>
        ) : (
          title
        )}
        <Text size="xs" c="dimmed" lineClamp={1}>
          {description}
        </Text>
      </Box>
    </Group>
  );
}
