import type { Language } from '../rules/language';
import { approvalErrors } from './approvals';
import { authErrors } from './auth';
import { commonErrors } from './common';
import { expenseErrors } from './expenses';
import { fileErrors } from './files';
import { type ErrorCatalog, formatMessage, type MessageParams } from './format';
import { peopleErrors } from './people';

const errorCatalog = {
  ...commonErrors,
  ...approvalErrors,
  ...authErrors,
  ...expenseErrors,
  ...fileErrors,
  ...peopleErrors,
};

export type ErrorCode = keyof typeof errorCatalog;

/** A broken rule. The server turns it into an error response; a form shows it beside the field. */
export type Violation = { code: ErrorCode; params?: MessageParams };

export function formatViolation({ code, params }: Violation, language: Language): string {
  return formatMessage(errorCatalog[code], language, params);
}

export function getErrorStatus(code: ErrorCode): number {
  const entry: ErrorCatalog[string] = errorCatalog[code];
  return entry.status ?? 422;
}
