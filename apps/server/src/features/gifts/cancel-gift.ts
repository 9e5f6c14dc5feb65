import { idSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { TransactionContext } from '../../platform/context.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { getGift } from './read-gifts.ts';

export const sendGiftCancellationJob = defineJob({
  name: 'send-gift-cancellation',
  schema: z.object({ giftId: idSchema }),
  async run(context, { giftId }) {
    const { recipientPhone, senderName } = await getGift(context, giftId);
    await context.sms.send({ to: recipientPhone, text: `[온샵] ${senderName}님이 보낸 선물이 취소됐어요.` });
  },
});

/** Tells the recipient once, if the order is a gift that is now wholly cancelled. The caller holds the sender's lock. */
export async function closeCancelledGift(tx: TransactionContext, orderId: string): Promise<void> {
  const gift = await tx.db
    .updateTable('gifts')
    .from('orders')
    .set({ status: 'cancelled' })
    .whereRef('orders.id', '=', 'gifts.orderId')
    .where('orders.id', '=', orderId)
    .where('orders.status', '=', 'cancelled')
    .where('gifts.status', 'in', ['sent', 'addressed'])
    .returning('gifts.id')
    .executeTakeFirst();
  if (gift) await sendGiftCancellationJob.enqueue(tx, { giftId: gift.id });
}
