import { Box, Text } from '@mantine/core';

import { GroupHeading } from './GroupHeading';

interface CodeDisplayProps {
  label: string;
  code: string;
  hint?: string;
}

/** A code in large type, to be read aloud or copied. */
export function CodeDisplay({ label, code, hint }: CodeDisplayProps) {
  return (
    <Box role="group" aria-label={label} p="md" bdrs="lg" bg="var(--mantine-color-gray-light)">
      <GroupHeading>{label}</GroupHeading>
      <Text
        component="code"
        display="block"
        ff="text"
        fz={code.length > 10 ? 22 : 34}
        fw={800}
        lts="0.1em"
        style={{ overflowWrap: 'anywhere', userSelect: 'all' }}
      >
        {code}
      </Text>
      {hint && (
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      )}
    </Box>
  );
}
