import type { SignInInput } from '@mall/core/contract/accounts';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { consumeRateLimit, resetRateLimit } from '../../platform/http/rate-limit.ts';
import { createSession } from '../../platform/sessions/sessions.ts';
import { verifyPassword } from './passwords.ts';
import { rateLimits } from './rate-limits.ts';

function createWrongCredentialsError(): ApiError {
  return new ApiError('wrongCredentials', 'email and password match no account');
}

export async function signIn(
  context: Context,
  { email, password, deviceName }: SignInInput,
  ipAddress: string,
) {
  const emailAndAddress = `${email} ${ipAddress}`;
  // Counted before the check and reset after a success, so that concurrent guesses share the limit.
  await consumeRateLimit(context, rateLimits.signInsPerEmailAndAddress, emailAndAddress);
  await consumeRateLimit(context, rateLimits.signInsPerEmail, email);

  const account = await context.db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) throw createWrongCredentialsError();

  await resetRateLimit(context, rateLimits.signInsPerEmailAndAddress, emailAndAddress);
  await resetRateLimit(context, rateLimits.signInsPerEmail, email);

  return runTransaction(context, async (tx) => {
    // Read again under a lock: a password change or deletion during the check must not leave this session behind.
    const { deletionRequestedAt, ...user } = await tx.db
      .selectFrom('users')
      .select(['id', 'name', 'role', 'level', 'deletionRequestedAt'])
      .where('id', '=', account.id)
      .where('passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(createWrongCredentialsError);
    if (deletionRequestedAt) throw new ApiError('accountBeingDeleted', 'The account is being deleted');
    return { user, token: await createSession(tx, user.id, deviceName) };
  });
}
