import { defaultInsightMonths, type Period } from '@parvis/core/rules/insights';
import { useCompanyToday } from '../../context/ProfileContext';

export type PeriodParams = { lastMonth?: string; monthCount?: string };

export function toPeriodParams({ lastMonth, monthCount }: Period): PeriodParams {
  return { lastMonth, monthCount: String(monthCount) };
}

/** A missing parameter defaults to the months that end with the company's current one. */
export function usePeriod({ lastMonth, monthCount }: PeriodParams): Period {
  const today = useCompanyToday();
  return {
    lastMonth: lastMonth ?? today.slice(0, 7),
    monthCount: Number(monthCount ?? defaultInsightMonths),
  };
}
