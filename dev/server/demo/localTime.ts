import { getDateInDays } from './people';

const offsetFormatter = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Paris',
  timeZoneName: 'longOffset',
});

/** Returns the instant of `time` (`HH:mm`) in Lyon, `dayCount` days from today. */
export function getLyonInstant(dayCount: number, time: string): string {
  const localText = `${getDateInDays(dayCount)}T${time}:00`;
  const offset = offsetFormatter.format(new Date(`${localText}Z`)).slice(-'+01:00'.length);
  return localText + offset;
}

/** Returns `dayCount`, moved forward to Monday when it falls on a weekend. */
export function skipWeekend(dayCount: number): number {
  const weekday = new Date(getDateInDays(dayCount)).getUTCDay();
  return weekday === 0 || weekday === 6 ? skipWeekend(dayCount + 1) : dayCount;
}
