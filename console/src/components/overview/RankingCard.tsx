import { Box, Button, Group, type MantineColor, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { SectionCard } from '@/components/common/SectionCard';
import { formatNumber } from '@/utils/text';

import { NoCounts } from './NoCounts';

const COLLAPSED_ROW_COUNT = 8;

interface RankingCardProps {
  title: string;
  color: MantineColor;
  rows: { label: string; count: number }[];
}

/** A horizontal bar per row, largest first. */
export function RankingCard({ title, color, rows }: RankingCardProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const rankedRows = rows
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
  const maxCount = rankedRows[0]?.count;

  return (
    <SectionCard title={title}>
      {maxCount ? (
        <Stack role="list" gap="xs">
          {rankedRows
            .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
            .map(({ label, count }, index) => (
              <Group key={index} role="listitem" gap="sm" wrap="nowrap">
                <Text size="sm" w={170} title={label} truncate>
                  {label}
                </Text>
                <Box flex={1} bdrs="xl" bg="var(--mantine-color-gray-light)">
                  <Box h={10} w={`${(count / maxCount) * 100}%`} miw={4} bdrs="xl" bg={color} />
                </Box>
                <Text size="sm" fw={700} ta="right" w={`${formatNumber(maxCount).length + 1}ch`}>
                  {formatNumber(count)}
                </Text>
              </Group>
            ))}
        </Stack>
      ) : (
        <NoCounts />
      )}
      {rankedRows.length > COLLAPSED_ROW_COUNT && (
        <Button variant="subtle" size="xs" onClick={() => setIsExpanded(!isExpanded)}>
          {isExpanded ? 'Show fewer' : `Show all ${rankedRows.length}`}
        </Button>
      )}
    </SectionCard>
  );
}
