import type { Address } from '@mall/core/contract/addresses';
import { getNextGiftStatus, type GiftEvent } from '@mall/core/gifts/gift-machine';
import { ApiError } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { announceQueueChange } from '../console/queues.ts';
import { notifyMember } from '../notifications/notify.ts';
import { cancelWholeOrder } from '../order-claims/cancel-whole-order.ts';
import { rescheduleDelivery } from '../orders/reschedule-delivery.ts';
import { setOrderAddress } from '../orders/set-order-address.ts';
import { getGift, getGiftByCode, type Gift } from './read-gifts.ts';

/** Takes the sender's lock, under which every change of an unaddressed gift is made, and applies `event`. */
async function moveGift(tx: TransactionContext, code: string, event: GiftEvent): Promise<Gift> {
  const { id, senderId } = await getGiftByCode(tx, code);
  await lockMember(tx, senderId);
  const gift = await getGift(tx, id);
  const status = getNextGiftStatus(gift.status, event);
  if (!status) throw new ApiError('giftNotOpen', `The gift is ${gift.status}, which does not allow ${event}`);
  await tx.db.updateTable('gifts').set({ status }).where('id', '=', id).execute();
  return gift;
}

/** A second address is refused even if it is equal, since accepting it would let the sender test guesses. */
export function acceptGift(context: Context, code: string, address: Address): Promise<Gift> {
  return runTransaction(context, async (tx) => {
    const { id, orderId, senderId, recipientName } = await moveGift(tx, code, 'address');
    await setOrderAddress(tx, orderId, address);
    await rescheduleDelivery(tx, orderId);
    await notifyMember(tx, senderId, {
      message: 'giftAddressed',
      id: orderId,
      params: { name: recipientName },
    });
    announceQueueChange(tx);
    return getGift(tx, id);
  });
}

export function declineGift(context: Context, code: string): Promise<Gift> {
  return runTransaction(context, async (tx) => {
    const { id, orderId, senderId, recipientName } = await moveGift(tx, code, 'decline');
    await notifyMember(tx, senderId, {
      message: 'giftDeclined',
      id: orderId,
      params: { name: recipientName },
    });
    await cancelWholeOrder(tx, orderId);
    return getGift(tx, id);
  });
}
