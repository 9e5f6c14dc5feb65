import { fromKysely } from 'pg-boss';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { sendResetMailJob } from '../accounts/reset-password.ts';
import { closeThread } from '../chat/move-thread.ts';
import { announceQueueChange } from '../console/queues.ts';
import { eraseContent } from './erase-content.ts';
import { hasOpenOrders } from './open-orders.ts';

const ANONYMOUS_PROFILE = {
  name: '탈퇴 회원',
  email: null,
  phone: null,
  passwordHash: null,
  level: 'welcome',
  biometricEnabled: false,
} as const;

/** The tables whose rows can be deleted by `userId` with no counter or file to update. */
const MEMBER_TABLES = [
  'addresses',
  'broadcastAlarms',
  'cartLines',
  'consents',
  'contentReports',
  'eventEntries',
  'heldNoticeRecipients',
  'idempotencyKeys',
  'liveAlarms',
  'liveChatAuthors',
  'liveMessages',
  'memberBlocks',
  'mutedNotificationKinds',
  'notifications',
  'passwordResets',
  'savedProducts',
] as const;

// The only job whose payload holds a personal detail rather than an id.
async function deleteResetMailJobs(tx: TransactionContext, email: string): Promise<void> {
  const db = fromKysely(tx.db);
  const jobs = await tx.boss.findJobs(sendResetMailJob.name, { data: { email }, db });
  for (const job of jobs) await tx.boss.deleteJob(sendResetMailJob.name, job.id, { db });
}

async function eraseProfile(tx: TransactionContext, userId: string): Promise<void> {
  const { email, phone } = await tx.db
    .selectFrom('users')
    .select(['email', 'phone'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  if (email !== null) await deleteResetMailJobs(tx, email);
  if (phone !== null) await tx.db.deleteFrom('phoneVerifications').where('phone', '=', phone).execute();
  await tx.db.updateTable('users').set(ANONYMOUS_PROFILE).where('id', '=', userId).execute();
}

async function closeOpenThread(context: Context, userId: string): Promise<void> {
  const thread = await context.db
    .selectFrom('chatThreads')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '<>', 'closed')
    .executeTakeFirst();
  if (thread) await closeThread(context, thread.id);
}

/** Carries out the `erased` rules of data-rules.ts. Safe to repeat. */
async function anonymizeMember(context: Context, userId: string): Promise<void> {
  await closeOpenThread(context, userId);
  await runTransaction(context, async (tx) => {
    await lockMember(tx, userId);
    await eraseProfile(tx, userId);
    for (const table of MEMBER_TABLES) await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
    await tx.db
      .deleteFrom('userCoupons')
      .where('userId', '=', userId)
      .where('usedOrderId', 'is', null)
      .execute();
    await eraseContent(tx, userId);
    await tx.db
      .updateTable('accountDeletions')
      .set({ anonymizedAt: tx.clock.now() })
      .where('userId', '=', userId)
      .execute();
    announceQueueChange(tx);
  });
}

export const anonymizeMembersJob: RecurringJob = {
  name: 'anonymize-members',
  cron: '* * * * *',
  async run(context) {
    const deletions = await context.db
      .selectFrom('accountDeletions')
      .select(['userId', 'dueAt'])
      .where('anonymizedAt', 'is', null)
      .orderBy('dueAt')
      .execute();
    for (const { userId, dueAt } of deletions) {
      if (dueAt > context.clock.now() && (await hasOpenOrders(context, userId))) continue;
      try {
        await anonymizeMember(context, userId);
      } catch (error) {
        // The next run retries this member, and the others must not wait for that.
        context.logger.error({ err: error, userId }, 'Could not anonymise a member');
      }
    }
  },
};
