import { tz } from '@date-fns/tz';
import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  isSameYear,
  isValid,
  parseISO,
} from 'date-fns';

/** Every date is shown and entered in South African time, whatever the computer's time zone. */
const IN_SOUTH_AFRICA = { in: tz('Africa/Johannesburg') };

/** Parses an RFC 3339 timestamp, or a date or date-time without offset as South African time. */
function parseDate(value: string): Date {
  return parseISO(value, IN_SOUTH_AFRICA);
}

/** Complaints record calendar dates where tip-offs record timestamps. */
function hasTime(value: string): boolean {
  return value.includes('T');
}

/** "5 Jan 2027" */
export function formatDate(value: string): string {
  return format(parseDate(value), 'd MMM yyyy');
}

/** "5 Jan" */
export function formatDayAndMonth(value: string): string {
  return format(parseDate(value), 'd MMM');
}

/** "5 Jan 2027, 20:00", without the time if `value` is a calendar date. */
export function formatDateTime(value: string): string {
  return appendTime(formatDate(value), value);
}

/** "Today, 08:50", "Yesterday, 21:14", "6 Jan, 21:14" or "6 Jan 2025, 21:14". */
export function formatRelativeDateTime(value: string, now = new Date()): string {
  return appendTime(formatRelativeDay(value, now), value);
}

/** "Now", "4 min" or "3 h" for the last 24 hours, then the day. */
export function formatAge(value: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, parseDate(value));
  if (!hasTime(value) || minuteCount >= 24 * 60) return formatRelativeDay(value, now);
  if (minuteCount < 1) return 'Now';
  return minuteCount < 60 ? `${minuteCount} min` : `${Math.floor(minuteCount / 60)} h`;
}

/** "45 min", "3 h 20 min" or "2 d 4 h". */
export function formatDuration(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return '< 1 min';
  if (hourCount < 1) return `${minuteCount} min`;
  if (hourCount < 24) return `${hourCount} h ${minuteCount % 60} min`;
  return `${Math.floor(hourCount / 24)} d ${hourCount % 24} h`;
}

/** Formats `date` as the value of an `<input type="date">`. */
export function toDateInput(date: Date): string {
  return format(date, 'yyyy-MM-dd', IN_SOUTH_AFRICA);
}

/** Formats `date` as the value of an `<input type="datetime-local">`. */
export function toDateTimeInput(date: Date | string): string {
  return format(date, "yyyy-MM-dd'T'HH:mm", IN_SOUTH_AFRICA);
}

/** Converts the value of an `<input type="datetime-local">` to a UTC timestamp. */
export function parseDateTimeInput(value: string): string {
  return new Date(parseDate(value).getTime()).toISOString();
}

/** Returns `text` if it is a calendar date of the form YYYY-MM-DD. */
export function parseDateParameter(text: string | null): string | undefined {
  return text && /^[12]\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text)) ? text : undefined;
}

function formatRelativeDay(value: string, now: Date): string {
  const date = parseDate(value);
  const dayCount = differenceInCalendarDays(now, date, IN_SOUTH_AFRICA);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return isSameYear(now, date, IN_SOUTH_AFRICA) ? formatDayAndMonth(value) : formatDate(value);
}

function appendTime(day: string, value: string): string {
  return hasTime(value) ? `${day}, ${format(parseDate(value), 'HH:mm')}` : day;
}
