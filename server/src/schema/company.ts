export type CompanyTables = Record<never, 'company'>;
