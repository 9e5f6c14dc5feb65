import { errorStatuses, type ErrorBody } from '@mall/core/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { ApiError } from '../api-error.ts';
import { isConnectionError } from '../database/connection-errors.ts';
import { overloadedError } from './load-shedding.ts';

// PostgreSQL's codes for a NUL character in text and in jsonb, which an uploaded file can still contain.
const NUL_CHARACTER_CODES = ['22021', '22P05'];

function describeError(error: FastifyError | ApiError): ErrorBody {
  if (error instanceof ApiError) {
    return {
      code: error.code,
      message: error.message,
      details: error.details,
      fieldErrors: error.fieldErrors,
    };
  }
  if (error.validation) {
    const fieldErrors = error.validation.slice(0, 50).map(({ instancePath, message = 'Invalid value' }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      message,
    }));
    return {
      code: 'invalidInput',
      message: `Invalid request ${error.validationContext ?? 'input'}`,
      fieldErrors,
    };
  }
  if (error instanceof DatabaseError && NUL_CHARACTER_CODES.includes(error.code)) {
    return { code: 'invalidInput', message: 'Text must not contain the NUL character' };
  }
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: 'payloadTooLarge', message };
  if (statusCode < 500) return { code: 'invalidInput', message };
  if (isConnectionError(error)) return describeError(overloadedError);
  return { code: 'internalError', message: 'Internal server error' };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error);
  const statusCode = errorStatuses[body.code];
  if (statusCode >= 500 && !(error instanceof ApiError)) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  const retryAfterSeconds = body.details?.retryAfterSeconds;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.status(statusCode).type('application/json').header('cache-control', 'no-store').send(body);
}
