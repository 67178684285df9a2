import { z } from 'zod';
import type { Endpoints } from './endpoint';

const readAmountSchema = z
  .int()
  .nullable()
  .describe("In minor units of `currency`, or of the company's currency when `currency` is null");

const receiptReadingSchema = z.object({
  status: z.enum(['pending', 'done', 'failed']),
  amountCents: readAmountSchema,
  currency: z.string().nullable(),
  date: z.string().nullable(),
  merchant: z.string().nullable(),
  vatCents: readAmountSchema,
});
export type ReceiptReading = z.output<typeof receiptReadingSchema>;

/** A field is null when the receipt lacks it or its value is doubtful. */
export type ReceiptFields = Omit<ReceiptReading, 'status'>;

export const receiptEndpoints = {
  'POST /files/:id/reading': {
    summary: 'Start reading a receipt that the caller uploaded. A repeat returns the same reading',
    access: 'member',
    response: receiptReadingSchema,
  },
  'GET /files/:id/reading': {
    summary: 'Get what was read from a receipt. A missing or doubtful value is null',
    access: 'member',
    response: receiptReadingSchema,
  },
} as const satisfies Endpoints;
