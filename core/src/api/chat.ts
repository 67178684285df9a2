import type { Endpoints } from './endpoint';

export const chatEndpoints = {} as const satisfies Endpoints;

export type ChatServerEvents = Record<never, never>;
export type ChatClientEvents = Record<never, never>;
