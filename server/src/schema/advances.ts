import type { AdvanceType } from '@parvis/core/rules/advances';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type AdvanceTables = {
  advanceRequests: { id: string; type: AdvanceType; amountCents: number; reason: string; months: number };
  instalments: {
    id: Generated<string>;
    requestId: string;
    amountCents: number;
    dueMonth: string;
    originalDueMonth: string;
    recoveredAt: Instant | null;
    payoutRunId: string | null;
  };
};
