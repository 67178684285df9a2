import type {
  ApprovalFlag,
  ApprovalStatus,
  ApprovalStepKind,
  ApprovalSubjectType,
} from '@parvis/core/rules/approvals';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type ApprovalTables = {
  approvals: {
    id: Generated<string>;
    subjectType: ApprovalSubjectType;
    userId: string;
    status: Generated<ApprovalStatus>;
    version: Generated<number>;
    flags: Generated<ApprovalFlag[]>;
    reviewerId: string | null;
    decidedBy: string | null;
    rejectReason: string | null;
    submittedAt: Instant | null;
    updatedAt: Instant;
    payoutRunId: string | null;
  };
  approvalSteps: {
    approvalId: string;
    sequence: Generated<number>;
    kind: ApprovalStepKind;
    actorId: string;
    reason: string | null;
    createdAt: Instant;
  };
};
