import type { Violation } from '../messages/errors';
import { type Language, localeByLanguage } from './language';

export const millisecondsPerMinute = 60_000;
export const millisecondsPerHour = 60 * millisecondsPerMinute;
export const millisecondsPerDay = 24 * millisecondsPerHour;

// Constructing an Intl formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = locale + JSON.stringify(options);
  const formatter = formatters.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(cacheKey, formatter);
  return formatter;
}

/** Returns the `YYYY-MM-DD` date of `instant` in `timeZone`. */
export function getPlainDate(instant: Date, timeZone: string): string {
  const formatter = getFormatter('en-GB', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  return formatter.format(instant).split('/').reverse().join('-');
}

/** Checks that a date input is filled and plausible. `isoText` may also be a full timestamp. */
export function validatePlainDate(isoText: string): Violation | null {
  return isoText >= '1990' && isoText < '2101' ? null : { code: 'date_invalid' };
}

export function addDays(plainDate: string, dayCount: number): string {
  return new Date(Date.parse(plainDate) + dayCount * millisecondsPerDay).toISOString().slice(0, 10);
}

/** Formats in UTC, where `plainDate` is parsed, so the device's time zone cannot shift the day. */
export function formatPlainDate(plainDate: string, language: Language): string {
  const options = { timeZone: 'UTC', day: 'numeric', month: 'short', year: 'numeric' } as const;
  return getFormatter(localeByLanguage[language], options).format(new Date(plainDate));
}

export function formatPlainDateRange(firstDate: string, lastDate: string, language: Language): string {
  const formattedLastDate = formatPlainDate(lastDate, language);
  if (firstDate === lastDate) return formattedLastDate;
  const isSameMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
  if (isSameMonth) return `${Number(firstDate.slice(8))}–${formattedLastDate}`;
  return `${formatPlainDate(firstDate, language)} – ${formattedLastDate}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-GB', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
