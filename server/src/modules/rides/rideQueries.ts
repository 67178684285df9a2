import type { Ride, RideQuery, RideRequest, RideSummary } from '@parvis/core/api/rides';
import type { Page } from '@parvis/core/api/schemas';
import { metresPerDegree, type Point, radiansPerDegree, roundPoint } from '@parvis/core/rules/geo';
import { limits } from '@parvis/core/rules/limits';
import {
  getDestination,
  getOrigin,
  getRideStatus,
  hasDeparted,
  nearbyRadiusKilometres,
  publicStepsPerDegree,
  rideActions,
  rideDecisions,
  type RideEnds,
  type RideRequestStatus,
  toRideEnds,
  validateRideAction,
  validateRideDecision,
} from '@parvis/core/rules/rides';
import { type RawBuilder, type Selectable, type SelectQueryBuilder, sql } from 'kysely';
import type { Context, UserContext } from '../../platform/context';
import { containsWords, countBounded, isAnyOf } from '../../platform/database/expressions';
import { fetchPage, mapPage } from '../../platform/database/pagination';
import { createNotFoundError } from '../../platform/errors';
import type { Tables } from '../../schema/tables';
import { toPerson } from '../people/directory';

/** `requestStatus` and `pendingCount` are those of the user for whom the row was selected. */
export type RideRow = Selectable<Tables['rides']> & {
  driverName: string;
  driverPhotoId: string | null;
  requestStatus: RideRequestStatus | null;
  pendingCount: number;
};

export type RequestRow = Selectable<Tables['rideRequests']> & { name: string; photoId: string | null };

const pendingCount = countBounded(
  sql`(select from ride_requests where ride_id = rides.id and status = 'pending')`,
);

function selectRides(
  { db }: Context,
  userId: string,
): SelectQueryBuilder<Tables, 'rides' | 'users', RideRow> {
  return db
    .selectFrom('rides')
    .innerJoin('users', 'users.id', 'rides.driverId')
    .selectAll('rides')
    .select([
      'users.name as driverName',
      'users.photoId as driverPhotoId',
      sql<RideRequestStatus | null>`(select status from ride_requests where ride_id = rides.id and user_id = ${userId})`.as(
        'requestStatus',
      ),
      sql<number>`case when driver_id = ${userId} then ${pendingCount} else 0 end`.as('pendingCount'),
    ]);
}

function selectRequests(
  { db }: Context,
  rideId: string,
): SelectQueryBuilder<Tables, 'rideRequests' | 'users', RequestRow> {
  return db
    .selectFrom('rideRequests')
    .innerJoin('users', 'users.id', 'rideRequests.userId')
    .selectAll('rideRequests')
    .select(['users.name', 'users.photoId'])
    .where('rideRequests.rideId', '=', rideId);
}

function roundEnds(ends: RideEnds): RideEnds {
  return toRideEnds(
    roundPoint(getOrigin(ends), publicStepsPerDegree),
    roundPoint(getDestination(ends), publicStepsPerDegree),
  );
}

function toRideSummary({ actor, now }: UserContext, row: RideRow): RideSummary {
  const approximate = row.driverId !== actor.id && row.requestStatus !== 'accepted';
  const actions = rideActions.filter((action) => !validateRideAction(action, row, actor.id, now));
  return {
    approximate,
    ...row,
    ...(approximate && roundEnds(row)),
    actions,
    driver: toPerson(row.driverId, row.driverName, row.driverPhotoId),
    status: getRideStatus(row, now),
    departed: hasDeparted(row.departAt, now),
    seatsLeft: row.seats - row.acceptedCount,
    pendingCount: actions.includes('edit') ? row.pendingCount : 0,
  };
}

export function toRideRequest({ actor, now }: UserContext, ride: RideRow, request: RequestRow): RideRequest {
  const { rideId, userId, status } = request;
  return {
    rideId,
    userId,
    status,
    passenger: toPerson(userId, request.name, request.photoId),
    actions: rideDecisions.filter(
      (decision) => !validateRideDecision(decision, { ride, status }, actor.id, now),
    ),
  };
}

function getRideRow(context: Context, id: string, userId: string): Promise<RideRow> {
  return selectRides(context, userId).where('rides.id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
}

/** Every change to a ride or to its requests holds this lock. */
export async function lockRide(context: Context, id: string, userId: string): Promise<RideRow> {
  await context.db.selectFrom('rides').select('id').where('id', '=', id).forNoKeyUpdate().execute();
  return getRideRow(context, id, userId);
}

export function getRequestRow(context: Context, rideId: string, userId: string): Promise<RequestRow> {
  return selectRequests(context, rideId)
    .where('rideRequests.userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

function listVisibleStatuses(ride: RideRow, userId: string): RideRequestStatus[] {
  if (ride.driverId === userId) return ['accepted', 'pending'];
  return ride.requestStatus === 'accepted' ? ['accepted'] : [];
}

export async function getRide(context: UserContext, id: string): Promise<Ride> {
  const ride = await getRideRow(context, id, context.actor.id);
  const requests = await selectRequests(context, id)
    .where(isAnyOf('rideRequests.status', listVisibleStatuses(ride, context.actor.id)))
    .orderBy('rideRequests.status')
    .orderBy('rideRequests.createdAt')
    .limit(limits.pageSize)
    .execute();
  return {
    ...toRideSummary(context, ride),
    requests: requests.map((request) => toRideRequest(context, ride, request)),
  };
}

/** Rounds as `roundPoint` does. */
function roundColumn(column: string): RawBuilder<number> {
  const steps = sql.lit(publicStepsPerDegree);
  return sql`floor(${sql.ref(column)} * ${steps} + 0.5) / ${steps}`;
}

/** Compares rounded coordinates only, so moving `center` reveals nothing that the response does not. */
function isEndNear(end: 'origin' | 'dest', center: Point): RawBuilder<boolean> {
  const radiusDegrees = (nearbyRadiusKilometres * 1000) / metresPerDegree;
  const longitudeScale = Math.cos(center.lat * radiansPerDegree);
  return sql`(${roundColumn(`rides.${end}Lat`)} - ${center.lat}) ^ 2
    + ((${roundColumn(`rides.${end}Lng`)} - ${center.lng}) * ${longitudeScale}) ^ 2 <= ${radiusDegrees ** 2}`;
}

export async function listUpcomingRides(
  context: UserContext,
  { q = '', lat, lng, ...pageQuery }: RideQuery,
): Promise<Page<RideSummary>> {
  let query = selectRides(context, context.actor.id)
    .where('rides.departAt', '>', context.now.toISOString())
    .where('rides.cancelled', 'is', false)
    .where('users.active', 'is', true)
    .$if(q !== '', (builder) => builder.where(containsWords('rides.searchText', removePunctuation(q))));
  if (lat !== undefined && lng !== undefined) {
    const center = roundPoint({ lat, lng }, publicStepsPerDegree);
    query = query.where((builder) => builder.or([isEndNear('origin', center), isEndNear('dest', center)]));
  }
  const page = await fetchPage(query, pageQuery, {
    columns: ['rides.departAt', 'rides.id'],
    direction: 'asc',
  });
  return mapPage(page, (row) => toRideSummary(context, row));
}

export async function listOwnRides(
  context: UserContext,
  { q = '', ...pageQuery }: RideQuery,
): Promise<Page<RideSummary>> {
  const userId = context.actor.id;
  const query = selectRides(context, userId)
    .where(
      sql<boolean>`rides.id = any(array(
      select id from rides where driver_id = ${userId}
      union all select ride_id from ride_requests where user_id = ${userId} and status <> 'cancelled'))`,
    )
    .$if(q !== '', (builder) => builder.where(containsWords('rides.searchText', removePunctuation(q))));
  const page = await fetchPage(query, pageQuery, {
    columns: ['rides.departAt', 'rides.id'],
    direction: 'desc',
  });
  return mapPage(page, (row) => toRideSummary(context, row));
}

/** Lets `Part-Dieu, Lyon` match the label `Lyon Part Dieu`. */
function removePunctuation(address: string): string {
  return address.replace(/\p{P}/gu, ' ');
}
