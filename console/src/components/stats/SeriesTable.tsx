import { Group, Progress, Text } from '@mantine/core';
import { mdiPencilOutline, mdiTrashCanOutline } from '@mdi/js';
import type { CrimeStat } from '@qapha/api-types';

import { type Column, DataTable } from '@/components/common/DataTable';
import { IconButton } from '@/components/common/IconButton';
import { TintBadge } from '@/components/common/TintBadge';
import { formatDate } from '@/utils/dates';
import { formatNumber } from '@/utils/text';

interface SeriesTableProps {
  label: string;
  /** Like periods, so that their bars share a scale. */
  stats: CrimeStat[];
  onCorrect: (stat: CrimeStat) => void;
  onDelete: (stat: CrimeStat) => void;
}

export function SeriesTable({ label, stats, onCorrect, onDelete }: SeriesTableProps) {
  const maxCount = Math.max(1, ...stats.map(({ count }) => count));
  const columns: Column<CrimeStat>[] = [
    { header: label, width: 170, render: ({ period }) => <Text fw={700}>{period}</Text> },
    {
      header: 'Recorded crimes',
      render: ({ count }) => (
        <Group wrap="nowrap">
          <Text fw={600} miw={72} ta="right">
            {formatNumber(count)}
          </Text>
          <Progress aria-hidden value={(count / maxCount) * 100} size="lg" radius="xl" flex={1} />
        </Group>
      ),
    },
    {
      header: 'Figure',
      width: 160,
      render: ({ isSum }) => (
        <TintBadge tint={isSum ? 'amber' : 'green'}>
          {isSum ? 'Sum of stations' : 'Published'}
        </TintBadge>
      ),
    },
    {
      header: 'Source',
      width: '24%',
      render: ({ source, publishedAt }) => (
        <>
          <Text size="sm">{source}</Text>
          <Text size="xs" c="dimmed">
            {formatDate(publishedAt)}
          </Text>
        </>
      ),
    },
    {
      header: 'Actions',
      isHeaderHidden: true,
      width: 110,
      render: (stat) => (
        <Group gap={4} wrap="nowrap">
          <IconButton
            icon={mdiPencilOutline}
            label={`Correct ${stat.period}`}
            onClick={() => onCorrect(stat)}
          />
          <IconButton
            icon={mdiTrashCanOutline}
            label={`Delete ${stat.period}`}
            onClick={() => onDelete(stat)}
          />
        </Group>
      ),
    },
  ];

  return (
    <DataTable
      label={`Counts by ${label}`}
      columns={columns}
      rows={stats}
      getRowKey={({ id }) => id}
    />
  );
}
