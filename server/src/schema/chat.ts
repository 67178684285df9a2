export type ChatTables = Record<never, 'chat'>;
