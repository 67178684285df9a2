import { randomUUID } from 'node:crypto';
import type { EventChanges, EventDetail, NewEvent } from '@parvis/core/api/events';
import { validateEventCapacity, validateEventEnd } from '@parvis/core/rules/events';
import type { UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { notifyCompany } from '../notifications/broadcasts';
import { notifyAttendees, toEventNotification } from './notices';
import { type EventRow, getEvent } from './queries';
import { lockActiveEvent, promoteFromWaitlist } from './registrations';

const notifiedFields = ['startAt', 'endAt', 'place'] as const;

function assertEventValid(
  event: Pick<EventRow, 'startAt' | 'endAt' | 'capacity' | 'registeredCount'>,
  now: Date,
): void {
  assertValid(validateEventEnd(event.startAt, event.endAt, now), { field: 'endAt' });
  assertValid(validateEventCapacity(event.capacity, event.registeredCount), { field: 'capacity' });
}

export async function createEvent(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewEvent,
): Promise<EventDetail> {
  const { db, actor, now } = context;
  if (await isRepeatedCreate(context, 'events', 'createdBy', id)) return getEvent(context, id);
  assertEventValid({ ...fields, registeredCount: 0 }, now);
  const event = await db
    .insertInto('events')
    .values({ ...fields, id, createdBy: actor.id })
    .returningAll()
    .executeTakeFirstOrThrow();
  await notifyCompany(context, toEventNotification(context, 'event_published', event), actor.id);
  publishChange(context, 'company', ['events']);
  return getEvent(context, id);
}

function saveRevision(context: UserContext, event: EventRow, changes: Partial<EventRow>): Promise<EventRow> {
  publishChange(context, 'company', ['events']);
  return context.db
    .updateTable('events')
    .set({ ...changes, revision: event.revision + 1 })
    .where('id', '=', event.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateEvent(
  context: UserContext,
  id: string,
  changes: EventChanges,
): Promise<EventDetail> {
  const event = await lockActiveEvent(context, id);
  assertEventValid({ ...event, ...changes }, context.now);
  const updatedEvent = await saveRevision(context, event, changes);
  if (notifiedFields.some((field) => updatedEvent[field] !== event[field]))
    await notifyAttendees(context, 'event_changed', updatedEvent);
  await promoteFromWaitlist(context, updatedEvent);
  return getEvent(context, id);
}

/** Registrations keep their status, so HR can still see who had planned to come. */
export async function cancelEvent(context: UserContext, id: string): Promise<EventDetail> {
  const event = await lockActiveEvent(context, id);
  await saveRevision(context, event, { cancelled: true });
  await notifyAttendees(context, 'event_cancelled', event);
  return getEvent(context, id);
}
