import type { Attendee, EventDetail, EventSummary, Registration } from '@parvis/core/api/events';
import type { Page, PageQuery } from '@parvis/core/api/schemas';
import {
  type AttendeeStatus,
  type EventStage,
  getEventStatus,
  listEventActions,
} from '@parvis/core/rules/events';
import { type Nullable, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';

const homeEventCount = 3;

export type EventRow = Selectable<Tables['events']>;

type ActorEventRow = EventRow & Pick<EventSummary, 'registrationStatus' | 'waitlistPosition'>;
type ActorEventQuery = SelectQueryBuilder<
  Tables & { registration: Nullable<Tables['eventRegistrations']> },
  'events' | 'registration',
  ActorEventRow
>;

const waitlistPositionColumn = sql<number | null>`
  case when registration.status = 'waitlisted' then (
    select count(*) from event_registrations
    where event_id = registration.event_id and status = 'waitlisted' and sequence <= registration.sequence)
  end`.as('waitlistPosition');

/** Selects events with the actor's registration. */
function selectEvents({ db, actor }: UserContext): ActorEventQuery {
  return db
    .selectFrom('events')
    .leftJoin('eventRegistrations as registration', (join) =>
      join.onRef('registration.eventId', '=', 'events.id').on('registration.userId', '=', actor.id),
    )
    .selectAll('events')
    .select(['registration.status as registrationStatus', waitlistPositionColumn]);
}

function toEventSummary(row: ActorEventRow, now: Date): EventSummary {
  const { id, title, startAt, endAt, place, capacity, registrationStatus, waitlistPosition } = row;
  const status = getEventStatus(row, now);
  const seatsLeft = capacity - row.registeredCount;
  return {
    id,
    title,
    startAt,
    endAt,
    place,
    capacity,
    seatsLeft,
    status,
    registrationStatus,
    waitlistPosition,
  };
}

export function getEventRow({ db }: Context, id: string): Promise<EventRow> {
  return db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getEvent(context: UserContext, id: string): Promise<EventDetail> {
  const row = await selectEvents(context).where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
  const { description, registeredCount, waitlistedCount } = row;
  const summary = toEventSummary(row, context.now);
  const actions = listEventActions(summary.status, row.registrationStatus, context.actor.role);
  return { ...summary, description, registeredCount, waitlistedCount, actions };
}

export async function listEvents(
  context: UserContext,
  { stage, ...pageQuery }: PageQuery & { stage: EventStage },
): Promise<Page<EventSummary>> {
  const isPast = stage === 'past';
  const query = selectEvents(context)
    .where('endAt', isPast ? '<=' : '>', context.now.toISOString())
    .$if(stage === 'mine', (builder) => builder.where('registration.status', '<>', 'cancelled'));
  const page = await fetchPage(query, pageQuery, {
    columns: [isPast ? 'endAt' : 'startAt', 'id'],
    direction: isPast ? 'desc' : 'asc',
  });
  return mapPage(page, (row) => toEventSummary(row, context.now));
}

/** Returns the next three events that are neither over nor cancelled. */
export async function listUpcomingEvents(context: UserContext): Promise<EventSummary[]> {
  const rows = await selectEvents(context)
    .where('endAt', '>', context.now.toISOString())
    .where('cancelled', 'is', false)
    .orderBy('startAt')
    .orderBy('id')
    .limit(sql.lit(homeEventCount))
    .execute();
  return rows.map((row) => toEventSummary(row, context.now));
}

export function findRegistration(
  { db }: Context,
  eventId: string,
  userId: string,
): Promise<Registration | undefined> {
  return db
    .selectFrom('eventRegistrations as registration')
    .select(['eventId', 'userId', 'status', 'createdAt', waitlistPositionColumn])
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function getRegistration(
  context: Context,
  eventId: string,
  userId: string,
): Promise<Registration> {
  const registration = await findRegistration(context, eventId, userId);
  if (!registration) throw createNotFoundError();
  return registration;
}

export async function listAttendees(
  context: Context,
  eventId: string,
  { status, ...pageQuery }: PageQuery & { status: AttendeeStatus },
): Promise<Page<Attendee>> {
  const event = await getEventRow(context, eventId);
  const query = context.db
    .selectFrom('eventRegistrations as registration')
    .innerJoin('users', 'users.id', 'registration.userId')
    .select(['users.id', 'users.name', 'users.photoId', 'users.department'])
    .where('registration.eventId', '=', event.id)
    .where('registration.status', '=', status);
  const page = await fetchPage(query, pageQuery, { columns: ['registration.sequence'], direction: 'asc' });
  return mapPage(page, ({ id, name, photoId, department }) => ({
    ...toPerson(id, name, photoId),
    department,
  }));
}
