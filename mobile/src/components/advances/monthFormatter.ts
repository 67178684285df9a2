import { useFormatters } from '../../lib/formatters';

/** Returns a function that formats a `YYYY-MM` month. */
export function useMonthFormatter(): (month: string) => string {
  const { formatInstant } = useFormatters();
  // The 15th falls in the same month in every time zone.
  return (month) => formatInstant(`${month}-15T12:00:00Z`, 'MMMM yyyy');
}
