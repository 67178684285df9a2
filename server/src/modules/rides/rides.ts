import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { NewRide, Ride, RideChanges } from '@parvis/core/api/rides';
import type { rideNotifications } from '@parvis/core/messages/rides';
import { getPlainDate } from '@parvis/core/rules/dates';
import {
  type RideAction,
  validateDeparture,
  validateRideAction,
  validateSeats,
} from '@parvis/core/rules/rides';
import { foldText } from '@parvis/core/rules/text';
import type { Context, UserContext } from '../../platform/context';
import { isRepeatedCreate } from '../../platform/database/locks';
import { assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import type { NewNotification } from '../../schema/foundation';
import { dismissNotifications, notifyUsers } from '../notifications/delivery';
import { getRide, lockRide, type RideRow } from './rideQueries';

type RideNotificationKind = keyof typeof rideNotifications;

export function buildRideNotification(
  { company }: Context,
  ride: RideRow,
  kind: RideNotificationKind,
  actorName: string,
): NewNotification {
  const date = getPlainDate(new Date(ride.departAt), company.timeZone);
  return {
    kind,
    params: { actorName, destination: ride.destLabel, date: { date } },
    targetType: 'ride',
    targetId: ride.id,
  };
}

async function notifyPassengers(context: Context, ride: RideRow, kind: RideNotificationKind): Promise<void> {
  const requests = await context.db
    .selectFrom('rideRequests')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('status', 'in', ['pending', 'accepted'])
    .execute();
  const userIds = requests.map(({ userId }) => userId);
  await notifyUsers(context, userIds, buildRideNotification(context, ride, kind, ride.driverName));
}

function buildSearchText(ride: Pick<RideRow, 'originLabel' | 'destLabel'>): string {
  return foldText(`${ride.originLabel} ${ride.destLabel}`);
}

export async function beginRideAction(
  context: Context,
  action: RideAction,
  id: string,
  userId: string,
): Promise<RideRow> {
  const ride = await lockRide(context, id, userId);
  assertValid(validateRideAction(action, ride, userId, context.now));
  return ride;
}

export async function createRide(
  context: UserContext,
  { id = randomUUID(), ...fields }: NewRide,
): Promise<Ride> {
  if (await isRepeatedCreate(context, 'rides', 'driverId', id)) return getRide(context, id);
  assertValid(validateDeparture(fields.departAt, context.now), { field: 'departAt' });
  await context.db
    .insertInto('rides')
    .values({
      ...fields,
      id,
      driverId: context.actor.id,
      departAt: new Date(fields.departAt),
      searchText: buildSearchText(fields),
    })
    .execute();
  publishChange(context, 'company', ['rides']);
  return getRide(context, id);
}

export async function updateRide(context: UserContext, id: string, changes: RideChanges): Promise<Ride> {
  const savedRide = await beginRideAction(context, 'edit', id, context.actor.id);
  const departAt = new Date(changes.departAt ?? savedRide.departAt).toISOString();
  const ride = { ...savedRide, ...changes, departAt };
  assertValid(validateDeparture(departAt, context.now), { field: 'departAt' });
  assertValid(validateSeats(ride.seats, ride.acceptedCount), { field: 'seats' });

  if (!isDeepStrictEqual(ride, savedRide)) {
    await context.db
      .updateTable('rides')
      .set({ ...changes, departAt, searchText: buildSearchText(ride) })
      .where('id', '=', id)
      .execute();
    await notifyPassengers(context, ride, 'ride_changed');
    publishChange(context, 'company', ['rides']);
  }
  return getRide(context, id);
}

export async function cancelRide(context: Context, id: string, userId: string): Promise<void> {
  const ride = await beginRideAction(context, 'cancel', id, userId);
  await context.db.updateTable('rides').set({ cancelled: true }).where('id', '=', id).execute();
  await dismissNotifications(context, id, ['ride_seat_requested', 'ride_changed']);
  await notifyPassengers(context, ride, 'ride_cancelled');
  publishChange(context, 'company', ['rides']);
}
