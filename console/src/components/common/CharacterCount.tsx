import { Text } from '@mantine/core';

import { countCharacters, formatNumber } from '@/utils/text';

interface CharacterCountProps {
  text: string;
  limit: number;
}

export function CharacterCount({ text, limit }: CharacterCountProps) {
  const count = countCharacters(text);

  return (
    <Text span size="xs" flex="none" c={count > limit ? 'var(--mantine-color-error)' : 'dimmed'}>
      {formatNumber(count)} / {formatNumber(limit)}
    </Text>
  );
}
