import { Button, Group, Title } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import type { CrimeStat, PeriodGroup } from '@qapha/api-types';
import { useState } from 'react';

import { type SeriesSelection, useStatSeries } from '@/api/stats';
import { Icon } from '@/components/common/Icon';
import { QueryState } from '@/components/common/QueryState';
import { toOptions } from '@/utils/labels';

import { CorrectionDialog } from './CorrectionDialog';
import { DeleteCountDialog } from './DeleteCountDialog';
import { SeriesTable } from './SeriesTable';

const PERIOD_GROUPS = toOptions<PeriodGroup>({
  financialYear: 'Financial year',
  aprToJun: 'First quarter',
  julToSep: 'Second quarter',
  octToDec: 'Third quarter',
  janToMar: 'Fourth quarter',
});

type OpenDialog = { name: 'correct'; stat?: CrimeStat } | { name: 'delete'; stat: CrimeStat };

interface SeriesSectionProps {
  selection: SeriesSelection;
}

export function SeriesSection({ selection }: SeriesSectionProps) {
  const query = useStatSeries(selection);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <>
      <Group justify="space-between" wrap="nowrap">
        <Title order={2}>
          {selection.category} in {selection.region}
        </Title>
        <Button
          variant="default"
          flex="none"
          leftSection={<Icon path={mdiPlus} />}
          onClick={() => setDialog({ name: 'correct' })}
        >
          Add count
        </Button>
      </Group>
      <QueryState query={query}>
        {(stats) =>
          groupLikePeriods(stats).map((group) => (
            <SeriesTable
              key={group.label}
              {...group}
              onCorrect={(stat) => setDialog({ name: 'correct', stat })}
              onDelete={(stat) => setDialog({ name: 'delete', stat })}
            />
          ))
        }
      </QueryState>
      {dialog?.name === 'correct' && (
        <CorrectionDialog selection={selection} stat={dialog.stat} onClose={closeDialog} />
      )}
      {dialog?.name === 'delete' && <DeleteCountDialog stat={dialog.stat} onClose={closeDialog} />}
    </>
  );
}

/** Returns the groups that have counts, each with its latest period first. */
function groupLikePeriods(stats: CrimeStat[]) {
  return PERIOD_GROUPS.map(({ value, label }) => ({
    label,
    stats: stats.filter(({ periodGroup }) => periodGroup === value).reverse(),
  })).filter((group) => group.stats.length > 0);
}
