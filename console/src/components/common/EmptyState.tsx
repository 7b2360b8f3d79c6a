import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { ReactNode } from 'react';

import type { Tint } from '@/theme/colors';

import { Icon } from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  description?: string;
  action?: ReactNode;
  tint?: Tint;
}

export function EmptyState({ icon, title, description, action, tint = 'blue' }: EmptyStateProps) {
  return (
    <Stack align="center" gap="md" px="xl" py={48} ta="center">
      <ThemeIcon variant="light" color={tint} size={72} radius={36}>
        <Icon path={icon} size={32} />
      </ThemeIcon>
      <div>
        <Text size="lg" fw={700}>
          {title}
        </Text>
        {description && (
          <Text size="sm" c="dimmed" maw={380} style={{ textWrap: 'balance' }}>
            {description}
          </Text>
        )}
      </div>
      {action}
    </Stack>
  );
}
