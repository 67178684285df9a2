export type AdvanceTables = Record<never, 'advances'>;
