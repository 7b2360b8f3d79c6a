import { SimpleGrid } from '@mantine/core';
import {
  mdiClockFast,
  mdiFolderOpenOutline,
  mdiInboxArrowDownOutline,
  mdiMessageQuestionOutline,
} from '@mdi/js';
import type { Overview } from '@qapha/api-types';

import { TotalCard } from '@/components/common/TotalCard';
import { formatDuration } from '@/utils/dates';
import { formatNumber } from '@/utils/text';

interface OverviewTotalsProps {
  overview: Overview;
}

export function OverviewTotals({ overview }: OverviewTotalsProps) {
  const medianMinutes = overview.medianFirstReplyMinutes;

  return (
    <SimpleGrid cols={4} spacing="lg">
      <TotalCard
        label="Received"
        value={formatTotal(overview.intakeByDay)}
        hint="In this period"
        icon={mdiInboxArrowDownOutline}
        tint="blue"
      />
      <TotalCard
        label="Open now"
        value={formatTotal(overview.backlogByAge)}
        hint="From any period"
        icon={mdiFolderOpenOutline}
        tint="violet"
      />
      <TotalCard
        label="No reply yet"
        value={formatNumber(overview.unansweredCount)}
        hint="Received in this period"
        icon={mdiMessageQuestionOutline}
        tint="amber"
      />
      <TotalCard
        label="First reply"
        value={medianMinutes === undefined ? 'None yet' : formatDuration(medianMinutes)}
        hint="Median for tip-offs"
        icon={mdiClockFast}
        tint="green"
      />
    </SimpleGrid>
  );
}

function formatTotal(rows: { tipOffCount: number; complaintCount: number }[]): string {
  return formatNumber(rows.reduce((sum, row) => sum + row.tipOffCount + row.complaintCount, 0));
}
