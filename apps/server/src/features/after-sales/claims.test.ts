import { randomUUID } from 'node:crypto';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { buildClaimSelection } from '@mall/dev-server/fixtures/order-claims';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { SAMPLE_TRACKING } from '@mall/dev-server/testing/after-sales-client';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { createClaimScenario } from '@mall/dev-server/testing/claim-scenario';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { sendRefundJob } from '../payments/refunds.ts';
import { auditBooks } from './audit/audit-books.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db, request } = server;
const { getStock, listCharges, listLedgerEntries } = createCheckoutClient(server);
const { merchandiser, getOrder, sendClaim, withdrawClaim, moveClaim, arrangeOrder, listRefunds } =
  await createClaimScenario(server);

afterEach(async () => {
  server.clock.set(TEST_START_TIME);
  expect(await auditBooks(context)).toEqual([]);
});

async function countUsedCoupons(orderId: string) {
  return (await db.selectFrom('userCoupons').select('id').where('usedOrderId', '=', orderId).execute())
    .length;
}

describe('cancelling', () => {
  test('a whole order returns its money, stock and coupon', async () => {
    const { member, order, claimUnits, listStocks } = await arrangeOrder([20_000], { coupon: {} });
    await claimUnits();
    await server.runQueuedJobs();

    expect(await listCharges(member)).toMatchObject([{ amountWon: 18_000, refundedWon: 18_000 }]);
    expect(await listStocks()).toEqual([100]);
    expect(await countUsedCoupons(order.id)).toBe(0);
    expect(await getOrder(member, order.id)).toMatchObject({
      status: 'cancelled',
      claims: [{ status: 'completed', refundWon: 18_000, refundSentAt: expect.any(String) }],
    });
  });

  test('the ledger records a deduction, which the last cancellation gives back', async () => {
    const { order, claimUnits, selectUnitOfLine } = await arrangeOrder([25_000, 10_000]);
    await claimUnits({ lines: selectUnitOfLine(1) });
    await claimUnits({ lines: selectUnitOfLine(0) });
    expect(await listLedgerEntries(order.id)).toEqual([
      { kind: 'charge', amountWon: 35_000 },
      { kind: 'deduction', amountWon: 3000 },
      { kind: 'refund', amountWon: 7000 },
      { kind: 'refund', amountWon: 28_000 },
    ]);
  });

  test('a line cannot go alone where the lost coupon exceeds its refund', async () => {
    const coupon = { appliesTo: 'cart', value: 10_000, minOrder: 50_000 } as const;
    const { claimUnits, selectUnitOfLine } = await arrangeOrder([45_000, 5000], { coupon });
    expect(await claimUnits({ lines: selectUnitOfLine(1) })).toMatchObject({
      code: 'deductionExceedsRefund',
    });
  });

  test.each(['line', 'cart'] as const)('a %s coupon returns only with its last unit', async (appliesTo) => {
    const { order, claimUnits, selectUnitOfLine } = await arrangeOrder([40_000], {
      qty: 2,
      coupon: { appliesTo },
    });
    await claimUnits({ lines: selectUnitOfLine(0) });
    expect(await countUsedCoupons(order.id)).toBe(1);
    await claimUnits({ lines: selectUnitOfLine(0) });
    expect(await countUsedCoupons(order.id)).toBe(0);
  });

  test('nothing is cancelled unless the refund is the one that was shown', async () => {
    const { member, order } = await arrangeOrder([50_000]);
    const body = { ...buildClaimSelection(order), expectedRefundWon: 50_001 };
    const response = await request('POST', `/api/orders/${order.id}/claims`, { as: member, body });
    expect(response.json().code).toBe('refundChanged');
    expect(await listRefunds(order.id)).toEqual([]);
  });

  test('a request that is sent three times cancels one unit', async () => {
    const { member, order, selectUnitOfLine } = await arrangeOrder([50_000], { qty: 3 });
    const body = { ...buildClaimSelection(order, { lines: selectUnitOfLine(0) }), expectedRefundWon: 50_000 };
    const options = { as: member, body, idempotencyKey: randomUUID() };
    await Promise.all(range(3).map(() => request('POST', `/api/orders/${order.id}/claims`, options)));
    expect(await listRefunds(order.id)).toEqual([50_000]);
  });

  test('concurrent cancellations of one order refund and restock it once', async () => {
    const { order, claimUnits, listStocks } = await arrangeOrder([50_000]);
    await Promise.all(range(4).map(() => claimUnits()));
    expect(await listRefunds(order.id)).toEqual([50_000]);
    expect(await listStocks()).toEqual([100]);
  });

  test('a refund whose reply is lost is paid once after its retry', async () => {
    const { member, order, claimUnits, selectUnitOfLine } = await arrangeOrder([50_000], { qty: 2 });
    await claimUnits({ lines: selectUnitOfLine(0) });
    const refund = await db
      .selectFrom('refunds')
      .select('id')
      .where('attemptId', '=', order.attemptId)
      .executeTakeFirstOrThrow();

    server.gateway.faults.lostReplyRate = 1;
    await expect(sendRefundJob.handle(context, { refundId: refund.id })).rejects.toThrow('lost its reply');
    server.gateway.faults.lostReplyRate = 0;
    await server.runQueuedJobs();
    expect(await listCharges(member)).toMatchObject([{ refundedWon: 50_000 }]);
  });

  test('a preparing shipment is refunded only when staff confirm the stop', async () => {
    const { order, claimUnits } = await arrangeOrder([50_000], { status: 'preparing' });
    const { id } = await claimUnits();
    const queue = await request('GET', '/api/staff/order-claims', {
      as: merchandiser,
      query: { status: 'stopping', search: order.number },
    });
    expect(queue.json().items).toMatchObject([{ id, orderNumber: order.number, dueOn: '2027-01-14' }]);
    expect(await listRefunds(order.id)).toEqual([]);

    await moveClaim(id, 'complete', { isResellable: true });
    expect(await listRefunds(order.id)).toEqual([50_000]);
  });

  test('a shipped order is refused', async () => {
    const { claimUnits } = await arrangeOrder([50_000], { status: 'shipped' });
    expect(await claimUnits()).toMatchObject({ code: 'shipmentMoveNotAllowed' });
  });

  test('a member cannot avoid deductions by blaming the seller', async () => {
    const { claimUnits } = await arrangeOrder([50_000]);
    expect(await claimUnits({ cause: 'unavailable' })).toMatchObject({ code: 'invalidInput' });
  });

  test("another member's order is not found", async () => {
    const { order } = await arrangeOrder([50_000]);
    const result = await sendClaim(await createUser(context), order.id, buildClaimSelection(order));
    expect(result).toMatchObject({ code: 'notFound', refundWon: 0 });
  });
});

describe('returning', () => {
  test('the refund is due 3 business days after the goods are back', async () => {
    const { member, order, claimUnits } = await arrangeOrder([50_000], { status: 'delivered' });
    const { id } = await claimUnits({ kind: 'return' });
    server.clock.set('2027-01-15T10:00:00+09:00');
    await moveClaim(id, 'receive');
    expect((await getOrder(member, order.id)).claims).toMatchObject([
      { status: 'received', dueOn: '2027-01-20' },
    ]);
  });

  test.each([
    { cause: 'changeOfMind', isResellable: true, expectedRefundWon: 47_000, expectedStock: 100 },
    { cause: 'faulty', isResellable: false, expectedRefundWon: 50_000, expectedStock: 99 },
  ] as const)(
    'a completed $cause return refunds $expectedRefundWon',
    async ({ cause, isResellable, expectedRefundWon, expectedStock }) => {
      const { member, order, claimUnits, listStocks } = await arrangeOrder([50_000], { status: 'delivered' });
      const { id } = await claimUnits({ kind: 'return', cause });
      await moveClaim(id, 'receive');
      await Promise.all(range(2).map(() => moveClaim(id, 'complete', { isResellable })));

      expect(await listRefunds(order.id)).toEqual([expectedRefundWon]);
      expect(await listStocks()).toEqual([expectedStock]);
      expect((await getOrder(member, order.id)).status).toBe('returned');
    },
  );

  test('on the eighth day, only faulty goods can be returned', async () => {
    const { claimUnits } = await arrangeOrder([50_000], { status: 'delivered' });
    server.clock.set('2027-01-19T00:00:00+09:00');
    expect(await claimUnits({ kind: 'return' })).toMatchObject({ code: 'returnWindowClosed' });
    expect(await claimUnits({ kind: 'return', cause: 'faulty' })).toHaveProperty('id');
  });

  test('units under an open request can be claimed again once it is withdrawn', async () => {
    const { member, claimUnits } = await arrangeOrder([50_000], { status: 'delivered' });
    const { id } = await claimUnits({ kind: 'return' });
    expect(await claimUnits({ kind: 'return' })).toMatchObject({ code: 'unitsNotClaimable' });
    await withdrawClaim(member, id);
    expect(await claimUnits({ kind: 'return' })).toHaveProperty('id');
  });

  test('each step notifies the member', async () => {
    const { member, claimUnits } = await arrangeOrder([50_000], { status: 'delivered' });
    const { id } = await claimUnits({ kind: 'return' });
    await moveClaim(id, 'receive');
    await moveClaim(id, 'reject', { reason: '사용 흔적이 있어요' });

    const notices = await db
      .selectFrom('notifications')
      .select('message')
      .where('userId', '=', member.id)
      .orderBy('sequence')
      .execute();
    expect(notices.map(({ message }) => message)).toEqual([
      'orderPaid',
      'returnRequested',
      'claimReceived',
      'claimRejected',
    ]);
  });
});

describe('exchanging', () => {
  /** Requests an exchange of one unit of a delivered size M. Size L costs the same, and size XL more. */
  async function arrangeExchange(replacementLabel: string, qty = 1) {
    const member = await createUser(context);
    const { id: productId, options } = await createProduct(context, {
      options: [{ label: 'M' }, { label: 'L' }, { label: 'XL', extraPrice: 1000 }],
    });
    const order = await createOrder(context, member, [{ productId, optionId: options[0]?.id, qty }], {
      status: 'delivered',
    });
    const replacementSkuId = options.find(({ label }) => label === replacementLabel)?.id;
    const lines = buildClaimSelection(order).lines.map((line) => ({ ...line, qty: 1, replacementSkuId }));
    const exchange = await sendClaim(
      member,
      order.id,
      buildClaimSelection(order, { kind: 'exchange', lines }),
    );
    return {
      member,
      order,
      lines,
      exchange,
      listStocks: () => Promise.all(options.map(({ id }) => getStock(id))),
    };
  }

  test('an option of another price is refused', async () => {
    const { exchange } = await arrangeExchange('XL');
    expect(exchange.code).toBe('replacementUnavailable');
  });

  test('the replacement is held until the request is withdrawn', async () => {
    const { member, exchange, listStocks } = await arrangeExchange('L');
    expect(await listStocks()).toEqual([99, 99, 100]);
    await withdrawClaim(member, exchange.id);
    expect(await listStocks()).toEqual([99, 100, 100]);
  });

  test('a second exchange of a line takes a unit that has not been exchanged', async () => {
    const { member, order, lines, exchange, listStocks } = await arrangeExchange('L', 2);
    const completeExchange = async ({ id }: { id: string }) => {
      await moveClaim(id, 'receive');
      await moveClaim(id, 'complete', { isResellable: true, tracking: SAMPLE_TRACKING });
    };
    await completeExchange(exchange);
    await completeExchange(
      await sendClaim(member, order.id, buildClaimSelection(order, { kind: 'exchange', lines })),
    );
    expect(await listStocks()).toEqual([100, 98, 100]);
  });

  test('returning an exchanged unit restocks the replacement', async () => {
    const { member, order, exchange, listStocks } = await arrangeExchange('L');
    await moveClaim(exchange.id, 'receive');
    await moveClaim(exchange.id, 'complete', { isResellable: true, tracking: SAMPLE_TRACKING });
    expect(await listStocks()).toEqual([100, 99, 100]);

    const { id } = await sendClaim(member, order.id, buildClaimSelection(order, { kind: 'return' }));
    await moveClaim(id, 'receive');
    await moveClaim(id, 'complete', { isResellable: true });
    expect(await listStocks()).toEqual([100, 100, 100]);
  });
});
