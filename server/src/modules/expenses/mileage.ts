import { getMileageFields, type MileageFields, type Trip } from '@parvis/core/rules/mileage';
import type { Context } from '../../platform/context';
import { ApiError } from '../../platform/errors';
import type { TripColumns } from '../../schema/expenses';

export function toTrip({
  tripOrigin,
  tripDestination,
  tripDistanceKm,
  mileageRate,
}: TripColumns): (Trip & { rate: string }) | null {
  if (!tripOrigin || !tripDestination || !tripDistanceKm || !mileageRate) return null;
  return { origin: tripOrigin, destination: tripDestination, distanceKm: tripDistanceKm, rate: mileageRate };
}

/** Returns the columns that a mileage line takes from its trip, whatever the client sent. */
export function toMileageColumns(
  { company }: Context,
  trip: Trip,
  mileageRate: string | null,
): MileageFields & TripColumns {
  if (mileageRate === null) throw new ApiError('mileage_rate_not_set');
  return {
    ...getMileageFields(trip, mileageRate, company.currency),
    tripOrigin: trip.origin,
    tripDestination: trip.destination,
    tripDistanceKm: trip.distanceKm,
    mileageRate,
  };
}
