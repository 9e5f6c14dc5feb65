import { randomBytes } from 'node:crypto';
import { resetRequestSchema, type PasswordResetInput, type ResetRequest } from '@mall/core/contract/accounts';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { consumeRateLimit } from '../../platform/http/rate-limit.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { computeKeyedHash } from '../../platform/secret-keys.ts';
import { createSession, revokeSessions } from '../../platform/sessions/sessions.ts';
import { hashPassword } from './passwords.ts';
import { rateLimits } from './rate-limits.ts';

const LINK_LIFETIME_MINUTES = 30;

const resetMails = {
  ko: (link: string) => ({
    subject: '[온샵] 비밀번호 재설정',
    text: [
      `아래 링크에서 새 비밀번호를 정해 주세요. 링크는 ${LINK_LIFETIME_MINUTES}분 동안 한 번만 쓸 수 있어요.`,
      link,
      '요청한 적이 없다면 이 메일은 무시해 주세요. 비밀번호는 바뀌지 않아요.',
    ].join('\n\n'),
  }),
  en: (link: string) => ({
    subject: '[OnShop] Reset your password',
    text: [
      `Choose a new password at the link below. It works once, for ${LINK_LIFETIME_MINUTES} minutes.`,
      link,
      "If you didn't ask for this, ignore this email. Your password stays the same.",
    ].join('\n\n'),
  }),
};

function hashToken({ settings }: Context, token: string): string {
  return computeKeyedHash(settings, 'password-reset', token);
}

// The job looks the account up, so neither the reply nor its timing tells whether the email has one.
export const sendResetMailJob = defineJob({
  name: 'send-password-reset-mail',
  schema: resetRequestSchema,
  async run(context, { email, language }) {
    const user = await context.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirst();
    if (!user) return;

    const token = randomBytes(32).toString('hex');
    const expiresAt = addDuration(context.clock.now(), LINK_LIFETIME_MINUTES * MINUTE_MS);
    await context.db
      .insertInto('passwordResets')
      .values({ tokenHash: hashToken(context, token), userId: user.id, expiresAt })
      .execute();
    const link = `${context.settings.PUBLIC_URL}/reset-password?token=${token}`;
    await context.mail.send({ to: email, ...resetMails[language](link) });
  },
});

export async function requestPasswordReset(context: Context, request: ResetRequest): Promise<void> {
  await consumeRateLimit(context, rateLimits.resetMailsPerEmail, request.email);
  await sendResetMailJob.enqueue(context, request);
}

function createExpiredLinkError(): ApiError {
  return new ApiError('resetLinkExpired', 'token is unknown, used or expired');
}

async function requireTokenOwner(context: Context, token: string): Promise<string> {
  const { userId } = await context.db
    .selectFrom('passwordResets')
    .innerJoin('users', 'users.id', 'passwordResets.userId')
    .select('userId')
    .where('tokenHash', '=', hashToken(context, token))
    .where('expiresAt', '>', context.clock.now())
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(createExpiredLinkError);
  return userId;
}

async function consumeToken(tx: TransactionContext, userId: string, token: string): Promise<void> {
  // Checked again under the member's lock, so that two uses of one link cannot both succeed.
  await lockMember(tx, userId);
  await requireTokenOwner(tx, token);
  await tx.db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}

/** Ends every session of the account and starts a new one. */
export async function resetPassword(context: Context, { token, password, deviceName }: PasswordResetInput) {
  const userId = await requireTokenOwner(context, token);
  const passwordHash = await hashPassword(password);

  return runTransaction(context, async (tx) => {
    await consumeToken(tx, userId, token);
    const user = await tx.db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returning(['id', 'name', 'role', 'level'])
      .executeTakeFirstOrThrow();
    await revokeSessions(tx, userId);
    return { user, token: await createSession(tx, userId, deviceName) };
  });
}
