import type { Endpoints } from './endpoint';

export const receiptEndpoints = {} as const satisfies Endpoints;
