import type { Town } from '@parvis/core/api/rides';
import type { RideEnds, RideRequestStatus } from '@parvis/core/rules/rides';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type RideTables = {
  rides: RideEnds & {
    id: Generated<string>;
    driverId: string;
    originLabel: string;
    destLabel: string;
    searchText: string;
    departAt: Instant;
    seats: number;
    acceptedCount: Generated<number>;
    note: Generated<string>;
    cancelled: Generated<boolean>;
  };
  rideRequests: { rideId: string; userId: string; status: RideRequestStatus; createdAt: Instant };
  towns: Town & { minZoom: number };
};
