import { setup, transition } from 'xstate';
import type { GiftStatus } from '../contract/gifts.ts';
import type { OrderStatus } from '../contract/orders.ts';

/** Both count from the payment. */
export const GIFT_VALIDITY_DAYS = 7;
export const GIFT_REMINDER_DAYS = 5;

export type GiftEvent = 'pay' | 'address' | 'decline' | 'expire' | 'cancel';

const giftMachine = setup({ types: { events: {} as { type: GiftEvent } } }).createMachine({
  id: 'gift',
  initial: 'unpaid',
  states: {
    unpaid: { on: { pay: 'sent', cancel: 'cancelled' } },
    sent: { on: { address: 'addressed', decline: 'declined', expire: 'expired', cancel: 'cancelled' } },
    addressed: { on: { cancel: 'cancelled' } },
    declined: {},
    expired: {},
    cancelled: {},
  },
});

/** Returns null where `event` is not allowed in `status`. */
export function getNextGiftStatus(status: GiftStatus, event: GiftEvent): GiftStatus | null {
  const snapshot = giftMachine.resolveState({ value: status, context: {} });
  const [next] = transition(giftMachine, snapshot, { type: event });
  return next.value === status ? null : next.value;
}

interface StoredGift {
  status: GiftStatus;
  orderStatus: OrderStatus;
  expiresAt: Date | null;
}

/** A gift is cancelled with its order, whoever cancels that, and is expired from `expiresAt` on. */
export function getGiftStatus({ status, orderStatus, expiresAt }: StoredGift, now: Date): GiftStatus {
  if (orderStatus === 'cancelled') return getNextGiftStatus(status, 'cancel') ?? status;
  if (expiresAt && now >= expiresAt) return getNextGiftStatus(status, 'expire') ?? status;
  return status;
}
