import type { ReceiptFields, ReceiptReading } from '@parvis/core/api/receipts';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export type ReceiptTables = {
  receiptReadings: ReceiptFields & {
    fileId: string;
    userId: string;
    status: Generated<ReceiptReading['status']>;
    attemptCount: Generated<number>;
    leaseExpiresAt: Instant | null;
    createdAt: Instant;
  };
};
