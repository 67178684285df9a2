export type ReceiptTables = Record<never, 'receipts'>;
