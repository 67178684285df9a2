import Big from 'big.js';
import type { Violation } from '../messages/errors';
import { getDecimalCount } from './money';

/** Two labels and their separator fit in a line's merchant. */
export const maxTripLabelLength = 58;

/** `distanceKm` is a decimal string. */
export type Trip = { origin: string; destination: string; distanceKm: string };

export function validateDistance(distanceKm: string): Violation | null {
  return /^\d{1,4}(\.\d)?$/.test(distanceKm) && /[1-9]/.test(distanceKm)
    ? null
    : { code: 'mileage_distance_invalid' };
}

/** `rate` is in units of `currency` per kilometre. Rounds once, half up. */
function calculateMileageCents(distanceKm: string, rate: string, currency: string): number {
  return new Big(distanceKm)
    .times(rate)
    .times(10 ** getDecimalCount(currency))
    .round()
    .toNumber();
}

export type MileageFields = {
  merchant: string;
  amountCents: number;
  currency: string;
  category: 'travel';
  paidWith: 'own';
  vatCents: null;
  chargedCents: null;
};

/** Returns the fields of a line that follow from its trip. */
export function getMileageFields(trip: Trip, rate: string, currency: string): MileageFields {
  return {
    merchant: `${trip.origin} – ${trip.destination}`,
    amountCents: calculateMileageCents(trip.distanceKm, rate, currency),
    currency,
    category: 'travel',
    paidWith: 'own',
    vatCents: null,
    chargedCents: null,
  };
}
