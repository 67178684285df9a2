import type { Endpoints } from './endpoint';

export const auditEndpoints = {} as const satisfies Endpoints;
