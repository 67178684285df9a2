import { z } from 'zod';
import { approvalStatuses } from '../rules/approvals';
import { leaverActions, leaverCardStates } from '../rules/leavers';
import type { Endpoints } from './endpoint';
import { personSchema } from './people';
import { idSchema } from './schemas';

const departureSchema = z
  .object({
    person: personSchema,
    active: z.boolean(),
    leftAt: z.iso.datetime().nullable(),
    erasedAt: z.iso.datetime().nullable(),
    currency: z.string(),
    owedToPersonCents: z
      .int()
      .describe('The reimbursable total of the reports that are submitted and unpaid'),
    owedByPersonCents: z.int().describe('The instalments that are not recovered yet'),
    reports: z.array(
      z.object({
        id: idSchema,
        title: z.string(),

        status: z.enum(approvalStatuses),
        reimbursableCents: z.int(),
      }),
    ),
    advances: z.array(
      z.object({
        id: idSchema,
        type: z.enum(['loan', 'advance']),
        status: z.enum(approvalStatuses),
        amountCents: z.int(),
        outstandingCents: z.int(),
        payoutRunId: idSchema.nullable(),
      }),
    ),
    card: z
      .object({
        id: idSchema,
        last4: z.string(),
        supportPhone: z.string().nullable(),
        state: z.enum(leaverCardStates),
        unreportedCents: z.int().describe('The purchases that no submitted report covers'),
      })
      .nullable(),
    directReportCount: z.int(),
    waitingReviewCount: z.int().describe('The requests that wait for this person as a manager'),
    rides: z.array(
      z.object({ id: idSchema, destLabel: z.string(), departAt: z.iso.datetime(), isDriver: z.boolean() }),
    ),
    pools: z.array(
      z.object({
        id: idSchema,
        title: z.string(),
        collectedCents: z.int(),
        isOpen: z.boolean(),
        unconfirmedCount: z.int(),
      }),
    ),
    events: z.array(z.object({ id: idSchema, title: z.string(), startAt: z.iso.datetime() })),
    actions: z.array(z.enum(leaverActions)),
  })
  .describe('Each list holds at most 100 items; the totals cover all of them');
export type Departure = z.output<typeof departureSchema>;

const deactivationSchema = z.object({
  newManagerId: idSchema
    .optional()
    .describe('Takes over the direct reports. Without one, their requests go to HR'),
});
export type Deactivation = z.output<typeof deactivationSchema>;

export const leaverEndpoints = {
  'GET /users/:id/departure': {
    summary: 'Get what a person leaves open, and the money owed either way',
    access: 'hr',
    response: departureSchema,
  },
  'POST /users/:id/deactivate': {
    summary: 'Deactivate a person, end their sessions and close what they leave open',
    access: 'hr',
    body: deactivationSchema,
  },
  'POST /users/:id/reactivate': { summary: 'Let a deactivated person sign in again', access: 'hr' },
} as const satisfies Endpoints;
