import type { RideRequest } from '@parvis/core/api/rides';
import {
  isActiveRequest,
  type RideDecision,
  type RideRequestStatus,
  validateRideAction,
  validateRideDecision,
} from '@parvis/core/rules/rides';
import type { Context, UserContext } from '../../platform/context';
import { assertValid } from '../../platform/errors';
import { publishChange } from '../../platform/realtime/rooms';
import { dismissNotifications, notifyUsers } from '../notifications/delivery';
import { getRequestRow, lockRide, type RequestRow, type RideRow, toRideRequest } from './rideQueries';
import { beginRideAction, buildRideNotification } from './rides';

/** `ride` must be locked. */
async function setRequestStatus(
  context: Context,
  ride: RideRow,
  request: RequestRow,
  status: RideRequestStatus,
): Promise<void> {
  const { db } = context;
  await db
    .updateTable('rideRequests')
    .set({ status })
    .where('rideId', '=', ride.id)
    .where('userId', '=', request.userId)
    .execute();

  const changesSeatCount = status === 'accepted' || request.status === 'accepted';
  if (changesSeatCount) {
    const acceptedCount = ride.acceptedCount + (status === 'accepted' ? 1 : -1);
    await db.updateTable('rides').set({ acceptedCount }).where('id', '=', ride.id).execute();
  }
  publishChange(context, changesSeatCount ? 'company' : [ride.driverId, request.userId], ['rides']);

  const pendingRequest = await db
    .selectFrom('rideRequests')
    .select('userId')
    .where('rideId', '=', ride.id)
    .where('status', '=', 'pending')
    .limit(1)
    .executeTakeFirst();
  if (!pendingRequest) await dismissNotifications(context, ride.id, ['ride_seat_requested']);
}

/** Repeating the call returns the existing request. */
export async function requestSeat(context: UserContext, rideId: string): Promise<RideRequest> {
  const { actor, db, now } = context;
  const ride = await lockRide(context, rideId, actor.id);
  if (!isActiveRequest(ride.requestStatus)) {
    assertValid(validateRideAction('request', ride, actor.id, now));
    const pendingState = { status: 'pending', createdAt: now } as const;
    await db
      .insertInto('rideRequests')
      .values({ rideId, userId: actor.id, ...pendingState })
      .onConflict((conflict) => conflict.constraint('ride_requests_pkey').doUpdateSet(pendingState))
      .execute();
    await notifyUsers(
      context,
      [ride.driverId],
      buildRideNotification(context, ride, 'ride_seat_requested', actor.name),
    );
    publishChange(context, [ride.driverId, actor.id], ['rides']);
  }
  return toRideRequest(context, ride, await getRequestRow(context, rideId, actor.id));
}

export async function decideRequest(
  context: UserContext,
  rideId: string,
  userId: string,
  decision: RideDecision,
): Promise<RideRequest> {
  const { actor, now } = context;
  const ride = await beginRideAction(context, 'edit', rideId, actor.id);
  const request = await getRequestRow(context, rideId, userId);
  const status = decision === 'accept' ? 'accepted' : 'declined';
  if (request.status !== status) {
    assertValid(validateRideDecision(decision, { ride, status: request.status }, actor.id, now));
    await setRequestStatus(context, ride, request, status);
    await notifyUsers(
      context,
      [userId],
      buildRideNotification(context, ride, `ride_request_${status}`, actor.name),
    );
  }
  return toRideRequest(context, ride, { ...request, status });
}

export async function withdrawRequest(context: Context, rideId: string, userId: string): Promise<void> {
  const ride = await beginRideAction(context, 'withdraw', rideId, userId);
  const request = await getRequestRow(context, rideId, userId);
  await setRequestStatus(context, ride, request, 'cancelled');
  if (request.status === 'accepted')
    await notifyUsers(
      context,
      [ride.driverId],
      buildRideNotification(context, ride, 'ride_seat_released', request.name),
    );
}
