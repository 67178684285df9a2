import type { EventSummary } from '@parvis/core/api/events';
import type { Formatters } from '../../lib/formatters';

const dayPattern = 'EEE d MMM yyyy';
const timePattern = 'HH:mm';
const dayAndTimePattern = `${dayPattern}, ${timePattern}`;

/** Names the day once when the event ends on the day that it starts. */
export function formatEventSchedule({ startAt, endAt }: EventSummary, { formatInstant }: Formatters): string {
  const isSingleDay = formatInstant(startAt, dayPattern) === formatInstant(endAt, dayPattern);
  return `${formatInstant(startAt, dayAndTimePattern)} – ${formatInstant(endAt, isSingleDay ? timePattern : dayAndTimePattern)}`;
}
