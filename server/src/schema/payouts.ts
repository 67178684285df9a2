import type { PayoutItem } from '@parvis/core/api/payouts';
import type { JournalAccount } from '@parvis/core/rules/journal';
import type { PayeeFlag, PayoutRunStatus, PayoutTotals } from '@parvis/core/rules/payouts';
import type { Generated } from 'kysely';
import type { Instant, JsonArray } from './columns';

export type PayoutTables = {
  bankDetails: {
    companyId: Generated<string>;
    userId: string;
    iban: string;
    holderName: string;
    version: Generated<number>;
    paidVersion: Generated<number>;
    changedAt: Instant;
    mailDueAt: Instant | null;
  };
  journalAccounts: { companyId: Generated<string>; account: JournalAccount; number: string };
  payoutRuns: PayoutTotals & {
    id: string;
    number: number;
    status: Generated<PayoutRunStatus>;
    executionDate: string;
    payMonth: string | null;
    itemCount: number;
    payeeCount: number;
    createdBy: string;
    createdAt: Instant;
    bankFileDownloadedAt: Instant | null;
    payrollSheetDownloadedAt: Instant | null;
    closedBy: string | null;
    closedAt: Instant | null;
  };
  payoutPayees: PayoutTotals & {
    runId: string;
    sequence: number;
    userId: string;
    maskedIban: string | null;
    holderName: string | null;
    bankDetailsVersion: number | null;
    flags: PayeeFlag[];
    items: JsonArray<PayoutItem>;
  };
  payoutCardPostings: { sourceId: string; runId: string; amountCents: number };
  payoutSnapshots: { runId: string; content: string };
  payoutFiles: {
    runId: string;
    kind: string;
    format: string;
    fileName: string;
    contentType: string;
    bytes: Buffer;
  };
};
