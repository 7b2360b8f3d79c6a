import { Center, Group, Text } from '@mantine/core';
import { mdiShieldLockOutline } from '@mdi/js';

import { Icon } from '@/components/common/Icon';

/** The logo and name, for dark backgrounds. */
export function Brand() {
  return (
    <Group gap="sm" wrap="nowrap" c="white">
      <Center flex="none" w={44} h={44} bdrs="md" bg="var(--qapha-brand-gradient)">
        <Icon path={mdiShieldLockOutline} size={24} />
      </Center>
      <div>
        <Text fz={19} fw={800} lh={1.2}>
          Qapha
        </Text>
        <Text size="xs" c="gray.4">
          Staff console
        </Text>
      </div>
    </Group>
  );
}
