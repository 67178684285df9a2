import type { ErrorBody } from '@parvis/core/api/schemas';
import { formatViolation, type Violation } from '@parvis/core/messages/errors';
import { AxiosError, isAxiosError } from 'axios';
import { getLanguage, i18n } from '../i18n';

/** `rejected` means that repeating the same request cannot succeed. */
type FailureKind = 'network' | 'timeout' | 'cancelled' | 'unauthenticated' | 'rejected' | 'server';

/** A failed call. Its message is in the user's language and can be shown as it is. */
export class RequestError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly body?: ErrorBody,
  ) {
    super(message);
  }
}

/** Builds the error that the server would return for `violation`. */
export function createViolationError(violation: Violation, field?: string): RequestError {
  const message = formatViolation(violation, getLanguage());
  return new RequestError('rejected', message, { code: violation.code, message, field });
}

export function createNetworkError(): RequestError {
  return new RequestError('network', i18n.t('The server cannot be reached. Check your connection.'));
}

// A proxy answers with these while the server is down.
const unavailableStatuses = [502, 503, 504];

export function toRequestError(error: unknown): RequestError {
  if (error instanceof RequestError) return error;
  const genericMessage = i18n.t('Something went wrong. Please try again.');
  if (!isAxiosError<Partial<ErrorBody> | null>(error)) return new RequestError('server', genericMessage);

  const { code, response } = error;
  if (code === AxiosError.ERR_CANCELED) return new RequestError('cancelled', genericMessage);
  if (code === AxiosError.ETIMEDOUT)
    return new RequestError('timeout', i18n.t('The server took too long to answer.'));
  if (!response || unavailableStatuses.includes(response.status)) return createNetworkError();

  const body = response.data?.code ? (response.data as ErrorBody) : undefined;
  const message = body?.message ?? genericMessage;
  if (body?.code === 'unauthenticated') return new RequestError('unauthenticated', message, body);
  return new RequestError(response.status < 500 ? 'rejected' : 'server', message, body);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof RequestError && (error.kind === 'network' || error.kind === 'timeout');
}

export function isRejection(error: unknown): boolean {
  return error instanceof RequestError && error.kind === 'rejected';
}
