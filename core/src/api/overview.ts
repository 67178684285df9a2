import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { postPageSchema } from './news';

const homeSchema = z.object({
  counts: z
    .object({ drafts: z.int(), inProgress: z.int(), toReview: z.int(), toPay: z.int() })
    .describe('Each count stops at 100'),
  feed: postPageSchema.describe('The first page of `GET /posts`, which continues from its cursor'),
});
export type Home = z.output<typeof homeSchema>;

export const overviewEndpoints = {
  'GET /home': { summary: 'Get everything that Home shows', access: 'member', response: homeSchema },
} as const satisfies Endpoints;
