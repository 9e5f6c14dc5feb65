import { randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, type CodeConfirmation, type CodeRequest } from '@mall/core/contract/accounts';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { consumeRateLimit } from '../../platform/http/rate-limit.ts';
import { computeKeyedHash } from '../../platform/secret-keys.ts';
import { rateLimits } from './rate-limits.ts';

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const PROOF_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_ATTEMPTS = 5;

const codeMessages = {
  ko: (code: string) => `[온샵] 인증번호는 ${code}입니다. 다른 사람에게 알려 주지 마세요.`,
  en: (code: string) => `[OnShop] Your verification code is ${code}. Do not share it.`,
};

// Keyed, because an unkeyed hash of six digits is reversed by trying them all.
function hashCode({ settings }: Context, { verificationId, code }: CodeConfirmation): string {
  return computeKeyedHash(settings, 'verification-code', `${verificationId}:${code}`);
}

/** Answers alike whether or not the number has an account. */
export async function sendCode(context: Context, { phone, language }: CodeRequest) {
  await consumeRateLimit(context, rateLimits.codesPerNumber, phone);
  await consumeRateLimit(context, rateLimits.dailyCodesPerNumber, phone);

  const verificationId = randomUUID();
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addDuration(context.clock.now(), CODE_LIFETIME_MS);
  await context.db
    .insertInto('phoneVerifications')
    .values({ id: verificationId, phone, codeHash: hashCode(context, { verificationId, code }), expiresAt })
    .execute();

  // Not a job: its payload would store the code, and the shopper must learn at once that no text is coming.
  try {
    await context.sms.send({ to: phone, text: codeMessages[language](code) });
  } catch (error) {
    context.logger.error({ err: error }, 'Could not send a verification code');
    throw new ApiError('smsUnavailable', 'The SMS provider did not accept the message');
  }
  return { verificationId, expiresAt };
}

export async function confirmCode(context: Context, confirmation: CodeConfirmation) {
  const { db, clock } = context;
  const now = clock.now();
  // The attempt is counted before the comparison, so that concurrent guesses share the limit.
  const verification = await db
    .updateTable('phoneVerifications')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('id', '=', confirmation.verificationId)
    .where('expiresAt', '>', now)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .returning(['phone', 'codeHash', 'attemptCount'])
    .executeTakeFirst();
  if (!verification) throw new ApiError('codeExpired', 'The code has expired or has no attempts left');

  if (verification.codeHash !== hashCode(context, confirmation)) {
    const remainingAttempts = MAX_ATTEMPTS - verification.attemptCount;
    if (remainingAttempts === 0) throw new ApiError('codeExpired', 'The code has no attempts left');
    throw new ApiError('wrongCode', 'code does not match', { details: { remainingAttempts } });
  }

  await db
    .updateTable('phoneVerifications')
    .set({ verifiedAt: now, expiresAt: addDuration(now, PROOF_LIFETIME_MS) })
    .where('id', '=', confirmation.verificationId)
    .execute();
  const { phone } = verification;
  const owner = await db.selectFrom('users').select('id').where('phone', '=', phone).executeTakeFirst();
  return { phone, hasAccount: owner !== undefined };
}

/** Inside a transaction, the lock makes a concurrent use of the same proof wait. */
export async function requireVerifiedPhone({ db, clock }: Context, verificationId: string): Promise<string> {
  const verification = await db
    .selectFrom('phoneVerifications')
    .select('phone')
    .where('id', '=', verificationId)
    .where('verifiedAt', 'is not', null)
    .where('expiresAt', '>', clock.now())
    .forUpdate()
    .executeTakeFirst();
  if (!verification)
    throw new ApiError('verificationExpired', 'verificationId is unconfirmed, used or expired');
  return verification.phone;
}

/** Uses the proof up and returns its number. A rollback leaves it usable. */
export async function consumeVerifiedPhone(tx: TransactionContext, verificationId: string): Promise<string> {
  const phone = await requireVerifiedPhone(tx, verificationId);
  await tx.db.deleteFrom('phoneVerifications').where('id', '=', verificationId).execute();
  return phone;
}
