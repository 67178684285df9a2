import { getPlainDate } from '@parvis/core/rules/dates';
import { defaultInsightMonths, type Period } from '@parvis/core/rules/insights';
import { useProfile } from '../../context/ProfileContext';

export type PeriodParams = { lastMonth?: string; monthCount?: string };

export function toPeriodParams({ lastMonth, monthCount }: Period): PeriodParams {
  return { lastMonth, monthCount: String(monthCount) };
}

/** A missing parameter defaults to the months that end with the company's current one. */
export function usePeriod({ lastMonth, monthCount }: PeriodParams): Period {
  const { timeZone } = useProfile().company;
  return {
    lastMonth: lastMonth ?? getPlainDate(new Date(), timeZone).slice(0, 7),
    monthCount: Number(monthCount ?? defaultInsightMonths),
  };
}
