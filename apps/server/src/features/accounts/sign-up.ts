import type { SignUpInput } from '@mall/core/contract/accounts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { consumeRateLimit } from '../../platform/http/rate-limit.ts';
import { computeKeyedHash } from '../../platform/secret-keys.ts';
import { createSession } from '../../platform/sessions/sessions.ts';
import { issueWelcomeCoupons } from '../coupons/issue-coupons.ts';
import { notifyMember } from '../notifications/notify.ts';
import { grantConsents } from './consents.ts';
import { hashPassword } from './passwords.ts';
import { consumeVerifiedPhone, requireVerifiedPhone } from './phone-verification.ts';
import { rateLimits } from './rate-limits.ts';
import { rethrowDuplicateAsRefusal } from './unique-details.ts';

/** Returns false if `phone` has signed up before. */
async function recordWelcomedPhone(tx: TransactionContext, phone: string): Promise<boolean> {
  const inserted = await tx.db
    .insertInto('welcomedPhones')
    .values({ phoneHash: computeKeyedHash(tx.settings, 'welcomed-phone', phone) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('phoneHash')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** Returns the number of coupons issued. */
export async function welcomeMember(tx: TransactionContext, userId: string, phone: string): Promise<number> {
  if (!(await recordWelcomedPhone(tx, phone))) return 0;
  const coupons = await issueWelcomeCoupons(tx, userId);
  if (coupons[0])
    await notifyMember(tx, userId, { message: 'welcomeCouponsIssued', id: coupons[0].id, params: {} });
  return coupons.length;
}

export async function signUp(context: Context, input: SignUpInput) {
  const { verificationId, email, name } = input;
  // Limited per number, because each refusal tells whether an email has an account.
  await consumeRateLimit(
    context,
    rateLimits.signUpsPerNumber,
    await requireVerifiedPhone(context, verificationId),
  );
  const passwordHash = await hashPassword(input.password);

  return runTransaction(context, async (tx) => {
    const phone = await consumeVerifiedPhone(tx, verificationId);
    const user = await tx.db
      .insertInto('users')
      .values({ email, phone, name, passwordHash, createdAt: tx.clock.now() })
      .returning(['id', 'name', 'role', 'level'])
      .executeTakeFirstOrThrow()
      .catch(rethrowDuplicateAsRefusal);
    await grantConsents(tx, user.id, input.consents);

    const welcomeCouponCount = await welcomeMember(tx, user.id, phone);
    return { user, token: await createSession(tx, user.id, input.deviceName), welcomeCouponCount };
  });
}
