import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { buildOrderInput } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { ApiError } from '../../platform/api-error.ts';
import type { PaymentGateway } from '../../platform/context.ts';
import { getOrder } from '../orders/read-orders.ts';
import { getAttempt } from '../payments/attempts.ts';
import { settleAttempt } from './settle-attempt.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db, gateway } = server;
const {
  arrangePurchase,
  getQuote,
  sendOrder,
  placeOrder,
  confirmAttempt,
  payOrder,
  listOrders,
  getStock,
  listLedgerEntries,
  listCharges,
} = createCheckoutClient(server);
const { payments } = context;

afterEach(() => {
  Object.assign(gateway.faults, { isDown: false, lostReplyRate: 0 });
  context.payments = payments;
  server.clock.set(TEST_START_TIME);
});

async function runJobsAfter(durationMs: number) {
  server.clock.advance(durationMs);
  await server.runDueJobs();
}

/** The cart holds the purchased product and one other. */
async function arrangeCartPurchase() {
  const purchase = await arrangePurchase({ stock: 5 });
  for (const { id: productId } of [purchase.product, await createProduct(context)]) {
    await server.request('POST', '/api/cart/lines', { as: purchase.member, body: { productId, qty: 1 } });
  }
  const countCartLines = async () =>
    Number((await server.request('GET', '/api/cart', { as: purchase.member })).json().lineCount);
  return { ...purchase, input: { ...purchase.input, isFromCart: true }, countCartLines };
}

describe('an approval', () => {
  test('removes only the purchased lines from the cart', async () => {
    const { member, input, countCartLines } = await arrangeCartPurchase();
    await payOrder(member, input);
    expect(await countCartLines()).toBe(1);
  });

  test('leaves the cart alone after Buy now', async () => {
    const { member, input, countCartLines } = await arrangeCartPurchase();
    await payOrder(member, { ...input, isFromCart: false });
    expect(await countCartLines()).toBe(2);
  });

  test('notifies and mails the member once, however often it is confirmed', async () => {
    const { member, input } = await arrangePurchase();
    const attempt = await payOrder(member, input);
    await confirmAttempt(member, attempt, 'approve');
    await server.runQueuedJobs();

    expect(
      await db
        .selectFrom('notifications')
        .select(['message', 'targetId'])
        .where('userId', '=', member.id)
        .execute(),
    ).toEqual([{ message: 'orderPaid', targetId: attempt.orderId }]);
    expect(server.outbox.messages.filter((message) => message.to === member.email)).toMatchObject([
      { text: expect.stringContaining('결제 금액: 50,000원') },
    ]);
  });

  test('cannot be confirmed by another member', async () => {
    const { member, input } = await arrangePurchase();
    const attempt = await placeOrder(member, input);
    expect(await confirmAttempt(await createUser(context), attempt, 'approve')).toMatchObject({
      code: 'notFound',
    });
    expect(await listCharges(member)).toEqual([]);
  });
});

describe('a failed payment', () => {
  test.each([
    ['declined', 'decline'],
    ['cancelled', null],
  ])('that is %s releases the stock and coupon at once and keeps the cart', async (status, authorization) => {
    const { member, product, lines, countCartLines } = await arrangeCartPurchase();
    await createHeldCoupon(context, member.id);
    const input = { ...(await buildOrderInput(context, member, lines)), isFromCart: true };

    expect(await payOrder(member, input, authorization)).toMatchObject({ status });
    expect(await listOrders(member)).toMatchObject([{ status: 'pending' }]);
    expect(await getStock(product.id)).toBe(5);
    expect(await getQuote(member, { lines })).toMatchObject({ couponDiscount: 5000 });
    expect(await countCartLines()).toBe(2);
  });

  test('can be paid again under the same number, at the current price', async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    const { orderId } = await payOrder(member, input, 'decline');
    const { number } = await getOrder(context, member.id, orderId);
    await db.updateTable('products').set({ salePrice: 40_000 }).where('id', '=', product.id).execute();
    await payOrder(member, { ...input, orderId, expectedTotal: 40_000 });
    await runJobsAfter(HOUR_MS);

    expect(await listOrders(member)).toMatchObject([{ id: orderId, number, status: 'paid', total: 40_000 }]);
    expect(await getStock(product.id)).toBe(4);
  });

  test('has its order deleted after 30 minutes, and its attempt kept', async () => {
    const { member, input } = await arrangePurchase();
    const attempt = await payOrder(member, input, 'decline');

    await runJobsAfter(30 * MINUTE_MS - 1);
    expect(await listOrders(member)).toHaveLength(1);
    await runJobsAfter(1);
    expect(await listOrders(member)).toEqual([]);
    expect(await getAttempt(context, attempt.id)).toMatchObject({ status: 'declined' });
  });

  test('gets one new attempt when it is paid again from two phones at once', async () => {
    const { member, input } = await arrangePurchase();
    const { orderId } = await payOrder(member, input, 'decline');
    const responses = await Promise.all([
      sendOrder(member, { ...input, orderId }),
      sendOrder(member, { ...input, orderId }),
    ]);
    expect(responses.filter((response) => response.json().code === 'orderNotPayable')).toHaveLength(1);
  });

  test('cannot be taken over by another member', async () => {
    const owner = await arrangePurchase();
    const otherPurchase = await arrangePurchase();
    const { orderId } = await payOrder(owner.member, owner.input, 'decline');
    await payOrder(otherPurchase.member, { ...otherPurchase.input, orderId });
    expect(await listOrders(owner.member)).toMatchObject([{ id: orderId, status: 'pending' }]);
  });

  test("does not undo card B's approval when card A's decline is reported last", async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    const attemptA = await getAttempt(context, (await placeOrder(member, input)).id);
    await confirmAttempt(member, attemptA, 'decline');
    await payOrder(member, { ...input, orderId: attemptA.orderId });
    await settleAttempt(context, attemptA, { status: 'declined' });

    expect(await listOrders(member)).toMatchObject([{ status: 'paid' }]);
    expect(await getStock(product.id)).toBe(4);
  });

  test('holds nothing when the gateway cannot open a session', async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    gateway.faults.isDown = true;
    expect((await sendOrder(member, input)).json()).toMatchObject({
      attempt: { status: 'expired' },
      session: null,
    });
    expect(await getStock(product.id)).toBe(5);
  });
});

describe('an unknown outcome', () => {
  test('becomes paid with no further request when the app or the server dies after approval', async () => {
    const { member, input } = await arrangePurchase();
    const attempt = await placeOrder(member, input);
    await gateway.approveSession({ id: attempt.id, amountWon: 50_000 });
    await runJobsAfter(MINUTE_MS);
    expect(await listOrders(member)).toMatchObject([{ status: 'paid' }]);
  });

  test('is resolved by a lookup when the gateway loses its reply', async () => {
    const { member, input } = await arrangePurchase();
    expect(await payOrder(member, input, 'loseReply')).toMatchObject({ status: 'paid' });
  });

  test('is paid, not cancelled, when the shopper cancels after the gateway has charged', async () => {
    const { member, input } = await arrangePurchase();
    const attempt = await placeOrder(member, input);
    await gateway.approveSession({ id: attempt.id, amountWon: 50_000 });
    expect(await confirmAttempt(member, attempt, null)).toMatchObject({ status: 'paid' });
  });

  test('keeps its order and stock for as long as the gateway does not answer', async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    const attempt = await placeOrder(member, input);
    gateway.faults.isDown = true;

    expect(await confirmAttempt(member, attempt, 'approve')).toMatchObject({ status: 'unknown' });
    await runJobsAfter(DAY_MS);
    expect(await listOrders(member)).toMatchObject([{ status: 'pending', deleteAt: null }]);
    expect(await getStock(product.id)).toBe(4);
  });

  test('that the gateway has not seen is released only once its session has expired', async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    await placeOrder(member, input);

    await runJobsAfter(9 * MINUTE_MS);
    expect(await getStock(product.id)).toBe(4);
    await runJobsAfter(MINUTE_MS);
    expect(await getStock(product.id)).toBe(5);
  });

  test('is refunded when its approval comes after the expiry, even once the order is deleted', async () => {
    const { member, input } = await arrangePurchase();
    const attempt = await placeOrder(member, input);
    await runJobsAfter(10 * MINUTE_MS);
    await runJobsAfter(30 * MINUTE_MS);
    await gateway.approveSession({ id: attempt.id, amountWon: 50_000 });
    await runJobsAfter(30 * MINUTE_MS);

    expect(await listOrders(member)).toEqual([]);
    expect(await listCharges(member)).toMatchObject([{ amountWon: 50_000, refundedWon: 50_000 }]);
    expect(await listLedgerEntries(attempt.orderId)).toEqual([
      { kind: 'charge', amountWon: 50_000 },
      { kind: 'refund', amountWon: 50_000 },
    ]);
  });
});

describe('a gateway that awaits a deposit', () => {
  async function arrangeTransfer(overrides: Partial<PaymentGateway> = {}) {
    const dueAt = addDuration(server.clock.now(), DAY_MS);
    const reportAwaiting = () => Promise.resolve({ status: 'awaitingDeposit' as const, dueAt });
    context.payments = {
      ...payments,
      bankTransfer: { ...gateway, confirm: reportAwaiting, lookup: reportAwaiting, ...overrides },
    };
    const purchase = await arrangeCartPurchase();
    return { ...purchase, input: { ...purchase.input, paymentMethod: 'bankTransfer' as const } };
  }

  test('holds the stock until the deadline, and then cancels the order', async () => {
    const { member, product, input } = await arrangeTransfer();
    await payOrder(member, input);

    await runJobsAfter(DAY_MS - 1);
    expect(await getStock(product.id)).toBe(4);
    await runJobsAfter(1);
    expect(await getStock(product.id)).toBe(5);
    expect(await listOrders(member)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('has the delivery date counted from the deposit', async () => {
    const { member, input } = await arrangeTransfer();
    const attempt = await payOrder(member, input);
    server.clock.advance(20 * HOUR_MS);
    await settleAttempt(context, await getAttempt(context, attempt.id), { status: 'paid' });

    expect(await getOrder(context, member.id, attempt.orderId)).toMatchObject({
      status: 'paid',
      shipments: [{ deliveryDate: '2027-01-13' }],
    });
  });

  test('can refuse an order before it holds stock', async () => {
    const reserve = () =>
      Promise.reject(new ApiError('paymentMethodUnavailable', 'The account pool is empty'));
    const { member, product, input } = await arrangeTransfer({ reserve });

    expect((await sendOrder(member, input)).json()).toMatchObject({ code: 'paymentMethodUnavailable' });
    expect(await listOrders(member)).toEqual([]);
    expect(await getStock(product.id)).toBe(5);
  });
});
