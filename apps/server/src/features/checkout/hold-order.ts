import { randomUUID } from 'node:crypto';
import type { PlaceOrderInput } from '@mall/core/contract/checkout';
import type { Level } from '@mall/core/contract/fields';
import { quoteOrder } from '@mall/core/pricing/quote';
import type { CardBenefit } from '@mall/core/pricing/types';
import type { Day } from '@mall/core/time/kst';
import { ApiError } from '../../platform/api-error.ts';
import type { TransactionContext } from '../../platform/context.ts';
import { markAddressUsed } from '../addresses/address-book.ts';
import { moveStock } from '../catalog/move-stock.ts';
import { holdCoupons } from '../coupons/hold-coupons.ts';
import { loadUsableCoupons } from '../coupons/usable-coupons.ts';
import { insertGift } from '../gifts/send-gift.ts';
import { insertOrder } from '../orders/insert-order.ts';
import { deleteOrderForRetry } from '../orders/pending-orders.ts';
import { openAttempt, type Attempt } from '../payments/attempts.ts';
import { reservePayment } from '../payments/gateway-calls.ts';
import { findLinesOverLimit, type CheckoutLine } from './checkout-lines.ts';
import { assertOrderSize } from './order-size.ts';
import { applyOutcome } from './settle-attempt.ts';

interface OrderRequest extends Omit<PlaceOrderInput, 'lines'> {
  userId: string;
  level: Level;
  attemptId: string;
  lines: CheckoutLine[];
  benefits: CardBenefit[];
  holidays: ReadonlySet<Day>;
}

async function assertWithinMemberLimits(tx: TransactionContext, { userId, lines }: OrderRequest) {
  const skuIds = [...(await findLinesOverLimit(tx, userId, lines)).keys()];
  if (skuIds.length > 0) {
    throw new ApiError('memberLimitExceeded', 'The lines in details.skuIds exceed their perMemberLimit', {
      details: { skuIds },
    });
  }
}

/** Prices exactly the coupons that were sent, and refuses unless the result is what the shopper saw. */
async function priceOrder(tx: TransactionContext, request: OrderRequest) {
  const { userId, level, lines, benefits, paymentMethod: method, expectedTotal } = request;
  const now = tx.clock.now();
  const productIds = lines.map((line) => line.productId);
  const usableCoupons =
    request.coupons.length > 0 ? await loadUsableCoupons(tx, { id: userId, level }, productIds) : [];
  const coupons = usableCoupons.filter(({ id }) => request.coupons.some((choice) => choice.couponId === id));

  const quote = quoteOrder({ lines, coupons, benefits, method, now }, request.coupons);
  assertOrderSize(quote);
  if (quote.total > 0 && !(method && tx.payments[method])) {
    throw new ApiError(
      'paymentMethodUnavailable',
      `The mall has no gateway for paymentMethod ${String(method)}`,
    );
  }
  if (quote.refusals.length > 0 || quote.total !== expectedTotal) {
    throw new ApiError('quoteChanged', `A coupon no longer applies, or the total is not ${expectedTotal}`, {
      details: { total: quote.total },
    });
  }
  return { quote, coupons };
}

async function resolveAddress(tx: TransactionContext, { userId, addressId }: OrderRequest) {
  const address = addressId && (await markAddressUsed(tx, userId, addressId));
  if (!address) throw new ApiError('addressNotFound', 'addressId is not in the address book of this member');
  return address;
}

/**
 * The first step of Pay: writes the order and its attempt, and holds its coupons and stock.
 * The caller holds the member's lock. Any refusal rolls all of it back.
 */
export async function holdOrder(tx: TransactionContext, request: OrderRequest): Promise<Attempt> {
  const { userId, attemptId, paymentMethod, isFromCart, holidays, lines } = request;
  const retriedOrder = request.orderId ? await deleteOrderForRetry(tx, userId, request.orderId) : undefined;
  const orderId = retriedOrder?.id ?? randomUUID();
  const gift = request.gift && { ...request.gift, id: randomUUID(), orderId, senderId: userId };

  await assertWithinMemberLimits(tx, request);
  const { quote, coupons } = await priceOrder(tx, request);
  await insertOrder(tx, {
    id: orderId,
    number: retriedOrder?.number,
    userId,
    attemptId,
    quote,
    couponNames: new Map(coupons.map((coupon) => [coupon.id, coupon.name])),
    paymentMethod,
    destination: gift ? { giftId: gift.id } : { address: await resolveAddress(tx, request) },
    isFromCart,
    holidays,
  });
  if (gift) await insertGift(tx, gift);
  if (!(await holdCoupons(tx, { userId, orderId, coupons }))) {
    throw new ApiError('quoteChanged', 'A coupon is no longer available');
  }

  let attempt = await openAttempt(tx, {
    id: attemptId,
    orderId,
    userId,
    method: paymentMethod,
    amountWon: quote.total,
  });
  if (quote.total === 0) attempt = await applyOutcome(tx, attempt, { status: 'paid' });
  else await reservePayment(tx, attempt);

  await moveStock(
    tx,
    `hold:${attemptId}`,
    lines.map(({ skuId, qty }) => ({ skuId, delta: -qty })),
  );
  return attempt;
}
