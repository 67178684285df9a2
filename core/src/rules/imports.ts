export const importKinds = ['people', 'benefits', 'card-transactions', 'rates'] as const;
export type ImportKind = (typeof importKinds)[number];

/** The fields that a column can be mapped to. */
export const fieldsByImportKind = {
  people: [
    'email',
    'name',
    'firstName',
    'lastName',
    'employeeNumber',
    'role',
    'department',
    'manager',
    'phone',
    'salary',
  ],
  benefits: [
    'email',
    'employeeNumber',
    'name',
    'firstName',
    'lastName',
    'benefitKind',
    'title',
    'balance',
    'currency',
    'validUntil',
  ],
  'card-transactions': [
    'date',
    'merchant',
    'details',
    'amount',
    'debit',
    'credit',
    'direction',
    'currency',
    'originalAmount',
    'originalCurrency',
    'status',
    'card',
  ],
  rates: ['date', 'currency', 'rate'],
} as const satisfies Record<ImportKind, readonly string[]>;
export type ImportField = (typeof fieldsByImportKind)[ImportKind][number];

export const importFields = [...new Set(Object.values(fieldsByImportKind).flat())];

export const importOutcomes = ['refused', 'created', 'changed', 'skipped', 'unchanged'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

/** Each is also the name of the query parameter that answers it. */
export const importQuestions = [
  'sheet',
  'dateOrder',
  'decimalSeparator',
  'spendingSign',
  'cardId',
  'benefitKind',
] as const;
export type ImportQuestion = (typeof importQuestions)[number];

export const dateOrders = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof dateOrders)[number];

export const decimalSeparators = ['point', 'comma'] as const;
export type DecimalSeparator = (typeof decimalSeparators)[number];

export const spreadsheetFormats = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof spreadsheetFormats)[number];

export const importLimits = {
  megabytes: 10,
  unpackedMegabytes: 100,
  rows: 50_000,
  columns: 200,
  excludedRows: 500,
  listedRows: 500,
} as const;
