import { differenceInCalendarDays, parseISO, subHours } from 'date-fns';

import { parseDateParameter, toDateInput } from '@/utils/dates';

/** Both ends are inclusive calendar dates. */
export interface DateRange {
  from: string;
  to: string;
}

const DEFAULT_DAY_COUNT = 30;
const MAX_DAY_COUNT = 366;

export function getRecentRange(dayCount: number, now = new Date()): DateRange {
  // South Africa has no daylight saving time, whereas `subDays` would apply the computer's.
  return { from: toDateInput(subHours(now, (dayCount - 1) * 24)), to: toDateInput(now) };
}

export function parseDateRange(parameters: URLSearchParams): DateRange {
  const defaultRange = getRecentRange(DEFAULT_DAY_COUNT);
  return {
    from: parseDateParameter(parameters.get('from')) ?? defaultRange.from,
    to: parseDateParameter(parameters.get('to')) ?? defaultRange.to,
  };
}

export function validateDateRange({ from, to }: DateRange): string | null {
  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
  if (dayCount < 1) return 'The first day must not be after the last day.';
  return dayCount > MAX_DAY_COUNT ? `Choose a period of at most ${MAX_DAY_COUNT} days.` : null;
}
