import { millisecondsPerDay } from './dates';

export const maxInsightMonths = 24;

export const defaultInsightMonths = 6;

/** The `monthCount` months that end with `lastMonth`, which has the form `YYYY-MM`. */
export type Period = { lastMonth: string; monthCount: number };

export const approvalSpeeds = ['one_day', 'three_days', 'one_week', 'longer'] as const;
export type ApprovalSpeed = (typeof approvalSpeeds)[number];

/** The exclusive upper bound of each of `approvalSpeeds` but the last, in seconds. */
export const approvalSpeedBounds = [1, 3, 7].map((dayCount) => (dayCount * millisecondsPerDay) / 1000);

/** `month` and the result have the form `YYYY-MM`. */
export function shiftMonth(month: string, offset: number): string {
  const monthIndex = Number(month.slice(5)) - 1 + offset;
  return new Date(Date.UTC(Number(month.slice(0, 4)), monthIndex)).toISOString().slice(0, 7);
}

export function getFirstMonth({ lastMonth, monthCount }: Period): string {
  return shiftMonth(lastMonth, 1 - monthCount);
}

export function listPeriodMonths(period: Period): string[] {
  return Array.from({ length: period.monthCount }, (_value, index) =>
    shiftMonth(getFirstMonth(period), index),
  );
}
