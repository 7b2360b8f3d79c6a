import { SimpleGrid } from '@mantine/core';
import { mdiAlertCircleOutline, mdiCheck, mdiPencilOutline, mdiPlus } from '@mdi/js';
import type { ImportReport } from '@qapha/api-types';

import { TotalCard } from '@/components/common/TotalCard';
import { formatNumber } from '@/utils/text';

interface ReportTotalsProps {
  report: ImportReport;
}

export function ReportTotals({ report }: ReportTotalsProps) {
  const invalidCount = report.invalidRows.totalCount;

  return (
    <SimpleGrid cols={4} spacing="lg">
      <TotalCard
        label="New"
        value={formatNumber(report.newCount)}
        hint="Not stored before"
        icon={mdiPlus}
        tint="green"
      />
      <TotalCard
        label="Changed"
        value={formatNumber(report.changedCount)}
        hint="The file’s values win"
        icon={mdiPencilOutline}
        tint="blue"
      />
      <TotalCard
        label="Unchanged"
        value={formatNumber(report.unchangedCount)}
        hint="Same as stored"
        icon={mdiCheck}
        tint="gray"
      />
      <TotalCard
        label="Invalid rows"
        value={formatNumber(invalidCount)}
        hint="Never imported"
        icon={mdiAlertCircleOutline}
        tint={invalidCount > 0 ? 'red' : 'gray'}
      />
    </SimpleGrid>
  );
}
