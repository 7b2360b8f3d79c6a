import { Button, SimpleGrid } from '@mantine/core';

import { useInboxSummary } from '@/api/inbox';
import { DateFilterInput } from '@/components/common/DateFilterInput';
import { FilterSelect } from '@/components/common/FilterSelect';
import { CATEGORY_LABELS, COMPLAINT_TYPE_LABELS, toOptions } from '@/utils/labels';
import {
  CLEARED_FILTERS,
  countActiveFilters,
  type InboxFilterChanges,
  type InboxFilters,
} from '@/utils/triage/filters';
import { getStatusOptions } from '@/utils/triage/kinds';
import { PRIORITY_LABELS } from '@/utils/triage/labels';

interface InboxFilterPanelProps {
  filters: InboxFilters;
  onChange: (changes: InboxFilterChanges) => void;
}

export function InboxFilterPanel({ filters, onChange }: InboxFilterPanelProps) {
  const categories = useInboxSummary().data?.categories;

  return (
    <SimpleGrid
      role="group"
      aria-label="Filters"
      cols={2}
      spacing="xs"
      style={{ alignItems: 'end' }}
    >
      {filters.kind === 'tip' ? (
        <FilterSelect
          size="xs"
          label="Category"
          options={toOptions(CATEGORY_LABELS).filter(({ value }) => categories?.includes(value))}
          value={filters.category}
          onChange={(category) => onChange({ category })}
        />
      ) : (
        <FilterSelect
          size="xs"
          label="Type"
          options={toOptions(COMPLAINT_TYPE_LABELS)}
          value={filters.type}
          onChange={(type) => onChange({ type })}
        />
      )}
      <FilterSelect
        size="xs"
        label="Status"
        options={getStatusOptions(filters.kind)}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <DateFilterInput
        size="xs"
        label="From"
        value={filters.from}
        onChange={(from) => onChange({ from })}
      />
      <DateFilterInput
        size="xs"
        label="To"
        value={filters.to}
        onChange={(to) => onChange({ to })}
      />
      <FilterSelect
        size="xs"
        label="Priority"
        options={toOptions(PRIORITY_LABELS)}
        value={filters.priority}
        onChange={(priority) => onChange({ priority })}
      />
      <Button
        variant="light"
        size="xs"
        disabled={countActiveFilters(filters) === 0}
        onClick={() => onChange(CLEARED_FILTERS)}
      >
        Clear filters
      </Button>
    </SimpleGrid>
  );
}
