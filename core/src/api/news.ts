import type { Endpoints } from './endpoint';

export const newsEndpoints = {} as const satisfies Endpoints;
