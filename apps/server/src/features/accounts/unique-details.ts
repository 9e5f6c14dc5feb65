import { ApiError } from '../../platform/api-error.ts';
import { isConstraintViolation } from '../../platform/database/expressions.ts';

/** The rejection handler of a write to users. The unique indexes decide, so concurrent requests cannot both win. */
export function rethrowDuplicateAsRefusal(error: unknown): never {
  if (isConstraintViolation(error, 'users_email_key'))
    throw new ApiError('emailTaken', 'An account with this email already exists');
  if (isConstraintViolation(error, 'users_phone_key')) {
    throw new ApiError('phoneTaken', 'The verified number has an account');
  }
  throw error;
}
