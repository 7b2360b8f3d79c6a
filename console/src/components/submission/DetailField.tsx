import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

interface DetailFieldProps {
  label: string;
  /** An empty value is shown as "Not given". */
  children: ReactNode;
}

export function DetailField({ label, children }: DetailFieldProps) {
  return (
    <div>
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text component="div" fw={600} lh={1.4} style={{ overflowWrap: 'anywhere' }}>
        {children || 'Not given'}
      </Text>
    </div>
  );
}
