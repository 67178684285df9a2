import { z } from 'zod';
import type { Endpoints } from './endpoint';

export const privacyEndpoints = {
  'GET /me/export': {
    summary: 'Download the caller’s data as a ZIP archive. Parts after the first hold only files',
    access: 'member',
    query: z.object({ part: z.coerce.number<number>().int().min(1).max(10_000).default(1) }),
    response: 'file',
  },
  'GET /me/export/parts': {
    summary: 'Count the archives that the caller’s data needs',
    access: 'member',
    response: z.object({ partCount: z.int() }),
  },
  'POST /users/:id/erase': {
    summary: 'Erase a leaver’s profile and social content. Accounting records stay',
    access: 'hr',
  },
} as const satisfies Endpoints;
