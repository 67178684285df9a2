import { z } from 'zod';
import {
  approvalActions,
  approvalFlags,
  approvalStatuses,
  approvalStepKinds,
  pendingParties,
  queueNames,
} from '../rules/approvals';
import { personSchema } from './people';
import { idSchema, instantSchema, noteSchema, pageQuerySchema } from './schemas';

/** The fields shared by every record that goes through approval. */
export const approvalSchema = z.object({
  id: idSchema,
  userId: idSchema,
  owner: personSchema,
  status: z.enum(approvalStatuses),
  version: z.int(),
  submittedAt: instantSchema.nullable(),
  decidedBy: idSchema.nullable(),
  rejectReason: z.string().nullable(),
  pendingParty: z.enum(pendingParties).nullable(),
  managerName: z.string().nullable(),
  flags: z.array(z.enum(approvalFlags)),
  actions: z.array(z.enum(approvalActions)),
});
export type Approval = z.output<typeof approvalSchema>;

export const approvalStepSchema = z.object({
  kind: z.enum(approvalStepKinds),
  actorName: z.string(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type ApprovalStep = z.output<typeof approvalStepSchema>;

export const queueQuerySchema = pageQuerySchema.extend({ queue: z.enum(queueNames).default('to_review') });

export const approveBodySchema = z.object({ version: z.int32() });
export const rejectBodySchema = approveBodySchema.extend({ reason: noteSchema.default('') });
