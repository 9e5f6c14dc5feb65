import type { ErrorBody, ErrorCode, ErrorDetails, FieldError } from '@mall/core/contract/errors';

/** `networkError` means that no reply arrived, so the server may or may not have applied the request. */
export type ApiErrorCode = ErrorCode | 'networkError';

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly details: ErrorDetails;
  readonly fieldErrors: FieldError[];

  constructor(body: Omit<ErrorBody, 'code'> & { code: ApiErrorCode }, options?: ErrorOptions) {
    super(body.message, options);
    this.code = body.code;
    this.details = body.details ?? {};
    this.fieldErrors = body.fieldErrors ?? [];
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when the server gave no verdict on the request, so the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return hasErrorCode(error, 'networkError', 'internalError', 'overloaded');
}
