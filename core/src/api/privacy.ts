import type { Endpoints } from './endpoint';

export const privacyEndpoints = {} as const satisfies Endpoints;
