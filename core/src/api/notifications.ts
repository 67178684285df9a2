import { z } from 'zod';
import { targetTypes } from '../rules/notifications';
import type { Endpoints } from './endpoint';
import { createPageSchema, idSchema, instantSchema, pageQuerySchema } from './schemas';

const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: z.string(),
  targetType: z.enum(targetTypes),
  targetId: idSchema,
  text: z.string(),
  read: z.boolean(),
  createdAt: instantSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationEndpoints = {
  'GET /notifications': {
    summary: 'List the caller’s notifications, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  'GET /notifications/unread': {
    summary: 'Count the caller’s unread notifications, up to 100',
    access: 'member',
    response: z.object({ count: z.int() }),
  },
  'POST /notifications/read': { summary: 'Mark all of the caller’s notifications read', access: 'member' },
  'POST /notifications/:id/read': { summary: 'Mark a notification read', access: 'member' },
} as const satisfies Endpoints;
