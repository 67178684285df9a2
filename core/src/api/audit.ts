import { z } from 'zod';
import { auditActions, auditKinds } from '../rules/audit';
import type { Endpoints } from './endpoint';

import { createPageSchema, idSchema, pageQuerySchema, plainDateSchema } from './schemas';

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum(auditActions),
  actorId: idSchema,
  actorName: z.string(),
  userId: idSchema.nullable().describe('The person whom the entry concerns'),
  userName: z.string().nullable(),
  details: z
    .record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()]))
    .describe('A change holds `field`, `from` and `to`. Managers are given by name'),
  redacted: z.boolean().describe('Whether `details` is withheld because the person was erased'),
  createdAt: z.iso.datetime(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

const auditQuerySchema = pageQuerySchema.extend({
  kind: z.enum(auditKinds).optional(),
  userId: idSchema.optional().describe('Matches the actor and the person concerned'),
  from: plainDateSchema.optional().describe('The first day, in the company’s time zone'),
  to: plainDateSchema.optional().describe('The last day, inclusive'),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditEndpoints = {
  'GET /audit-entries': {
    summary: 'List the audit log, newest first',
    access: 'hr',
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
  },
} as const satisfies Endpoints;
