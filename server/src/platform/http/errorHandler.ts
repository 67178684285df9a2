import { getErrorStatus } from '@parvis/core/messages/errors';
import { limits } from '@parvis/core/rules/limits';
import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/transientErrors';
import { ApiError, RateLimitError } from '../errors';
import { getRequestLanguage } from './language';

/** Logs an unexpected `error` and hides its details from the caller. */
export function toApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  const { code, statusCode = 500 } = error as Partial<FastifyError>;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE')
    return new ApiError('body_too_large', { kilobytes: limits.jsonBodyKilobytes });
  if (statusCode < 500) return new ApiError('malformed_request');
  logger.error({ err: error }, 'request failed');
  return new ApiError(isTransientDatabaseError(error as Error) ? 'unavailable' : 'internal_error');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error, request.log);
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSeconds);
  reply.status(getErrorStatus(apiError.code)).send(apiError.toBody(getRequestLanguage(request)));
}
