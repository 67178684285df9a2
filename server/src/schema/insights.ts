export type InsightTables = Record<never, 'insights'>;
