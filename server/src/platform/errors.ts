import type { ErrorBody } from '@parvis/core/api/schemas';
import { type ErrorCode, formatViolation, type Violation } from '@parvis/core/messages/errors';
import type { MessageParams } from '@parvis/core/messages/format';
import type { Language } from '@parvis/core/rules/language';

type ErrorDetails = Pick<ErrorBody, 'field' | 'ids'>;

/** An expected failure, which the caller receives as `{ code, message }`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params?: MessageParams,
    readonly details?: ErrorDetails,
  ) {
    super(formatViolation({ code, params }, 'en'));
  }

  toBody(language: Language): ErrorBody {
    return { code: this.code, message: formatViolation(this, language), ...this.details };
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super('rate_limited', { minutes: Math.ceil(retryAfterSeconds / 60) });
  }
}

/** A configuration problem. Commands print its message without a stack trace. */
export class StartupError extends Error {}

export function assertValid(violation: Violation | null, details?: ErrorDetails): void {
  if (violation) throw new ApiError(violation.code, violation.params, details);
}

/** Pass to `executeTakeFirstOrThrow`. A missing record and a hidden one get the same answer. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found');
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError || error instanceof ApiError ? error.message : error);
  process.exit(1);
}
