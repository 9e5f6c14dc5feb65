import { ApiError } from '../../platform/api-error.ts';

export function createFieldError(path: string, message: string): ApiError {
  return new ApiError('invalidInput', message, { fieldErrors: [{ path, message }] });
}
