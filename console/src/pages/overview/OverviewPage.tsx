import { Button, Group, SimpleGrid, Skeleton, Stack } from '@mantine/core';
import { mdiTrayArrowDown } from '@mdi/js';

import { useExportOverview, useOverview } from '@/api/overview';
import { DateRangeFilter } from '@/components/common/DateRangeFilter';
import { Icon } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/common/Page';
import { PillGroup } from '@/components/common/PillGroup';
import { QueryState } from '@/components/common/QueryState';
import { OverviewCharts } from '@/components/overview/OverviewCharts';
import { OverviewTotals } from '@/components/overview/OverviewTotals';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { showError } from '@/utils/notifications';
import { getRecentRange, parseDateRange, validateDateRange } from '@/utils/overview/dateRange';

const PRESETS = ['7', '30', '90'].map((dayCount) => ({
  value: dayCount,
  label: `Last ${dayCount} days`,
}));

export function OverviewPage() {
  const [range, updateRange] = useUrlFilters(parseDateRange);
  const rangeError = validateDateRange(range);
  const query = useOverview(range);
  const exportOverview = useExportOverview(range);
  const selectedPreset = PRESETS.find(({ value }) => {
    const { from, to } = getRecentRange(Number(value));
    return from === range.from && to === range.to;
  });

  return (
    <Page
      title="Overview"
      description="Counts of the records that your role may see."
      actions={
        <Button
          variant="default"
          leftSection={<Icon path={mdiTrayArrowDown} />}
          disabled={rangeError !== null}
          loading={exportOverview.isPending}
          onClick={() => exportOverview.mutate(undefined, { onError: showError })}
        >
          Export CSV
        </Button>
      }
    >
      <Group justify="space-between">
        <PillGroup
          label="Period"
          options={PRESETS}
          value={selectedPreset?.value}
          onChange={(dayCount) => updateRange(getRecentRange(Number(dayCount)))}
        />
        <DateRangeFilter range={range} isRequired onChange={updateRange} />
      </Group>
      {rangeError ? (
        <Notice role="alert" tint="amber">
          {rangeError}
        </Notice>
      ) : (
        <QueryState query={query} skeleton={<OverviewSkeleton />}>
          {(overview) => (
            <>
              <OverviewTotals overview={overview} />
              <OverviewCharts overview={overview} />
            </>
          )}
        </QueryState>
      )}
    </Page>
  );
}

function OverviewSkeleton() {
  return (
    <Stack role="status" aria-label="Loading" gap="lg">
      <SimpleGrid cols={4} spacing="lg">
        {Array.from({ length: 4 }, (_, index) => (
          <Skeleton key={index} height={124} radius="lg" />
        ))}
      </SimpleGrid>
      <Skeleton height={320} radius="lg" />
    </Stack>
  );
}
