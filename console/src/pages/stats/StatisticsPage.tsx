import { Group, NativeSelect } from '@mantine/core';
import { mdiChartBar } from '@mdi/js';
import type { RegionLevel } from '@qapha/api-types';

import { useStatCategories, useStatRegions } from '@/api/stats';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { SectionCard } from '@/components/common/SectionCard';
import { ImportLink } from '@/components/import/ImportLink';
import { NameSelect } from '@/components/stats/NameSelect';
import { SeriesSection } from '@/components/stats/SeriesSection';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { findOptionValue, toOptions } from '@/utils/labels';

const LEVEL_LABELS: Record<RegionLevel, string> = {
  national: 'National',
  province: 'Province',
  station: 'Station',
};
const LEVEL_OPTIONS = toOptions(LEVEL_LABELS);
const DEFAULT_CATEGORY = 'Murder';

function parseFilters(parameters: URLSearchParams) {
  return {
    level: findOptionValue(LEVEL_OPTIONS, parameters.get('level')) ?? 'national',
    region: parameters.get('region'),
    category: parameters.get('category') ?? DEFAULT_CATEGORY,
  };
}

/** Falls back to the first name, so that the page always shows a series that exists. */
function chooseName(names: string[] | undefined, requestedName: string | null) {
  return names?.find((name) => name === requestedName) ?? names?.[0];
}

export function StatisticsPage() {
  const [filters, updateFilters] = useUrlFilters(parseFilters);
  const regionLevel = filters.level;
  const regionsQuery = useStatRegions(regionLevel);
  const region = chooseName(regionsQuery.data, filters.region);
  const categoriesQuery = useStatCategories(regionLevel, region);
  const category = chooseName(categoriesQuery.data, filters.category);

  return (
    <Page
      title="Statistics"
      description="The crime figures that citizens compare in the app."
      actions={<ImportLink kind="stats" />}
    >
      <Group gap="sm" align="flex-end">
        <NativeSelect
          label="Level"
          w={160}
          data={LEVEL_OPTIONS}
          value={regionLevel}
          onChange={(event) =>
            updateFilters({ level: event.currentTarget.value, region: undefined })
          }
        />
        {regionLevel !== 'national' && (
          <NameSelect
            label={LEVEL_LABELS[regionLevel]}
            names={regionsQuery.data}
            value={region}
            onChange={(name) => updateFilters({ region: name })}
          />
        )}
        <NameSelect
          label="Category"
          names={categoriesQuery.data}
          value={category}
          onChange={(name) => updateFilters({ category: name })}
        />
      </Group>
      <QueryState query={region ? categoriesQuery : regionsQuery}>
        {() =>
          region && category ? (
            <SeriesSection selection={{ regionLevel, region, category }} />
          ) : (
            <SectionCard>
              <EmptyState
                icon={mdiChartBar}
                title={`No statistics at ${regionLevel} level`}
                description="Choose another level, or import a file. A file that covers every station can be summed into national and provincial totals."
              />
            </SectionCard>
          )
        }
      </QueryState>
    </Page>
  );
}
