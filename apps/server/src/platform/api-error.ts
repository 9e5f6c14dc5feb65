import type { ErrorCode, ErrorDetails, FieldError } from '@mall/core/contract/errors';

/** A refusal that the caller can act on. Throwing it rolls back the open transaction. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly details?: ErrorDetails;
  readonly fieldErrors?: FieldError[];

  constructor(
    code: ErrorCode,
    message: string,
    extra: { details?: ErrorDetails; fieldErrors?: FieldError[] } = {},
  ) {
    super(message);
    this.code = code;
    this.details = extra.details;
    this.fieldErrors = extra.fieldErrors;
  }
}

/** A refusal that the app shows beside the input field at `path`. */
export function createFieldError(
  path: string,
  message: string,
  { code = 'invalidInput', details }: { code?: ErrorCode; details?: ErrorDetails } = {},
): ApiError {
  return new ApiError(code, message, { details, fieldErrors: [{ path, message }] });
}

/** Also used for another member's record, so that a refusal does not confirm that the record exists. */
export function requireFound<Value>(value: Value | null | undefined, entityName: string): Value {
  if (value === undefined || value === null) throw new ApiError('notFound', `${entityName} not found`);
  return value;
}
