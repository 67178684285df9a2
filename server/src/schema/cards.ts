export type CardTables = Record<never, 'cards'>;
