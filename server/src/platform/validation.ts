import type { Violation } from '@parvis/core/messages/errors';
import type { Language } from '@parvis/core/rules/language';
import { z } from 'zod';
import { ApiError } from './errors';

const errorMapByLanguage = { en: z.locales.en().localeError, fr: z.locales.fr().localeError };

/** Parses untrusted `input`, or throws a 422 that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  language: Language,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: errorMapByLanguage[language] });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  const violation = issue?.code === 'custom' ? (issue.params?.violation as Violation | undefined) : undefined;
  if (violation) throw new ApiError(violation.code, violation.params, { field });
  throw new ApiError('invalid_input', { field, cause: issue?.message ?? '' }, { field });
}
