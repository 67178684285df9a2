export type ImportTables = Record<never, 'imports'>;
