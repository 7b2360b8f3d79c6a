import { Group, Paper, Text, ThemeIcon } from '@mantine/core';

import type { Tint } from '@/theme/colors';

import { Icon } from './Icon';

interface TotalCardProps {
  label: string;
  value: string;
  hint: string;
  icon: string;
  tint: Tint;
}

export function TotalCard({ label, value, hint, icon, tint }: TotalCardProps) {
  return (
    <Paper role="group" aria-label={label} radius="lg" shadow="sm" px="lg" py="md">
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm" fw={700}>
          {label}
        </Text>
        <ThemeIcon variant="light" color={tint} size={36}>
          <Icon path={icon} />
        </ThemeIcon>
      </Group>
      <Text fz={28} fw={800} lh={1.25}>
        {value}
      </Text>
      <Text size="xs" c="dimmed">
        {hint}
      </Text>
    </Paper>
  );
}
