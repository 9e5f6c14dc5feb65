import type { Announcement } from '@mall/core/contract/events';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { claimIntent, type Intent } from '../../platform/http/idempotency.ts';
import { announceQueueChange } from '../console/queues.ts';
import { issueEventCoupon } from '../coupons/issue-coupons.ts';
import { createWinnerOrders } from './create-winner-orders.ts';
import { lockUnannouncedEvent, type StaffEvent } from './event-editor.ts';
import { sendResultNoticesJob } from './send-result-notices.ts';

/** Chooses the winners and locks them. A member who has asked for deletion cannot win. */
async function lockWinners(
  { db }: TransactionContext,
  event: StaffEvent,
  { kind }: Announcement,
): Promise<string[]> {
  const applicants = db
    .selectFrom('eventEntries')
    .innerJoin('users', 'users.id', 'eventEntries.userId')
    .select('userId')
    .where('eventId', '=', event.id)
    .where('deletionRequestedAt', 'is', null)
    .limit(event.capacity);
  // Unlike random(), gen_random_uuid() reads a cryptographic source.
  const query =
    kind === 'draw' ? applicants.orderBy(sql`gen_random_uuid()`) : applicants.where('isPicked', '=', true);
  const userIds = (await query.execute()).map((entry) => entry.userId);
  const winners = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(userIds))
    .where('deletionRequestedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return winners.map((winner) => winner.id);
}

async function recordResults({ db, clock }: TransactionContext, eventId: string, winnerIds: string[]) {
  const isWinner = sql<boolean>`user_id = ${anyOf(winnerIds)}`;
  const { numUpdatedRows } = await db
    .updateTable('eventEntries')
    .set({
      isPicked: isWinner,
      status: sql`(case when ${isWinner} then 'selected' else 'notSelected' end)::event_entry_status`,
      isNoticeDue: true,
    })
    .where('eventId', '=', eventId)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('events')
    .set({ announcedAt: clock.now(), finalEntryCount: Number(numUpdatedRows) })
    .where('id', '=', eventId)
    .execute();
}

/** Decides the results, issues the coupons and writes the winners' orders, all or nothing. */
export function announceResults(
  context: Context,
  intent: Intent,
  eventId: string,
  announcement: Announcement,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    if (!(await claimIntent(tx, intent)).isNew) return;
    const event = await lockUnannouncedEvent(tx, eventId);
    if (event.phase !== 'closed') throw new ApiError('eventStillOpen', 'applyUntil has not passed');
    if (announcement.kind === 'selection' && event.pickedCount === 0)
      throw new ApiError('eventHasNoPicks', 'No entry is picked');

    const userIds = await lockWinners(tx, event, announcement);
    await recordResults(tx, eventId, userIds);
    await sendResultNoticesJob.enqueue(tx, { eventId });
    announceQueueChange(tx);
    if (event.couponId && event.couponTiming === 'selection') {
      const recipientIds = await issueEventCoupon(tx, { couponId: event.couponId, eventId, userIds });
      if (recipientIds.length < userIds.length) {
        const message = `Coupon ${event.couponId} is issuable to ${recipientIds.length} of ${userIds.length} winners`;
        throw new ApiError('eventCouponUnavailable', message);
      }
    }
    if (event.type === 'experienceGroup') await createWinnerOrders(tx, eventId);
  });
}
