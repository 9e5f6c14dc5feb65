import { randomBytes } from 'node:crypto';
import { idSchema } from '@mall/core/contract/fields';
import type { GiftInput } from '@mall/core/contract/gifts';
import { GIFT_REMINDER_DAYS, GIFT_VALIDITY_DAYS } from '@mall/core/gifts/gift-machine';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { z } from 'zod';
import type { TransactionContext } from '../../platform/context.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { formatDateTime } from '../../platform/korean-format.ts';
import { notifyMembers } from '../notifications/notify.ts';
import { getGift } from './read-gifts.ts';

const CODE_BYTE_COUNT = 16;

/** Writes the gift of a pending order. Its recipient is told nothing until `sendGift`. */
export async function insertGift(
  tx: TransactionContext,
  gift: GiftInput & { id: string; orderId: string; senderId: string },
): Promise<void> {
  // Hex, because messaging apps leave a trailing `-` or `_` out of a link.
  const code = randomBytes(CODE_BYTE_COUNT).toString('hex');
  await tx.db
    .insertInto('gifts')
    .values({ ...gift, code, createdAt: tx.clock.now() })
    .execute();
}

/** The sender's message is left out of the SMS, so that the mall's number does not relay arbitrary text. */
export const sendGiftLinkJob = defineJob({
  name: 'send-gift-link',
  schema: z.object({ giftId: idSchema, isReminder: z.boolean() }),
  async run(context, { giftId, isReminder }) {
    const gift = await getGift(context, giftId);
    const { senderName, expiresAt } = gift;
    if (gift.status !== 'sent' || expiresAt === null) return;

    if (isReminder) {
      await notifyMembers(
        context,
        [gift.senderId],
        { message: 'giftReminder', id: gift.orderId, params: { name: gift.recipientName, expiresAt } },
        `giftReminder:${giftId}`,
      );
    }
    const headline = isReminder
      ? `${senderName}님의 선물이 기다리고 있어요.`
      : `${senderName}님이 선물을 보냈어요.`;
    await context.sms.send({
      to: gift.recipientPhone,
      text: `[온샵] ${headline} ${formatDateTime(expiresAt)}까지 배송지를 입력해 주세요.\n${gift.url}`,
    });
  },
});

/** Called when the gift's order is paid. Starts the validity period and has the link sent after the commit. */
export async function sendGift(tx: TransactionContext, giftId: string): Promise<void> {
  const now = tx.clock.now();
  await tx.db
    .updateTable('gifts')
    .set({
      status: 'sent',
      remindAt: addDuration(now, GIFT_REMINDER_DAYS * DAY_MS),
      expiresAt: addDuration(now, GIFT_VALIDITY_DAYS * DAY_MS),
    })
    .where('id', '=', giftId)
    .execute();
  await sendGiftLinkJob.enqueue(tx, { giftId, isReminder: false });
}
