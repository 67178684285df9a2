import type { Endpoints } from './endpoint';

export const surveyEndpoints = {} as const satisfies Endpoints;
