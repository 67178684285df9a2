export type PayoutTables = Record<never, 'payouts'>;
