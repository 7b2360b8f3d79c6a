import '@mantine/charts/styles.layer.css';

import { BarChart } from '@mantine/charts';
import { Box, Group, Text, VisuallyHidden } from '@mantine/core';

import { SectionCard } from '@/components/common/SectionCard';
import { formatNumber } from '@/utils/text';

import { NoCounts } from './NoCounts';

const SERIES = [
  { name: 'tipOffCount', label: 'Tip-offs', color: 'blue.6' },
  { name: 'complaintCount', label: 'Complaints', color: 'amber.5' },
] as const;

interface ColumnChartCardProps {
  title: string;
  description: string;
  rows: { label: string; tipOffCount: number; complaintCount: number }[];
  hasComplaints: boolean;
}

export function ColumnChartCard({ title, description, rows, hasComplaints }: ColumnChartCardProps) {
  const series = SERIES.slice(0, hasComplaints ? 2 : 1);

  if (rows.every((row) => row.tipOffCount + row.complaintCount === 0)) {
    return (
      <SectionCard title={title} description={description}>
        <NoCounts />
      </SectionCard>
    );
  }
  const legend = (
    <Group gap="sm" wrap="nowrap" flex="none" aria-hidden>
      {series.map(({ label, color }) => (
        <Group key={label} gap={6} wrap="nowrap">
          <Box w={10} h={10} bdrs="xl" bg={color} />
          <Text size="xs">{label}</Text>
        </Group>
      ))}
    </Group>
  );
  return (
    <SectionCard title={title} description={description} actions={legend}>
      <BarChart
        aria-hidden
        accessibilityLayer={false}
        h={200}
        type="stacked"
        data={rows}
        dataKey="label"
        series={series}
        barChartProps={{ margin: { top: 10, right: 8 } }}
        maxBarWidth={36}
        tickLine="none"
        strokeDasharray={0}
        gridColor="var(--qapha-border)"
        valueFormatter={formatNumber}
        xAxisProps={{ minTickGap: rows.length > 7 ? 24 : 0 }}
        yAxisProps={{ allowDecimals: false, width: 'auto' }}
      />
      <VisuallyHidden component="ul">
        {rows.map((row, index) => (
          <li key={index}>
            {row.label}: {series.map(({ name, label }) => `${label} ${row[name]}`).join(', ')}
          </li>
        ))}
      </VisuallyHidden>
    </SectionCard>
  );
}
