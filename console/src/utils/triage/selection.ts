import type { InboxItem } from '@qapha/api-types';

/** The most records that one spam closure request accepts. */
const MAX_SELECTION_SIZE = 100;

export function isSelectable(item: InboxItem): boolean {
  return item.status !== 'Closed';
}

export function selectAll(items: InboxItem[]): InboxItem[] {
  return items.filter(isSelectable).slice(0, MAX_SELECTION_SIZE);
}

/** Items keep the version at which they were selected, so one that changes later is not closed. */
export function toggleSelection(selection: InboxItem[], item: InboxItem): InboxItem[] {
  return selection.some(({ id }) => id === item.id)
    ? selection.filter(({ id }) => id !== item.id)
    : selectAll([...selection, item]);
}
