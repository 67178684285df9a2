import type { Endpoints } from './endpoint';

export const companyEndpoints = {} as const satisfies Endpoints;
