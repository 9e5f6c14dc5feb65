import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { requireVerifiedPhone } from './phone-verification.ts';

export async function findEmail(context: Context, verificationId: string): Promise<string> {
  const user = await context.db
    .selectFrom('users')
    .select(['email', 'deletionRequestedAt'])
    .where('phone', '=', await requireVerifiedPhone(context, verificationId))
    .executeTakeFirst();
  if (user?.deletionRequestedAt) throw new ApiError('accountBeingDeleted', 'The account is being deleted');
  return requireFound(user?.email, 'Account');
}
