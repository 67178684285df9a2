import type { Endpoints } from './endpoint';

export const advanceEndpoints = {} as const satisfies Endpoints;
