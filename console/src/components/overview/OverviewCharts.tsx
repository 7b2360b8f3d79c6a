import { SimpleGrid } from '@mantine/core';
import type { DurationBucket, Overview } from '@qapha/api-types';

import { formatDayAndMonth } from '@/utils/dates';
import { CATEGORY_LABELS } from '@/utils/labels';

import { ColumnChartCard } from './ColumnChartCard';
import { RankingCard } from './RankingCard';

const BUCKET_LABELS: Record<DurationBucket, string> = {
  under1Hour: '< 1 h',
  under4Hours: '1–4 h',
  under1Day: '4–24 h',
  under3Days: '1–3 d',
  under7Days: '3–7 d',
  under30Days: '7–30 d',
  over30Days: '30+ d',
};

function labelBuckets(rows: Overview['backlogByAge']) {
  return rows.map((row) => ({ ...row, label: BUCKET_LABELS[row.bucket] }));
}

interface OverviewChartsProps {
  overview: Overview;
}

export function OverviewCharts({ overview }: OverviewChartsProps) {
  const { intakeByDay, intakeByCategory, complaintsByStation } = overview;
  const hasComplaints = complaintsByStation !== undefined;

  return (
    <>
      <ColumnChartCard
        title="Intake by day"
        description="Records received on each day"
        rows={intakeByDay.map((row) => ({ ...row, label: formatDayAndMonth(row.date) }))}
        hasComplaints={hasComplaints}
      />
      <SimpleGrid cols={2} spacing="lg">
        <ColumnChartCard
          title="Backlog by age"
          description="Records that are open now"
          rows={labelBuckets(overview.backlogByAge)}
          hasComplaints={hasComplaints}
        />
        <ColumnChartCard
          title="Time to first reply"
          description="Records of this period"
          rows={labelBuckets(overview.timeToFirstReply)}
          hasComplaints={hasComplaints}
        />
      </SimpleGrid>
      <SimpleGrid cols={hasComplaints ? 2 : 1} spacing="lg">
        <RankingCard
          title="Tip-offs by category"
          color="blue.6"
          rows={intakeByCategory.map(({ category, count }) => ({
            label: CATEGORY_LABELS[category],
            count,
          }))}
        />
        {hasComplaints && (
          <RankingCard
            title="Complaints by station"
            color="amber.5"
            rows={complaintsByStation.map(({ stationName, count }) => ({
              label: stationName,
              count,
            }))}
          />
        )}
      </SimpleGrid>
    </>
  );
}
