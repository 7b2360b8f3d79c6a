import { expect, test } from 'vitest';

import { countActiveFilters, parseInboxFilters } from '@/utils/triage/filters';

const parseQuery = (kind, query) => parseInboxFilters(kind, new URLSearchParams(query));

test('every filter is read from the query string', () => {
  const filters = {
    view: 'mine',
    q: 'white bakkie',
    category: 'drugs',
    status: 'Referred',
    priority: 'high',
    from: '2027-01-01',
    to: '2027-01-31',
  };

  expect(parseQuery('tip', filters)).toEqual({ kind: 'tip', ...filters });
});

test('unknown values are ignored', () => {
  expect(parseQuery('tip', 'view=constructor&priority=top&from=soon')).toEqual({
    kind: 'tip',
    view: 'open',
  });
});

test('filters of the other kind are ignored', () => {
  expect(parseQuery('complaint', 'category=drugs&status=Referred')).toEqual({
    kind: 'complaint',
    view: 'open',
  });
});

test.each(['q=bakkie', 'status=Closed'])('%s includes closed records by default', (query) => {
  expect(parseQuery('tip', query).view).toBe('all');
});

test('the view and the search text are not counted as filters', () => {
  expect(countActiveFilters(parseQuery('tip', 'view=mine&q=bakkie&priority=low'))).toBe(1);
});
