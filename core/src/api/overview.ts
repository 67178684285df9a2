import { z } from 'zod';
import { cardSummarySchema } from './cards';
import type { Endpoints } from './endpoint';
import { eventSummarySchema } from './events';
import { postPageSchema } from './news';
import { surveySummarySchema } from './surveys';

const homeSchema = z.object({
  counts: z
    .object({
      drafts: z.int(),
      inProgress: z.int(),
      toReview: z.int(),
      toPay: z.int(),
      loansToReview: z.int(),
    })
    .describe('Each count stops at 100'),
  card: cardSummarySchema.nullable(),
  feed: postPageSchema.describe('The first page of `GET /posts`, which continues from its cursor'),
  upcomingEvents: z.array(eventSummarySchema),
  openSurveys: z.array(surveySummarySchema).describe('Those that the caller has not answered'),
});
export type Home = z.output<typeof homeSchema>;

export const overviewEndpoints = {
  'GET /home': { summary: 'Get everything that Home shows', access: 'member', response: homeSchema },
} as const satisfies Endpoints;
