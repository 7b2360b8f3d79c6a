import { expect, test } from 'vitest';

import { getRecentRange, validateDateRange } from '@/utils/overview/dateRange';

test('the last 7 days end on the South African date', () => {
  expect(getRecentRange(7, new Date('2027-01-06T22:30:00Z'))).toEqual({
    from: '2027-01-01',
    to: '2027-01-07',
  });
});

test.each([
  ['2027-01-01', '2027-01-01', null],
  ['2024-01-01', '2024-12-31', null],
  ['2024-01-01', '2025-01-01', 'Choose a period of at most 366 days.'],
  ['2027-01-02', '2027-01-01', 'The first day must not be after the last day.'],
])('the range %s to %s has the error %s', (from, to, expected) => {
  expect(validateDateRange({ from, to })).toBe(expected);
});
