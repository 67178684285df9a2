import { getTargetPath } from '@parvis/core/rules/notifications';
import { ICalCalendar, ICalEventStatus } from 'ical-generator';
import type { Context } from '../../platform/context';
import type { Download } from '../../platform/http/fileTransfer';
import { getEventRow } from './queries';

export async function createCalendarFile(context: Context, eventId: string): Promise<Download> {
  const event = await getEventRow(context, eventId);
  const calendar = new ICalCalendar({ prodId: { company: 'Parvis', product: 'Events' } });
  calendar.createEvent({
    id: `${event.id}@${context.company.domain}`,
    sequence: event.revision,
    stamp: context.now,
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    summary: event.title,
    description: event.description || null,
    location: event.place,
    status: event.cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    url: context.services.settings.publicUrl + getTargetPath({ targetType: 'event', targetId: event.id }),
  });
  return {
    contentType: 'text/calendar; charset=utf-8',
    bytes: Buffer.from(calendar.toString()),
    fileName: 'event.ics',
  };
}
