import { z } from 'zod';
import type { Endpoints } from './endpoint';

const homeSchema = z.object({
  counts: z
    .object({ drafts: z.int(), inProgress: z.int(), toReview: z.int(), toPay: z.int() })
    .describe('Each count stops at 100'),
});
export type Home = z.output<typeof homeSchema>;

export const overviewEndpoints = {
  'GET /home': { summary: 'Get everything that Home shows', access: 'member', response: homeSchema },
} as const satisfies Endpoints;
