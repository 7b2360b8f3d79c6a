import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** A `Date`, epoch milliseconds, an ISO timestamp or an ISO calendar date. */
export type DateInput = Date | number | string;

const MINUTES_PER_HOUR = 60;

// `new Date('2027-01-06')` is midnight UTC, the previous day in zones west of Greenwich.
function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

function formatTime(input: DateInput): string {
  return lightFormat(parseDate(input), 'HH:mm');
}

/** Month names come from the translations, since date-fns has no isiZulu or isiXhosa locale. */
export function createFormatters(t: TFunction) {
  function formatDayAndMonth(date: Date): string {
    return `${date.getDate()} ${t('dates.months', { returnObjects: true })[date.getMonth()]}`;
  }

  /** "6 Jan 2027" */
  function formatDate(input: DateInput): string {
    const date = parseDate(input);
    return `${formatDayAndMonth(date)} ${date.getFullYear()}`;
  }

  /** "6 Jan", with the year when it is not the current one. */
  function formatShortDate(input: DateInput): string {
    const date = parseDate(input);
    return isThisYear(date) ? formatDayAndMonth(date) : formatDate(date);
  }

  /** "Today", "Yesterday" or the short date. */
  function formatDay(input: DateInput): string {
    const date = parseDate(input);
    if (isToday(date)) return t('dates.today');
    return isYesterday(date) ? t('dates.yesterday') : formatShortDate(date);
  }

  /** "Yesterday, 20:00" */
  function formatDateTime(input: DateInput): string {
    return `${formatDay(input)}, ${formatTime(input)}`;
  }

  /** "12 min ago", "3 hours ago" or the day. */
  function formatRelativeTime(input: DateInput): string {
    const date = parseDate(input);
    const minuteCount = differenceInMinutes(new Date(), date);
    if (minuteCount < 1) return t('dates.justNow');
    if (minuteCount < MINUTES_PER_HOUR) return t('dates.minutesAgo', { count: minuteCount });
    if (!isToday(date)) return formatDay(date);
    return t('dates.hoursAgo', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }

  /** Replaces the separators in `englishNumber`, such as "1,262.5", with the language's own. */
  function localizeSeparators(englishNumber: string): string {
    return englishNumber.replace(/[.,]/g, (separator) =>
      t(separator === '.' ? 'numbers.decimalSeparator' : 'numbers.groupSeparator'),
    );
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    const options = {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
    // The locale is fixed because Hermes uses the phone's ICU data, which differs between versions.
    return localizeSeparators(value.toLocaleString('en-US', options));
  }

  return {
    formatDate,
    formatShortDate,
    formatDay,
    formatTime,
    formatDateTime,
    formatRelativeTime,
    formatNumber,
    localizeSeparators,
  };
}

export type Formatters = ReturnType<typeof createFormatters>;
