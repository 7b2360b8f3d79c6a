import type { InboxItem } from '@qapha/api-types';
import { useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

import type { useInboxItems } from '@/api/inbox';
import { getSubmissionPath } from '@/utils/triage/kinds';

import { useShortcut } from './useShortcut';

/** The next page is requested when the open record is this close to the end of the list. */
const PREFETCH_ROW_COUNT = 5;

/** Binds the shortcuts that open the next and the previous record. */
export function useRecordNavigation(
  query: ReturnType<typeof useInboxItems>,
  openId?: string,
): void {
  const navigate = useNavigate();
  const { search } = useLocation();
  const items = query.data;
  // Closing or claiming a record can remove it from the view, so its neighbours are remembered.
  const [lastListWithOpenItem, setLastListWithOpenItem] = useState<InboxItem[]>([]);
  if (items !== lastListWithOpenItem && items?.some(({ id }) => id === openId)) {
    setLastListWithOpenItem(items);
  }

  function openAdjacentItem(orderedItems: InboxItem[]) {
    if (!items) return;
    const openIndex = orderedItems.findIndex(({ id }) => id === openId);
    const listedIds = items.map(({ id }) => id);
    const item =
      openIndex === -1
        ? items[0]
        : orderedItems.slice(openIndex + 1).find(({ id }) => listedIds.includes(id));
    if (!item) return;
    void navigate({ pathname: getSubmissionPath(item), search }, { flushSync: true });
    if (query.hasNextPage && listedIds.slice(-PREFETCH_ROW_COUNT).includes(item.id)) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  useShortcut('openNext', () => openAdjacentItem(lastListWithOpenItem));
  useShortcut('openPrevious', () => openAdjacentItem(lastListWithOpenItem.toReversed()));
}
