export type EventTables = Record<never, 'events'>;
