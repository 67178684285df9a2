import type {
  MapSettings,
  MapTile,
  NewRide,
  Ride,
  RideChanges,
  RideRequest,
  RideSummary,
  Town,
} from '@parvis/core/api/rides';
import type { Topic } from '@parvis/core/api/socket';
import { type Point, roundPoint } from '@parvis/core/rules/geo';
import type { RideDecision } from '@parvis/core/rules/rides';
import { type ItemQuery, type ListQuery, useApiList, useApiQuery, useApiWriter } from './apiHooks';

const topics: Topic[] = ['rides'];
// 0.1° is about 10 km. The exact position never leaves the device.
const positionStepsPerDegree = 10;

type RideFilter = { isOwn: boolean; address: string; near: Point | null };

export function useRides({ isOwn, address, near }: RideFilter): ListQuery<RideSummary> {
  const query = { q: address, ...(near && roundPoint(near, positionStepsPerDegree)) };
  return useApiList(
    isOwn ? 'GET /rides/mine' : 'GET /rides',
    { query },
    { topics, keepPrevious: address !== '' },
  );
}

export function useRide(id: string | null): ItemQuery<Ride> {
  return useApiQuery('GET /rides/:id', id ? { params: { id } } : null, { topics });
}

export function useMapSettings(): MapSettings | undefined {
  return useApiQuery('GET /map', {}, { topics: [] }).data;
}

export function useTowns(tile: MapTile | null): Town[] | undefined {
  return useApiQuery('GET /map/towns', tile && { query: tile }, { topics: [], keepPrevious: true }).data
    ?.towns;
}

type RideCommands = {
  createRide: (ride: NewRide) => Promise<Ride>;
  updateRide: (id: string, changes: RideChanges) => Promise<unknown>;
  cancelRide: (id: string) => Promise<unknown>;
  requestSeat: (rideId: string) => Promise<unknown>;
  withdrawRequest: (rideId: string) => Promise<unknown>;
  decideRequest: (request: RideRequest, decision: RideDecision) => Promise<unknown>;
};

export function useRideCommands(): RideCommands {
  const write = useApiWriter(topics);
  return {
    createRide: (body) => write('POST /rides', { body }),
    updateRide: (id, body) => write('PATCH /rides/:id', { params: { id }, body }),
    cancelRide: (id) => write('POST /rides/:id/cancel', { params: { id } }),
    requestSeat: (id) => write('POST /rides/:id/requests', { params: { id } }),
    withdrawRequest: (id) => write('DELETE /rides/:id/requests/mine', { params: { id } }),
    decideRequest: ({ rideId, userId }, decision) =>
      write(`POST /rides/:id/requests/:userId/${decision}`, { params: { id: rideId, userId } }),
  };
}
