import type { Registration } from '@parvis/core/api/events';
import {
  type AttendeeStatus,
  getEventStatus,
  isActiveRegistration,
  validateEventActive,
} from '@parvis/core/rules/events';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { isAnyOf } from '../../platform/database/expressions';
import { assertValid, createNotFoundError } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { notifyUsers } from '../notifications/delivery';
import { listHrUserIds } from '../people/directory';
import { toEventNotification } from './notices';
import { type EventRow, findRegistration, getRegistration } from './queries';

// A company-wide change makes every open app refetch, so only the last seats are counted down live.
const liveSeatCount = 20;

/** Every change to an event or to its registrations holds this lock. */
export async function lockActiveEvent(context: Context, id: string): Promise<EventRow> {
  const event = await context.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
  assertValid(validateEventActive(getEventStatus(event, context.now)));
  return event;
}

function addToCounts(
  { db }: Context,
  eventId: string,
  { registered = 0, waitlisted = 0 }: Partial<Record<AttendeeStatus, number>>,
): Promise<EventRow> {
  return db
    .updateTable('events')
    .set((eb) => ({
      registeredCount: eb('registeredCount', '+', registered),
      waitlistedCount: eb('waitlistedCount', '+', waitlisted),
    }))
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function countFreeSeats(event: EventRow): number {
  return event.capacity - event.registeredCount;
}

async function publishRegistrationChange(
  context: Context,
  userId: string,
  isCompanyWide: boolean,
): Promise<void> {
  publishChange(context, isCompanyWide ? 'company' : [userId, ...(await listHrUserIds(context))], ['events']);
}

/** Gives each free seat of the locked `event` to the next active user on its waitlist. */
export async function promoteFromWaitlist(context: Context, event: EventRow): Promise<void> {
  if (event.waitlistedCount === 0 || countFreeSeats(event) === 0) return;
  const promotedUsers = await context.db
    .selectFrom('eventRegistrations as registration')
    .innerJoin('users', 'users.id', 'registration.userId')
    .select('users.id')
    .where('registration.eventId', '=', event.id)
    .where('registration.status', '=', 'waitlisted')
    .where('users.active', 'is', true)
    .orderBy('registration.sequence')
    .limit(countFreeSeats(event))
    .execute();
  const userIds = promotedUsers.map(({ id }) => id);
  await context.db
    .updateTable('eventRegistrations')
    .set({ status: 'registered' })
    .where('eventId', '=', event.id)
    .where(isAnyOf('userId', userIds))
    .execute();
  await addToCounts(context, event.id, { registered: userIds.length, waitlisted: -userIds.length });
  await notifyUsers(context, userIds, toEventNotification(context, 'event_promoted', event));
}

/** Idempotent: a repeated call keeps the seat or the waitlist position. */
export async function registerForEvent(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Registration> {
  const event = await lockActiveEvent(context, eventId);
  const existingRegistration = await findRegistration(context, eventId, userId);
  if (existingRegistration && isActiveRegistration(existingRegistration.status)) return existingRegistration;

  const status = countFreeSeats(event) > 0 ? 'registered' : 'waitlisted';
  const createdAt = context.now;
  await context.db
    .insertInto('eventRegistrations')
    .values({ eventId, userId, status, createdAt })
    .onConflict((conflict) =>
      conflict
        .constraint('event_registrations_pkey')
        .doUpdateSet({ status, createdAt, sequence: sql`default` }),
    )
    .execute();
  await addToCounts(context, eventId, { [status]: 1 });
  await publishRegistrationChange(
    context,
    userId,
    status === 'registered' && countFreeSeats(event) <= liveSeatCount,
  );
  return getRegistration(context, eventId, userId);
}

async function releaseRegistration(
  context: Context,
  lockedEvent: EventRow,
  userId: string,
): Promise<Registration> {
  const eventId = lockedEvent.id;
  const registration = await getRegistration(context, eventId, userId);
  if (!isActiveRegistration(registration.status)) return registration;

  await context.db
    .updateTable('eventRegistrations')
    .set({ status: 'cancelled' })
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .execute();
  await promoteFromWaitlist(context, await addToCounts(context, eventId, { [registration.status]: -1 }));
  await publishRegistrationChange(context, userId, countFreeSeats(lockedEvent) <= liveSeatCount);
  return { ...registration, status: 'cancelled', waitlistPosition: null };
}

export async function cancelRegistration(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Registration> {
  return releaseRegistration(context, await lockActiveEvent(context, eventId), userId);
}

/** Frees the seats and waitlist positions of a user who leaves the company. */
export async function cancelUpcomingRegistrations(context: Context, userId: string): Promise<void> {
  const { db, now } = context;
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', db.selectFrom('eventRegistrations').select('eventId').where('userId', '=', userId))
    .where('endAt', '>', now.toISOString())
    .where('cancelled', 'is', false)
    .orderBy('id')
    .forUpdate()
    .execute();
  for (const event of events) await releaseRegistration(context, event, userId);
}
