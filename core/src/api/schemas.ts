import { z } from 'zod';
import type { Violation } from '../messages/errors';
import { validatePlainDate } from '../rules/dates';
import { limits } from '../rules/limits';
import { isCurrency } from '../rules/money';
import { normalizeEmail, validateEmail, validateLength, validateRequiredText } from '../rules/text';

/** Adapts a rule to `superRefine`, so a schema and a form report the same violation. */
export function applyRule<Value>(
  validate: (value: Value) => Violation | null,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const violation = validate(value);
    if (violation) context.addIssue({ code: 'custom', message: violation.code, params: { violation } });
  };
}

// Control characters other than white space, of which PostgreSQL rejects NUL, and lone surrogates.
const unstorablePattern = /(?!\s)[\p{Cc}\p{Cs}]/u;

function validateStorableText(text: string): Violation | null {
  return unstorablePattern.test(text) ? { code: 'text_invalid' } : null;
}

const storableTextSchema = z.string().trim().superRefine(applyRule(validateStorableText));

export function createTextSchema(maxLength: number): z.ZodString {
  return storableTextSchema
    .superRefine(applyRule((text) => validateLength(text, maxLength)))
    .meta({ maxLength });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return storableTextSchema
    .superRefine(applyRule((text) => validateRequiredText(text, maxLength)))
    .meta({ minLength: 1, maxLength });
}

// Lower-cased so that an id from a request compares equal to one from PostgreSQL.
export const idSchema = z.guid().toLowerCase();
export const nameSchema = createRequiredTextSchema(limits.nameLength);
export const noteSchema = createTextSchema(limits.noteLength);
export const searchSchema = createTextSchema(limits.nameLength).optional();
export const centsSchema = z.int().min(0).max(limits.amountCents);
export const emailSchema = storableTextSchema.overwrite(normalizeEmail).superRefine(applyRule(validateEmail));

export const currencySchema = z
  .string()
  .toUpperCase()
  .superRefine(applyRule((code) => (isCurrency(code) ? null : { code: 'currency_invalid' })));

export const plainDateSchema = z.iso.date().superRefine(applyRule(validatePlainDate));
// Normalized to UTC, so instants compare as text and PostgreSQL accepts every offset.
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => new Date(text).toISOString())
  .superRefine(applyRule(validatePlainDate));

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(limits.pageSize).default(20),
  cursor: z.base64url().max(4000).optional(),
});
export type PageQuery = z.output<typeof pageQuerySchema>;
export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe('The path of the input field at fault'),
  ids: z.array(z.string()).optional().describe('The ids of the records at fault'),
});
export type ErrorBody = z.output<typeof errorSchema>;
