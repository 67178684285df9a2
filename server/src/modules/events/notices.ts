import type { eventNotifications } from '@parvis/core/messages/events';
import { getPlainDate } from '@parvis/core/rules/dates';
import type { Context, UserContext } from '../../platform/context';
import type { NewNotification } from '../../schema/foundation';
import { notifyUsers } from '../notifications/delivery';
import type { EventRow } from './queries';

type EventNotificationKind = keyof typeof eventNotifications;

export function toEventNotification(
  { company }: Context,
  kind: EventNotificationKind,
  event: EventRow,
): NewNotification {
  const date = getPlainDate(new Date(event.startAt), company.timeZone);
  return { kind, params: { title: event.title, date: { date } }, targetType: 'event', targetId: event.id };
}

/** Notifies everyone who is registered or waitlisted, except the actor. */
export async function notifyAttendees(
  context: UserContext,
  kind: EventNotificationKind,
  event: EventRow,
): Promise<void> {
  const registrations = await context.db
    .selectFrom('eventRegistrations')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('status', '<>', 'cancelled')
    .where('userId', '<>', context.actor.id)
    .execute();
  const userIds = registrations.map(({ userId }) => userId);
  await notifyUsers(context, userIds, toEventNotification(context, kind, event));
}
