import type { Endpoints } from './endpoint';

export const poolEndpoints = {} as const satisfies Endpoints;
