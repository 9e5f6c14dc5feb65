import type { Level } from '@mall/core/contract/fields';
import { getEarnedLevel, getReviewPeriod } from '@mall/core/membership/levels';
import { getKstMonth } from '@mall/core/time/kst';
import { sql } from 'kysely';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { preferIndexScans } from '../../platform/database/prefer-index-scans.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { refreshAllViewers } from '../../platform/sessions/sessions.ts';
import { issueMonthlyCoupons } from '../coupons/issue-coupons.ts';
import { NOTIFICATION_BATCH_SIZE, notifyMembers } from '../notifications/notify.ts';
import { selectPaidTotals } from './paid-total.ts';

interface ReviewedMember {
  id: string;
  level: Level;
  paidWon: number;
}

interface IdRange {
  /** Exclusive. */
  startId: string;
  endId: string;
}

/** One connection uses one core of the database, so the quarters of the random id space are reviewed concurrently. */
export const MEMBER_ID_RANGES: IdRange[] = [
  { startId: '00000000-0000-0000-0000-000000000000', endId: '40000000-0000-0000-0000-000000000000' },
  { startId: '40000000-0000-0000-0000-000000000000', endId: '80000000-0000-0000-0000-000000000000' },
  { startId: '80000000-0000-0000-0000-000000000000', endId: 'c0000000-0000-0000-0000-000000000000' },
  { startId: 'c0000000-0000-0000-0000-000000000000', endId: 'ffffffff-ffff-ffff-ffff-ffffffffffff' },
];

/** The lock makes concurrent runs take turns, each continuing where the other stopped. */
async function lockReview({ db }: TransactionContext, month: string, { startId, endId }: IdRange) {
  await db
    .insertInto('membershipReviews')
    .values({ month, rangeEndId: endId, lastUserId: startId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return db
    .selectFrom('membershipReviews')
    .selectAll()
    .where('month', '=', month)
    .where('rangeEndId', '=', endId)
    .forUpdate()
    .executeTakeFirstOrThrow();
}

async function updateLevels({ db }: TransactionContext, members: ReviewedMember[]): Promise<void> {
  const changedMembers = members.filter(({ level, paidWon }) => level !== getEarnedLevel(paidWon));
  const ids = changedMembers.map(({ id }) => id);
  const levels = changedMembers.map(({ paidWon }) => getEarnedLevel(paidWon));
  await sql`
    update users set level = earned.level
    from unnest(${ids}::uuid[], ${levels}::member_level[]) as earned (id, level)
    where users.id = earned.id`.execute(db);
}

/** Returns whether members remain in `idRange`. */
async function reviewNextBatch(tx: TransactionContext, idRange: IdRange): Promise<boolean> {
  const now = tx.clock.now();
  const month = getKstMonth(now);
  const review = await lockReview(tx, month, idRange);
  if (review.completedAt) return false;

  await preferIndexScans(tx);
  const period = getReviewPeriod(now);
  const members = await selectPaidTotals(tx, period)
    .where('id', '>', review.lastUserId)
    .where('id', '<=', idRange.endId)
    .where('createdAt', '<', period.endsAt)
    .where('deletionRequestedAt', 'is', null)
    .orderBy('id')
    .limit(NOTIFICATION_BATCH_SIZE)
    .execute();
  const memberIds = members.map(({ id }) => id);

  await updateLevels(tx, members);
  const recipientIds = await issueMonthlyCoupons(tx, memberIds);
  const notice = { message: 'monthlyCouponsIssued', id: month, params: {} } as const;
  await notifyMembers(tx, recipientIds, notice, `monthly-coupons:${month}`);

  const isComplete = members.length < NOTIFICATION_BATCH_SIZE;
  await tx.db
    .updateTable('membershipReviews')
    .set({ lastUserId: memberIds.at(-1), completedAt: isComplete ? now : null })
    .where('month', '=', month)
    .where('rangeEndId', '=', idRange.endId)
    .execute();
  if (isComplete) refreshAllViewers(tx);
  return !isComplete;
}

async function reviewRange(context: Context, idRange: IdRange): Promise<void> {
  let hasMoreMembers = true;
  while (hasMoreMembers) hasMoreMembers = await runTransaction(context, (tx) => reviewNextBatch(tx, idRange));
}

/** Sets each member's level for the current month, then issues that level's coupons. */
export const reviewMembersJob: RecurringJob = {
  name: 'review-members',
  // Fires at 00:00 on the 1st. The other firings resume a review that downtime or a failure interrupted.
  cron: '*/10 * * * *',
  async run(context) {
    const reviews = MEMBER_ID_RANGES.map((idRange) => reviewRange(context, idRange));
    // A failure is thrown only once no range is still running.
    await Promise.allSettled(reviews);
    await Promise.all(reviews);
  },
};
