import type { Endpoints } from './endpoint';

export const rideEndpoints = {} as const satisfies Endpoints;
