import { Box, Button, Skeleton, Stack } from '@mantine/core';
import { mdiCheckAll, mdiMagnify } from '@mdi/js';
import type { InboxItem, InboxView } from '@qapha/api-types';
import { useCallback, useState } from 'react';

import { useInboxItems } from '@/api/inbox';
import { EmptyState } from '@/components/common/EmptyState';
import { LoadMoreButton } from '@/components/common/LoadMoreButton';
import { QueryState } from '@/components/common/QueryState';
import { useRecordNavigation } from '@/hooks/triage/useRecordNavigation';
import { useShortcut } from '@/hooks/triage/useShortcut';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import {
  CLEARED_FILTERS,
  countActiveFilters,
  type InboxFilterChanges,
  type InboxFilters,
} from '@/utils/triage/filters';
import { selectAll, toggleSelection } from '@/utils/triage/selection';

import classes from './InboxList.module.css';
import { InboxRow } from './InboxRow';
import { SelectionBar } from './SelectionBar';

const EMPTY_VIEW_TEXTS: Record<InboxView, { title: string; description: string }> = {
  open: { title: 'Nothing is open', description: 'New records appear here as they arrive.' },
  mine: { title: 'Nothing is assigned to you', description: 'Claim a record from Unassigned.' },
  unassigned: {
    title: 'Nothing is unassigned',
    description: 'New records appear here as they arrive.',
  },
  updates: {
    title: 'No new updates',
    description: 'A record appears here when its citizen writes again.',
  },
  closed: { title: 'Nothing is closed', description: 'Records appear here once they are closed.' },
  all: { title: 'Nothing has arrived yet', description: 'New records appear here as they arrive.' },
};

interface InboxListProps {
  filters: InboxFilters;
  openId: string | undefined;
  onChangeFilters: (changes: InboxFilterChanges) => void;
}

export function InboxList({ filters, openId, onChangeFilters }: InboxListProps) {
  const query = useInboxItems(filters);
  const now = useCurrentTime();
  const [selection, setSelection] = useState<InboxItem[]>([]);
  const toggleItem = useCallback(
    (item: InboxItem) => setSelection((current) => toggleSelection(current, item)),
    [],
  );
  const openItem = query.data?.find(({ id }) => id === openId);
  useRecordNavigation(query, openId);
  useShortcut('select', () => openItem && toggleItem(openItem));

  const emptyState =
    filters.q || countActiveFilters(filters) > 0 ? (
      <EmptyState
        icon={mdiMagnify}
        title="Nothing matches"
        description="Search finds whole words and full references."
        action={
          <Button
            variant="default"
            onClick={() => onChangeFilters({ ...CLEARED_FILTERS, q: undefined })}
          >
            Clear search and filters
          </Button>
        }
      />
    ) : (
      <EmptyState icon={mdiCheckAll} tint="green" {...EMPTY_VIEW_TEXTS[filters.view]} />
    );

  return (
    <>
      <div className={classes.scrollArea}>
        <QueryState query={query} skeleton={<InboxListSkeleton />}>
          {(items) =>
            items.length === 0 && !query.hasNextPage ? (
              emptyState
            ) : (
              <ul aria-label="Inbox" className={classes.list}>
                {items.map((item) => (
                  <InboxRow
                    key={item.id}
                    item={item}
                    now={now}
                    isOpen={item.id === openId}
                    isSelected={selection.some(({ id }) => id === item.id)}
                    onToggle={toggleItem}
                  />
                ))}
              </ul>
            )
          }
        </QueryState>
        <Box py="md">
          <LoadMoreButton query={query} />
        </Box>
      </div>
      {selection.length > 0 && (
        <SelectionBar
          selection={selection}
          onSelectAll={() => setSelection(selectAll(query.data ?? []))}
          onClear={() => setSelection([])}
        />
      )}
    </>
  );
}

function InboxListSkeleton() {
  return (
    <div role="status" aria-label="Loading">
      {Array.from({ length: 6 }, (_, index) => (
        <Stack key={index} gap={10} px="lg" py="md">
          <Skeleton height={16} width="55%" />
          <Skeleton height={14} />
          <Skeleton height={24} width={88} radius="xl" />
        </Stack>
      ))}
    </div>
  );
}
