import type { Context } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { notifyMember } from '../notifications/notify.ts';
import { cancelWholeOrder } from '../order-claims/cancel-whole-order.ts';
import { getGift } from './read-gifts.ts';
import { sendGiftLinkJob } from './send-gift.ts';

const MAX_EXPIRIES_PER_RUN = 2000;

export const enqueueGiftRemindersJob: RecurringJob = {
  name: 'enqueue-gift-reminders',
  cron: '* * * * *',
  run: (context) =>
    runTransaction(context, async (tx) => {
      const gifts = await tx.db
        .updateTable('gifts')
        .set({ remindAt: null })
        .where('status', '=', 'sent')
        .where('remindAt', '<=', tx.clock.now())
        .returning('id')
        .execute();
      for (const { id } of gifts) await sendGiftLinkJob.enqueue(tx, { giftId: id, isReminder: true });
    }),
};

/** Stores the final status, which is `cancelled` where the order was cancelled first and `expired` otherwise. */
function closeOverdueGift(
  context: Context,
  { id, senderId }: { id: string; senderId: string },
): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockMember(tx, senderId);
    const { status, storedStatus, orderId, recipientName } = await getGift(tx, id);
    if (storedStatus !== 'sent') return;

    await tx.db.updateTable('gifts').set({ status }).where('id', '=', id).execute();
    if (status !== 'expired') return;
    await notifyMember(tx, senderId, {
      message: 'giftExpired',
      id: orderId,
      params: { name: recipientName },
    });
    await cancelWholeOrder(tx, orderId);
  });
}

export const expireGiftsJob: RecurringJob = {
  name: 'expire-gifts',
  cron: '* * * * *',
  async run(context) {
    const gifts = await context.db
      .selectFrom('gifts')
      .select(['id', 'senderId'])
      .where('status', '=', 'sent')
      .where('expiresAt', '<=', context.clock.now())
      .orderBy('expiresAt')
      .limit(MAX_EXPIRIES_PER_RUN)
      .execute();
    for (const gift of gifts) {
      try {
        await closeOverdueGift(context, gift);
      } catch (error) {
        // The gift stays due, and must not block the refunds after it.
        context.logger.error({ err: error, giftId: gift.id }, 'Expiring a gift failed');
      }
    }
  },
};
