import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { createPageSchema, idSchema, pageQuerySchema } from './schemas';

const newReceiptSchema = z.object({ id: idSchema.optional(), receiptId: idSchema });
export type NewUnfiledReceipt = z.output<typeof newReceiptSchema>;

const receiptSchema = z.object({
  id: idSchema.describe('Creating a line with this id replaces the unfiled receipt'),
  status: z.enum(['reading', 'incomplete']),
  receiptId: idSchema,
  receiptUrl: z.string(),
  receiptPageCount: z.int(),
  merchant: z.string().nullable(),
});
export type UnfiledReceipt = z.output<typeof receiptSchema>;

export const unfiledReceiptEndpoints = {
  'POST /unfiled-receipts': {
    summary:
      'Add a receipt, which becomes a draft line with the same id if its merchant, total and date are read',
    access: 'member',
    body: newReceiptSchema,
    response: receiptSchema.pick({ id: true }),
  },
  'GET /unfiled-receipts': {
    summary: 'List the caller’s receipts that have no line yet, oldest first',
    access: 'member',
    query: pageQuerySchema,
    response: createPageSchema(receiptSchema),
  },
  'DELETE /unfiled-receipts/:id': { summary: 'Delete a receipt that has no line yet', access: 'member' },
} as const satisfies Endpoints;
