import { Button, Group } from '@mantine/core';
import { mdiArchiveOutline, mdiMagnify, mdiMapMarkerRadiusOutline, mdiPlus } from '@mdi/js';
import type { StaffStation } from '@qapha/api-types';
import { useState } from 'react';

import { type StationFilters, useStations } from '@/api/stations';
import { EmptyState } from '@/components/common/EmptyState';
import { FilterSelect } from '@/components/common/FilterSelect';
import { Icon } from '@/components/common/Icon';
import { LoadMoreButton } from '@/components/common/LoadMoreButton';
import { Page } from '@/components/common/Page';
import { PillGroup } from '@/components/common/PillGroup';
import { QueryState } from '@/components/common/QueryState';
import { SearchInput } from '@/components/common/SearchInput';
import { ImportLink } from '@/components/import/ImportLink';
import { RetirementDialog } from '@/components/stations/RetirementDialog';
import { StationDialog } from '@/components/stations/StationDialog';
import { StationTable } from '@/components/stations/StationTable';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { findOptionValue, PROVINCE_LABELS, toOptions } from '@/utils/labels';

const PROVINCE_OPTIONS = toOptions(PROVINCE_LABELS);
const VIEW_OPTIONS = toOptions({ active: 'In the app', retired: 'Retired' });

type OpenDialog =
  { name: 'edit'; station?: StaffStation } | { name: 'retirement'; station: StaffStation };

function parseFilters(parameters: URLSearchParams): StationFilters {
  return {
    q: parameters.get('q') ?? undefined,
    province: findOptionValue(PROVINCE_OPTIONS, parameters.get('province')),
    isRetired: parameters.get('isRetired') === 'true',
  };
}

export function StationsPage() {
  const [filters, updateFilters] = useUrlFilters(parseFilters);
  const query = useStations(filters);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <Page
      title="Stations"
      description="The directory behind the app’s station finder and complaint form."
      actions={
        <>
          <ImportLink kind="stations" variant="default" />
          <Button leftSection={<Icon path={mdiPlus} />} onClick={() => setDialog({ name: 'edit' })}>
            Add station
          </Button>
        </>
      }
    >
      <Group gap="sm">
        <SearchInput
          label="Search name or town"
          w={320}
          maxLength={100}
          value={filters.q ?? ''}
          onSearch={(q) => updateFilters({ q })}
        />
        <FilterSelect
          aria-label="Filter by province"
          emptyLabel="All provinces"
          w={200}
          mr="auto"
          options={PROVINCE_OPTIONS}
          value={filters.province}
          onChange={(province) => updateFilters({ province })}
        />
        <PillGroup
          label="View"
          options={VIEW_OPTIONS}
          value={filters.isRetired ? 'retired' : 'active'}
          onChange={(view) => updateFilters({ isRetired: view === 'retired' ? 'true' : undefined })}
        />
      </Group>
      <QueryState query={query}>
        {(stations) => (
          <StationTable
            stations={stations}
            emptyState={<NoStations filters={filters} />}
            onEdit={(station) => setDialog({ name: 'edit', station })}
            onToggleRetirement={(station) => setDialog({ name: 'retirement', station })}
          />
        )}
      </QueryState>
      <LoadMoreButton query={query} />
      {dialog?.name === 'edit' && <StationDialog station={dialog.station} onClose={closeDialog} />}
      {dialog?.name === 'retirement' && (
        <RetirementDialog station={dialog.station} onClose={closeDialog} />
      )}
    </Page>
  );
}

interface NoStationsProps {
  filters: StationFilters;
}

function NoStations({ filters }: NoStationsProps) {
  if (filters.q || filters.province) {
    return (
      <EmptyState
        icon={mdiMagnify}
        title="No stations match"
        description="Try fewer words or another province."
      />
    );
  }
  if (filters.isRetired) {
    return (
      <EmptyState
        icon={mdiArchiveOutline}
        title="No retired stations"
        description="A station that you retire leaves the app and is kept here."
      />
    );
  }
  return (
    <EmptyState
      icon={mdiMapMarkerRadiusOutline}
      title="No stations yet"
      description="Load the whole directory from a spreadsheet, or add stations one at a time."
      action={<ImportLink kind="stations" />}
    />
  );
}
