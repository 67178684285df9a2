import type { Endpoints } from './endpoint';

export const eventEndpoints = {} as const satisfies Endpoints;
