import type { BenefitKind, GrantAudience } from '@parvis/core/rules/benefits';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type BenefitTables = {
  benefitGrants: {
    id: string;
    sequence: Generated<number>;
    kind: BenefitKind;
    title: string;
    audience: GrantAudience;
    userId: string | null;
    department: string | null;
    recipientCount: number;
    createdBy: string;
    createdAt: Instant;
    withdrawnAt: Instant | null;
  };
  benefits: {
    id: Generated<string>;
    sequence: Generated<number>;
    userId: string;
    grantId: string | null;
    kind: BenefitKind;
    title: string;
    valueCents: number | null;
    balanceCents: number | null;
    validUntil: string | null;
    details: Generated<string>;
    updatedAt: Instant;
  };
};
