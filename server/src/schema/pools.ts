export type PoolTables = Record<never, 'pools'>;
