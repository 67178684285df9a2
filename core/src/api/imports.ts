import { z } from 'zod';
import { benefitKinds } from '../rules/benefits';
import {
  dateOrders,
  decimalSeparators,
  importFields,
  importKinds,
  importLimits,
  importOutcomes,
  importQuestions,
  spreadsheetFormats,
} from '../rules/imports';
import type { Endpoints } from './endpoint';
import { idSchema } from './schemas';

const fieldSchema = z.enum(importFields);
const paramsSchema = z.object({ kind: z.enum(importKinds) });

function splitList(text: string): string[] {
  return text.split(',').filter(Boolean);
}

function parseMapping(text: string): Record<string, number | null> {
  const pairs = splitList(text).map((pair) => pair.split(':'));
  return Object.fromEntries(pairs.map(([field = '', index]) => [field, index ? Number(index) : null]));
}

const importOptionsSchema = z.object({
  preview: z.stringbool().default(false).describe('Reports what would happen and changes nothing'),
  importId: idSchema.optional().describe('Identifies this import in the socket event `import:progress`'),
  mapping: z
    .string()
    .transform(parseMapping)
    .pipe(z.partialRecord(fieldSchema, z.int().min(0).max(importLimits.columns).nullable()))
    .optional()
    .describe('Overrides the proposed zero-based column indexes, as in `email:2,role:`'),
  excludedRows: z
    .string()
    .transform((text) => splitList(text).map(Number))
    .pipe(z.array(z.int().min(1)).max(importLimits.excludedRows))
    .optional()
    .describe('The numbers of the rows to leave out, as in `4,17`'),
  sheet: z.string().max(200).optional(),
  dateOrder: z.enum(dateOrders).optional(),
  decimalSeparator: z.enum(decimalSeparators).optional(),
  spendingSign: z.enum(['negative', 'positive']).optional(),
  cardId: idSchema.optional().describe('The card of the rows that name none'),
  benefitKind: z.enum(benefitKinds).optional().describe('The kind of the rows that name none'),
});
export type ImportOptions = z.output<typeof importOptionsSchema>;
export type ImportQuery = z.input<typeof importOptionsSchema>;

const changedValueSchema = z.union([z.string(), z.int()]).nullable();

const importRowSchema = z.object({
  row: z.int().describe('The number that a spreadsheet shows beside the row'),
  outcome: z.enum(importOutcomes),
  label: z.string(),
  detail: z.string().optional(),
  date: z.iso.date().optional(),
  amount: z.object({ cents: z.int(), currency: z.string() }).optional(),
  changes: z
    .array(z.object({ field: fieldSchema, from: changedValueSchema, to: changedValueSchema }))
    .optional(),
});
export type ImportRow = z.output<typeof importRowSchema>;

const importResultSchema = z.object({
  sheets: z.array(z.string()),
  sheet: z.string(),
  columns: z.array(z.object({ name: z.string(), sample: z.string(), used: z.boolean() })),
  mapping: z.partialRecord(fieldSchema, z.int()),
  questions: z.array(z.object({ option: z.enum(importQuestions), message: z.string() })),
  errors: z
    .array(
      z.object({
        row: z.int().nullable(),
        column: z.string().nullable(),
        value: z.string(),
        code: z.string(),
        message: z.string(),
      }),
    )
    .describe('The errors of the file, whose `row` is null, and of the listed rows'),
  rowCount: z.int().describe('The rows that hold data; for a statement, its booked rows'),
  counts: z.record(z.enum(importOutcomes), z.int()),
  rows: z.array(importRowSchema).describe('The first 500 rows of each outcome'),
  totalCents: z
    .number()
    .optional()
    .describe('The signed total of a statement’s booked rows; spending is negative'),
  currency: z.string().optional(),
});
export type ImportResult = z.output<typeof importResultSchema>;

export const importEndpoints = {
  'POST /imports/:kind': {
    summary:
      'Preview a CSV or XLSX file, or apply all of it; any error or open question then applies nothing',
    access: 'hr',
    params: paramsSchema,
    query: importOptionsSchema,
    body: 'file',
    maxFileMegabytes: importLimits.megabytes,
    response: importResultSchema,
  },
  'GET /imports/:kind/template': {
    summary: 'Download a file to fill in',
    access: 'hr',
    params: paramsSchema,
    query: z.object({ format: z.enum(spreadsheetFormats).default('csv') }),
    response: 'file',
  },
} as const satisfies Endpoints;
