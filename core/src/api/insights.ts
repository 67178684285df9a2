import type { Endpoints } from './endpoint';

export const insightEndpoints = {} as const satisfies Endpoints;
