import { Group, Text } from '@mantine/core';
import { mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';

import type { Tint } from '@/theme/colors';

import { Icon } from './Icon';

interface NoticeProps {
  tint?: Tint;
  icon?: string;
  /** Set when the notice appears in response to an event, so that it is announced. */
  role?: 'alert' | 'status';
  action?: ReactNode;
  children: ReactNode;
}

export function Notice({
  tint = 'blue',
  icon = mdiInformationOutline,
  role,
  action,
  children,
}: NoticeProps) {
  return (
    <Group
      role={role}
      gap="sm"
      wrap="nowrap"
      px="md"
      py="sm"
      bdrs="md"
      bg={`var(--mantine-color-${tint}-light)`}
      c={`var(--mantine-color-${tint}-light-color)`}
    >
      <Icon path={icon} />
      <Text component="div" size="sm" fw={500} flex={1} miw={0}>
        {children}
      </Text>
      {action}
    </Group>
  );
}
