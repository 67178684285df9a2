export type RideTables = Record<never, 'rides'>;
