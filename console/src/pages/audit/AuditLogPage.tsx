import { Group, Text } from '@mantine/core';
import { mdiMagnify } from '@mdi/js';
import type { AuditEntry } from '@qapha/api-types';

import { type AuditQuery, useAuditEntries } from '@/api/audit';
import { useStaffMembers } from '@/api/staffMembers';
import { AuditDetail } from '@/components/audit/AuditDetail';
import { type Column, DataTable } from '@/components/common/DataTable';
import { DateRangeFilter } from '@/components/common/DateRangeFilter';
import { EmptyState } from '@/components/common/EmptyState';
import { FilterSelect } from '@/components/common/FilterSelect';
import { LoadMoreButton } from '@/components/common/LoadMoreButton';
import { Page } from '@/components/common/Page';
import { QueryState } from '@/components/common/QueryState';
import { SearchInput } from '@/components/common/SearchInput';
import { TintBadge } from '@/components/common/TintBadge';
import { useUrlFilters } from '@/hooks/useUrlFilters';
import { AUDIT_ACTION_LABELS, AUDIT_ACTION_TINTS } from '@/utils/audit/actions';
import { formatDateTime, parseDateParameter } from '@/utils/dates';
import { findOptionValue, toOptions } from '@/utils/labels';

const ACTION_OPTIONS = toOptions(AUDIT_ACTION_LABELS);

const COLUMNS: Column<AuditEntry>[] = [
  { header: 'Time', width: 180, render: ({ createdAt }) => formatDateTime(createdAt) },
  {
    header: 'Who',
    render: ({ actor, action }) => (
      <Text size="sm" fw={actor && 700} c={actor ? undefined : 'dimmed'}>
        {actor?.name ?? (action === 'signInFailed' ? 'Unknown' : 'System')}
      </Text>
    ),
  },
  {
    header: 'Action',
    render: ({ action }) => (
      <TintBadge tint={AUDIT_ACTION_TINTS[action] ?? 'gray'}>
        {AUDIT_ACTION_LABELS[action]}
      </TintBadge>
    ),
  },
  { header: 'Record', render: ({ target }) => target },
  { header: 'Detail', render: (entry) => <AuditDetail entry={entry} /> },
];

function parseAuditFilters(parameters: URLSearchParams): AuditQuery {
  return {
    q: parameters.get('q') || undefined,
    action: findOptionValue(ACTION_OPTIONS, parameters.get('action')),
    staffId: parameters.get('staffId') || undefined,
    from: parseDateParameter(parameters.get('from')),
    to: parseDateParameter(parameters.get('to')),
  };
}

export function AuditLogPage() {
  const [filters, updateFilters] = useUrlFilters(parseAuditFilters);
  const query = useAuditEntries(filters);
  const members = useStaffMembers().data ?? [];

  return (
    <Page
      title="Audit log"
      description="Who saw and changed what. Entries cannot be edited or deleted."
    >
      <Group gap="xs">
        <SearchInput
          label="Search reference or name"
          flex={1}
          miw={250}
          value={filters.q ?? ''}
          onSearch={(q) => updateFilters({ q })}
        />
        <FilterSelect
          aria-label="Staff member"
          emptyLabel="All staff"
          w={150}
          options={members.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.staffId}
          onChange={(staffId) => updateFilters({ staffId })}
        />
        <FilterSelect
          aria-label="Action"
          emptyLabel="All actions"
          w={190}
          options={ACTION_OPTIONS}
          value={filters.action}
          onChange={(action) => updateFilters({ action })}
        />
        <DateRangeFilter range={filters} onChange={updateFilters} />
      </Group>
      <QueryState query={query}>
        {(entries) => (
          <DataTable
            label="Audit log"
            columns={COLUMNS}
            rows={entries}
            getRowKey={({ id }) => id}
            emptyState={
              <EmptyState
                icon={mdiMagnify}
                title="No entries match"
                description="Try a full reference, or widen the filters."
              />
            }
          />
        )}
      </QueryState>
      <LoadMoreButton query={query} />
    </Page>
  );
}
