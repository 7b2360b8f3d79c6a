import type { InboxView, SubmissionKind } from '@qapha/api-types';

import type { InboxQuery } from '@/api/inbox';
import { parseDateParameter } from '@/utils/dates';
import { CATEGORY_LABELS, COMPLAINT_TYPE_LABELS, findOptionValue, toOptions } from '@/utils/labels';

import { getStatusOptions } from './kinds';
import { PRIORITY_LABELS, VIEW_LABELS } from './labels';

export type InboxFilters = InboxQuery & { kind: SubmissionKind; view: InboxView };
export type InboxFilterChanges = { [Name in keyof InboxFilters]?: string };

const FILTER_NAMES = ['category', 'type', 'status', 'priority', 'from', 'to'] as const;

export const CLEARED_FILTERS: InboxFilterChanges = Object.fromEntries(
  FILTER_NAMES.map((name) => [name, undefined]),
);

/** Reads the filters from a query string, ignoring values that are unknown or not for `kind`. */
export function parseInboxFilters(kind: SubmissionKind, parameters: URLSearchParams): InboxFilters {
  const readEnum = <Value extends string>(name: string, labels: Record<Value, string>) =>
    findOptionValue(toOptions(labels), parameters.get(name));
  const q = parameters.get('q') || undefined;
  const status = findOptionValue(getStatusOptions(kind), parameters.get('status'));
  const includesClosed = q?.trim() || status === 'Closed';

  return {
    kind,
    view: readEnum('view', VIEW_LABELS) ?? (includesClosed ? 'all' : 'open'),
    q,
    status,
    category: kind === 'tip' ? readEnum('category', CATEGORY_LABELS) : undefined,
    type: kind === 'complaint' ? readEnum('type', COMPLAINT_TYPE_LABELS) : undefined,
    priority: readEnum('priority', PRIORITY_LABELS),
    from: parseDateParameter(parameters.get('from')),
    to: parseDateParameter(parameters.get('to')),
  };
}

export function countActiveFilters(filters: InboxFilters): number {
  return FILTER_NAMES.filter((name) => filters[name]).length;
}
