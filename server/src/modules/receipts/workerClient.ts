import { createChildWorker } from '../../platform/childWorker';
import type * as receiptTasks from './receipt.worker';

export const readingTimeoutMs = 60_000;

export const runReceiptTask = createChildWorker<typeof receiptTasks>(
  import.meta.url,
  'receipt',
  readingTimeoutMs,
);
