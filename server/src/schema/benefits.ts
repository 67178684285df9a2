export type BenefitTables = Record<never, 'benefits'>;
