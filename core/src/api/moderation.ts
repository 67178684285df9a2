import { z } from 'zod';
import { groupKinds, messageKinds } from '../rules/chat';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './schemas';

const moderationItemSchema = z.object({
  id: idSchema.describe('The id of the deal or of the message'),
  type: z.enum(['deal', 'message']),
  author: personSchema,
  title: z.string().describe('The deal’s title or the group’s name'),
  body: z.string(),
  kind: z.enum(messageKinds),
  mediaUrl: z.string().nullable(),
  durationSec: z.int().nullable(),
  group: z.object({ id: idSchema, kind: z.enum(groupKinds), closed: z.boolean() }).nullable(),
  reportCount: z.int(),
  reasons: z.array(z.string()),
  reportedAt: instantSchema,
});
export type ModerationItem = z.output<typeof moderationItemSchema>;

export const moderationEndpoints = {
  'GET /moderation': {
    summary: 'List the reported deals and messages, oldest report first',
    access: 'hr',
    query: pageQuerySchema,
    response: createPageSchema(moderationItemSchema),
  },
  'POST /moderation/messages/:id/dismiss': { summary: 'Keep a reported message', access: 'hr' },
  'POST /moderation/messages/:id/remove': { summary: 'Remove a reported message', access: 'hr' },
} as const satisfies Endpoints;
