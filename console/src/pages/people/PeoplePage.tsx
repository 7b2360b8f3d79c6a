import { Button, Group, Text } from '@mantine/core';
import { mdiAccountOutline, mdiAccountSearchOutline } from '@mdi/js';
import type { StaffPerson } from '@qapha/api-types';

import { usePeople } from '@/api/people';
import { type Column, DataTable } from '@/components/common/DataTable';
import { EmptyState } from '@/components/common/EmptyState';
import { FilterSelect } from '@/components/common/FilterSelect';
import { LoadMoreButton } from '@/components/common/LoadMoreButton';
import { Page } from '@/components/common/Page';
import { PillGroup } from '@/components/common/PillGroup';
import { QueryState } from '@/components/common/QueryState';
import { SearchInput } from '@/components/common/SearchInput';
import { TintBadge } from '@/components/common/TintBadge';
import { EntryCell } from '@/components/content/EntryCell';
import { NewEntryButton } from '@/components/content/NewEntryButton';
import { PublicationBadge } from '@/components/content/PublicationBadge';
import {
  formatPersonName,
  PERSON_KIND_LABELS,
  PERSON_KIND_TINTS,
} from '@/components/people/personLabels';
import { useSession } from '@/hooks/useSession';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { formatDate } from '@/utils/dates';
import { findOptionValue, PROVINCE_LABELS, toOptions } from '@/utils/labels';
import { PUBLISHING_ROLES } from '@/utils/roles';

const KIND_OPTIONS = toOptions(PERSON_KIND_LABELS);
const PROVINCE_OPTIONS = toOptions(PROVINCE_LABELS);

const COLUMNS: Column<StaffPerson>[] = [
  {
    header: 'Person',
    render: (person) => (
      <EntryCell
        to={person.id}
        title={formatPersonName(person.name)}
        description={person.ageOrDescription}
        imageId={person.imageId}
        icon={mdiAccountOutline}
      />
    ),
  },
  {
    header: 'List',
    width: 120,
    render: ({ kind }) => (
      <TintBadge tint={PERSON_KIND_TINTS[kind]}>{PERSON_KIND_LABELS[kind]}</TintBadge>
    ),
  },
  {
    header: 'Case',
    width: 240,
    render: (person) => (
      <>
        {person.caseNumber}
        <Text size="xs" c="dimmed">
          {person.stationName}
        </Text>
      </>
    ),
  },
  { header: 'Reported', width: 130, render: (person) => formatDate(person.dateReported) },
  {
    header: 'Status',
    width: 130,
    render: ({ active }) => <PublicationBadge status={active ? 'published' : 'withdrawn'} />,
  },
];

function parseFilters(parameters: URLSearchParams) {
  return {
    q: parameters.get('q') ?? undefined,
    kind: findOptionValue(KIND_OPTIONS, parameters.get('kind')),
    province: findOptionValue(PROVINCE_OPTIONS, parameters.get('province')),
  };
}

export function PeoplePage() {
  const [filters, updateFilters] = useUrlFilters(parseFilters);
  const query = usePeople(filters);
  const canPublish = PUBLISHING_ROLES.includes(useSession().role);

  const emptyState = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon={mdiAccountSearchOutline}
      title="Nobody matches"
      action={
        <Button variant="default" onClick={() => updateFilters({ q: '', kind: '', province: '' })}>
          Clear filters
        </Button>
      }
    />
  ) : (
    <EmptyState
      icon={mdiAccountSearchOutline}
      title="No people yet"
      description="A publisher adds missing, unknown and wanted people with New person."
    />
  );

  return (
    <Page
      title="People of interest"
      description="Missing, unknown and wanted people, as the app lists them."
      actions={canPublish && <NewEntryButton to="new" label="New person" />}
    >
      <Group gap="sm">
        <SearchInput
          label="Search name or case number"
          w={320}
          maxLength={100}
          value={filters.q ?? ''}
          onSearch={(q) => updateFilters({ q })}
        />
        <FilterSelect
          aria-label="Province"
          mr="auto"
          emptyLabel="All provinces"
          options={PROVINCE_OPTIONS}
          value={filters.province}
          onChange={(province) => updateFilters({ province })}
        />
        <PillGroup
          label="List"
          options={[{ value: '', label: 'All' }, ...KIND_OPTIONS]}
          value={filters.kind ?? ''}
          onChange={(kind) => updateFilters({ kind })}
        />
      </Group>
      <QueryState query={query}>
        {(people) => (
          <DataTable
            label="People of interest"
            columns={COLUMNS}
            rows={people}
            getRowKey={(person) => person.id}
            emptyState={emptyState}
          />
        )}
      </QueryState>
      <LoadMoreButton query={query} />
    </Page>
  );
}
