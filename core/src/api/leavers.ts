import type { Endpoints } from './endpoint';

export const leaverEndpoints = {
  'POST /users/:id/deactivate': { summary: 'Deactivate a person and end their sessions', access: 'hr' },
} as const satisfies Endpoints;
