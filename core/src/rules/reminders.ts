import { millisecondsPerDay } from './dates';

export const reminderDelayDays = 3;

/** Returns the ISO instant up to which a waiting request or charge is overdue. */
export function getReminderCutoff(now: Date): string {
  return new Date(now.getTime() - reminderDelayDays * millisecondsPerDay).toISOString();
}

export function countDaysSince(instant: string, now: Date): number {
  return Math.max(0, Math.floor((now.getTime() - Date.parse(instant)) / millisecondsPerDay));
}
