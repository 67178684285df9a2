import type { Endpoints } from './endpoint';

export const dealEndpoints = {} as const satisfies Endpoints;
