import type { ContributionMethod, ContributionStatus } from '@parvis/core/rules/pools';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Instant } from './columns';

export type PoolTables = {
  pools: {
    id: Generated<string>;
    ownerId: string;
    title: string;
    description: Generated<string>;
    goalCents: number;
    collectedCents: Generated<number>;
    contributorCount: Generated<number>;
    deadline: string;
    closedOn: string | null;
    endDate: GeneratedAlways<string>;
    recipientId: string | null;
    hidden: boolean;
    paymentInstructions: string;
  };
  contributions: {
    id: Generated<string>;
    sequence: Generated<number>;
    poolId: string;
    userId: string;
    amountCents: number;
    message: Generated<string>;
    method: ContributionMethod;
    status: Generated<ContributionStatus>;
    paymentRef: string | null;
    retryAt: Instant | null;
    createdAt: Instant;
  };
};
