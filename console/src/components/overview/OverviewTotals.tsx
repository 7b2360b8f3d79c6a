import { Group, Paper, SimpleGrid, Text, ThemeIcon } from '@mantine/core';
import {
  mdiClockFast,
  mdiFolderOpenOutline,
  mdiInboxArrowDownOutline,
  mdiMessageQuestionOutline,
} from '@mdi/js';
import type { Overview } from '@qapha/api-types';

import { Icon } from '@/components/common/Icon';
import type { Tint } from '@/theme/colors';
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

interface TotalCardProps {
  label: string;
  value: string;
  hint: string;
  icon: string;
  tint: Tint;
}

function TotalCard({ label, value, hint, icon, tint }: TotalCardProps) {
  return (
    <Paper role="group" aria-label={label} radius="lg" shadow="sm" px="lg" py="md">
      <Group justify="space-between" wrap="nowrap">
        <Text size="sm" fw={700}>
          {label}
        </Text>
        <ThemeIcon variant="light" color={tint} size={36}>
          <Icon path={icon} />
        </ThemeIcon>
      </Group>
      <Text fz={28} fw={800} lh={1.25}>
        {value}
      </Text>
      <Text size="xs" c="dimmed">
        {hint}
      </Text>
    </Paper>
  );
}
