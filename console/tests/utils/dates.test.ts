import { expect, test } from 'vitest';

import {
  formatAge,
  formatDateTime,
  formatDuration,
  formatRelativeDateTime,
  parseDateParameter,
  parseDateTimeInput,
  toDateInput,
} from '@/utils/dates';

/** 00:30 on 7 January in South Africa. */
const NOW = new Date('2027-01-06T22:30:00Z');

test('a timestamp is shown in South African time', () => {
  expect(formatDateTime('2026-12-31T22:30:00Z')).toBe('1 Jan 2027, 00:30');
});

test('a calendar date is shown without a time', () => {
  expect(formatDateTime('2027-01-05')).toBe('5 Jan 2027');
});

test.each([
  ['2027-01-06T22:05:00Z', 'Today, 00:05'],
  ['2027-01-06T21:55:00Z', 'Yesterday, 23:55'],
  ['2027-01-02T19:14:00Z', '2 Jan, 21:14'],
  ['2026-12-30T19:14:00Z', '30 Dec 2026, 21:14'],
])('the relative form of %s is %s', (timestamp, expected) => {
  expect(formatRelativeDateTime(timestamp, NOW)).toBe(expected);
});

test.each([
  ['2027-01-06T22:31:00Z', 'Now'],
  ['2027-01-06T22:26:00Z', '4 min'],
  ['2027-01-06T19:00:00Z', '3 h'],
  ['2027-01-04T10:00:00Z', '4 Jan'],
  ['2027-01-07', 'Today'],
])('the age of %s is %s', (value, expected) => {
  expect(formatAge(value, NOW)).toBe(expected);
});

test.each([
  [0, '< 1 min'],
  [59, '59 min'],
  [200, '3 h 20 min'],
  [3120, '2 d 4 h'],
])('%i minutes are shown as %s', (minuteCount, expected) => {
  expect(formatDuration(minuteCount)).toBe(expected);
});

test('an entered time is read as South African time', () => {
  expect(parseDateTimeInput('2027-01-07T00:30')).toBe(NOW.toISOString());
});

test('the current date is that of South Africa', () => {
  expect(toDateInput(NOW)).toBe('2027-01-07');
});

test.each(['2027-02-30', '0202-01-01', '2027-1-1', 'today', ''])(
  'the date parameter "%s" is ignored',
  (text) => {
    expect(parseDateParameter(text)).toBeUndefined();
  },
);
