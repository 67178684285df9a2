import type { Endpoints } from './endpoint';

export const payoutEndpoints = {} as const satisfies Endpoints;
