export type DealTables = Record<never, 'deals'>;
