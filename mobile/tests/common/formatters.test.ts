import { i18n } from '@/i18n';
import { createFormatters } from '@/utils/formatters';

jest.useFakeTimers({ now: new Date('2027-01-09T10:00:00+02:00') });

const formatters = createFormatters(i18n.t);

test.each([
  ['formatDate', '2027-01-06', '6 Jan 2027'],
  ['formatShortDate', '2027-01-06', '6 Jan'],
  ['formatShortDate', '2026-12-28', '28 Dec 2026'],
  ['formatDay', '2027-01-08T22:30:00Z', 'Today'],
  ['formatDateTime', '2027-01-08T18:00:00Z', 'Yesterday, 20:00'],
  ['formatRelativeTime', '2027-01-09T08:03:00Z', 'Just now'],
  ['formatRelativeTime', '2027-01-09T07:48:00Z', '12 min ago'],
  ['formatRelativeTime', '2027-01-09T06:01:00Z', '1 hour ago'],
  ['formatRelativeTime', '2027-01-09T05:00:00Z', '3 hours ago'],
  ['formatRelativeTime', '2027-01-05T05:00:00Z', '5 Jan'],
  ['formatNumber', 24692, '24,692'],
])('%s(%j) is %j', (name, input, expected) => {
  expect(formatters[name](input)).toBe(expected);
});
