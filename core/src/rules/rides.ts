import type { Violation } from '../messages/errors';
import { millisecondsPerHour } from './dates';
import type { Point } from './geo';

export const rideStatuses = ['open', 'full', 'done', 'cancelled'] as const;
export type RideStatus = (typeof rideStatuses)[number];

export const rideRequestStatuses = ['pending', 'accepted', 'declined', 'cancelled'] as const;
export type RideRequestStatus = (typeof rideRequestStatuses)[number];

export const rideActions = ['request', 'withdraw', 'edit', 'cancel'] as const;
export type RideAction = (typeof rideActions)[number];

export const rideDecisions = ['accept', 'decline'] as const;
export type RideDecision = (typeof rideDecisions)[number];

export const maxRideSeats = 8;
export const nearbyRadiusKilometres = 40;
/** 0.01° is about 1 km: the precision of a ride's ends for users without a seat. */
export const publicStepsPerDegree = 100;

const doneDelayMs = 12 * millisecondsPerHour;

export type RideEnds = { originLat: number; originLng: number; destLat: number; destLng: number };

export function getOrigin(ride: RideEnds): Point {
  return { lat: ride.originLat, lng: ride.originLng };
}

export function getDestination(ride: RideEnds): Point {
  return { lat: ride.destLat, lng: ride.destLng };
}

export function toRideEnds(origin: Point, destination: Point): RideEnds {
  return { originLat: origin.lat, originLng: origin.lng, destLat: destination.lat, destLng: destination.lng };
}

type RideState = {
  driverId: string;
  departAt: string;
  seats: number;
  acceptedCount: number;
  cancelled: boolean;
};

/** `requestStatus` is that of the user who is acting. */
type ViewedRide = RideState & { requestStatus: RideRequestStatus | null };

export function hasDeparted(departAt: string, now: Date): boolean {
  return Date.parse(departAt) <= now.getTime();
}

export function getRideStatus(ride: RideState, now: Date): RideStatus {
  if (ride.cancelled) return 'cancelled';
  if (now.getTime() >= Date.parse(ride.departAt) + doneDelayMs) return 'done';
  return ride.acceptedCount >= ride.seats ? 'full' : 'open';
}

export function isActiveRequest(status: RideRequestStatus | null): boolean {
  return status === 'pending' || status === 'accepted';
}

export function validateDeparture(departAt: string, now: Date): Violation | null {
  return hasDeparted(departAt, now) ? { code: 'ride_departure_in_past' } : null;
}

export function validateSeats(seats: number, acceptedCount: number): Violation | null {
  return seats < acceptedCount ? { code: 'ride_seats_below_accepted', params: { acceptedCount } } : null;
}

function validateUpcoming(ride: RideState, now: Date): Violation | null {
  if (ride.cancelled) return { code: 'ride_cancelled' };
  return hasDeparted(ride.departAt, now) ? { code: 'ride_departed' } : null;
}

function validateFreeSeat(ride: RideState): Violation | null {
  return ride.acceptedCount < ride.seats ? null : { code: 'ride_full' };
}

export function validateRideAction(
  action: RideAction,
  ride: ViewedRide,
  userId: string,
  now: Date,
): Violation | null {
  const isDriver = ride.driverId === userId;
  switch (action) {
    case 'edit':
    case 'cancel':
      return isDriver ? validateUpcoming(ride, now) : { code: 'forbidden' };
    case 'withdraw':
      return isActiveRequest(ride.requestStatus) ? validateUpcoming(ride, now) : { code: 'not_found' };
    case 'request':
      if (isDriver) return { code: 'ride_own' };
      if (ride.requestStatus === 'declined') return { code: 'ride_request_declined' };
      if (isActiveRequest(ride.requestStatus)) return { code: 'ride_already_requested' };
      return validateUpcoming(ride, now) ?? validateFreeSeat(ride);
  }
}

/** Declining an accepted request removes that passenger. */
export function validateRideDecision(
  decision: RideDecision,
  request: { ride: RideState; status: RideRequestStatus },
  userId: string,
  now: Date,
): Violation | null {
  const { ride, status } = request;
  if (ride.driverId !== userId) return { code: 'forbidden' };
  const isDecidable = decision === 'accept' ? status === 'pending' : isActiveRequest(status);
  if (!isDecidable) return { code: 'ride_request_not_pending' };
  return validateUpcoming(ride, now) ?? (decision === 'accept' ? validateFreeSeat(ride) : null);
}
