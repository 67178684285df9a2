import type { Endpoints } from './endpoint';

export const importEndpoints = {} as const satisfies Endpoints;
