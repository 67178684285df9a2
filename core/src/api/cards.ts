import type { Endpoints } from './endpoint';

export const cardEndpoints = {} as const satisfies Endpoints;
