import type { Endpoints } from './endpoint';

export const benefitEndpoints = {} as const satisfies Endpoints;
