import { DAY_MS, HOUR_MS } from '@mall/core/time/durations';
import { makeDeposit } from '@mall/dev-server/fixtures/bank-transfers';
import { createGiftOrder } from '@mall/dev-server/fixtures/gifts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { moveShipments, setTrackings } from '../orders/move-shipments.ts';
import { getOrderForStaff } from '../orders/read-orders.ts';
import { expireGiftsJob } from './deadlines.ts';

const server = await startTestServer();
const { context, request, clock } = server;
const checkout = createCheckoutClient(server);
afterAll(server.close);
beforeEach(() => {
  clock.set(TEST_START_TIME);
});

const ADDRESS = { recipientName: '김영희', recipientPhone: '01055500101', address: '서울 중구 비밀로 7' };
const REFUNDED_LEDGER = [
  { kind: 'charge', amountWon: 50_000 },
  { kind: 'refund', amountWon: 50_000 },
];

async function arrangeGift(options?: Parameters<typeof createGiftOrder>[3]) {
  const { member: sender, product, lines } = await checkout.arrangePurchase();
  const order = await createGiftOrder(context, sender, lines, options);
  return { sender, product, order, linkPath: `/api/gift-links/${order.gift.code}` };
}

function listLinkMessages({ code }: { code: string }) {
  return server.outbox.messages.filter(({ text }) => text.includes(code));
}

describe('sending', () => {
  test('payment sends the recipient one SMS with the link', async () => {
    const { order } = await arrangeGift();
    await server.runDueJobs();
    expect(order.gift.url).toMatch(/\/gift\/[0-9a-f]{32}$/);
    expect(listLinkMessages(order.gift)).toMatchObject([{ channel: 'sms', to: '01055500101' }]);
  });

  test('an unpaid gift has no working link and sends no SMS', async () => {
    const { order, linkPath } = await arrangeGift({ paymentMethod: 'bankTransfer' });
    await server.runDueJobs();
    expect((await request('GET', linkPath)).statusCode).toBe(404);
    expect(listLinkMessages(order.gift)).toEqual([]);
  });

  test('the 7 days run from the deposit', async () => {
    const { order, linkPath } = await arrangeGift({ paymentMethod: 'bankTransfer' });
    clock.advance(20 * HOUR_MS);
    await makeDeposit(context, order.id);
    expect((await request('GET', linkPath)).json()).toMatchObject({ expiresAt: '2027-01-19T01:00:00.000Z' });
  });

  test('paying again after a decline leaves one gift', async () => {
    const { member, input } = await checkout.arrangePurchase();
    const gift = { recipientName: '엄마', recipientPhone: '+82 10-5550-0103', message: '' };
    const giftInput = { ...input, addressId: undefined, gift };
    const { orderId } = await checkout.payOrder(member, giftInput, 'decline');
    await checkout.payOrder(member, { ...giftInput, orderId });
    expect((await request('GET', '/api/gifts/sent', { as: member })).json()).toMatchObject({
      items: [{ status: 'sent', recipientPhone: '01055500103' }],
    });
  });

  test('an order with both an address and a gift is refused', async () => {
    const { member, input } = await checkout.arrangePurchase();
    const gift = { recipientName: '엄마', recipientPhone: '01055500103', message: '' };
    expect((await checkout.sendOrder(member, { ...input, gift })).statusCode).toBe(400);
  });

  test('a member receives the gifts sent to their number', async () => {
    const recipient = await createUser(context, { phone: '01055500177' });
    const { order } = await arrangeGift({ recipientPhone: '01055500177' });
    await arrangeGift();
    expect((await request('GET', '/api/gifts/received', { as: recipient })).json()).toMatchObject({
      items: [{ code: order.gift.code }],
    });
  });
});

test.each([
  { recipientName: '한선물', recipientPhone: '01055500191', search: '한선물' },
  { recipientName: '두선물', recipientPhone: '01055500192', search: '010-5550-0192' },
])('staff find a gift without an address by $search', async ({ search, ...recipient }) => {
  const { order } = await arrangeGift(recipient);
  const consultant = await createUser(context, { role: 'consultant' });
  const response = await request('GET', '/api/staff/orders', { as: consultant, query: { search } });
  expect(response.json()).toMatchObject({ items: [{ id: order.id }] });
});

describe('answering', () => {
  test('the delivery date counts from the address', async () => {
    const { linkPath } = await arrangeGift();
    clock.advance(3 * DAY_MS);
    const response = await request('POST', `${linkPath}/address`, { body: ADDRESS });
    expect(response.json()).toMatchObject({ status: 'addressed', deliveryDate: '2027-01-15' });
  });

  test('the link takes an address once', async () => {
    const { order, linkPath } = await arrangeGift();
    await request('POST', `${linkPath}/address`, { body: ADDRESS });
    const response = await request('POST', `${linkPath}/address`, { body: { ...ADDRESS, address: '부산' } });
    expect(response.json()).toMatchObject({ code: 'giftNotOpen' });
    expect((await getOrderForStaff(context, order.id)).address).toMatchObject(ADDRESS);
  });

  test('declining refunds the sender and restores the stock', async () => {
    const { order, product, linkPath } = await arrangeGift();
    expect((await request('POST', `${linkPath}/decline`)).json()).toMatchObject({ status: 'declined' });
    expect(await checkout.listLedgerEntries(order.id)).toEqual(REFUNDED_LEDGER);
    expect(await checkout.getStock(product.id)).toBe(100);
  });
});

describe('deadlines', () => {
  function cancelAsSender({ sender, order }: Awaited<ReturnType<typeof arrangeGift>>) {
    const lines = order.shipments
      .flatMap((shipment) => shipment.lines)
      .map(({ id, qty }) => ({ lineId: id, qty }));
    const body = { kind: 'cancellation', cause: 'changeOfMind', lines, expectedRefundWon: order.total };
    return request('POST', `/api/orders/${order.id}/claims`, { as: sender, body });
  }

  test('the recipient is reminded once, after 5 days', async () => {
    const { order } = await arrangeGift();
    clock.advance(5 * DAY_MS - 1);
    await server.runDueJobs();
    expect(listLinkMessages(order.gift)).toHaveLength(1);
    clock.advance(1);
    await server.runDueJobs();
    await server.runDueJobs();
    expect(listLinkMessages(order.gift)).toHaveLength(2);
  });

  test.each([
    { elapsedMs: 7 * DAY_MS - 1, statusCode: 200 },
    { elapsedMs: 7 * DAY_MS, statusCode: 409 },
  ])('an address after $elapsedMs ms gets $statusCode', async ({ elapsedMs, statusCode }) => {
    const { linkPath } = await arrangeGift();
    clock.advance(elapsedMs);
    expect((await request('POST', `${linkPath}/address`, { body: ADDRESS })).statusCode).toBe(statusCode);
  });

  test('a gift without an address is refunded after 7 days', async () => {
    const { order, linkPath } = await arrangeGift();
    clock.advance(7 * DAY_MS);
    await server.runDueJobs();
    expect((await request('GET', linkPath)).json()).toMatchObject({
      status: 'expired',
      orderStatus: 'cancelled',
    });
    expect(await checkout.listLedgerEntries(order.id)).toEqual(REFUNDED_LEDGER);
  });

  test('an addressed gift does not expire', async () => {
    const { linkPath } = await arrangeGift();
    await request('POST', `${linkPath}/address`, { body: ADDRESS });
    clock.advance(7 * DAY_MS);
    await server.runDueJobs();
    expect((await request('GET', linkPath)).json()).toMatchObject({
      status: 'addressed',
      orderStatus: 'paid',
    });
  });

  test("the sender's cancellation closes the link", async () => {
    const gift = await arrangeGift();
    await cancelAsSender(gift);
    expect((await request('GET', gift.linkPath)).json()).toMatchObject({ status: 'cancelled' });
    expect((await request('POST', `${gift.linkPath}/address`, { body: ADDRESS })).statusCode).toBe(409);
  });

  test("the sender's cancellation sends the recipient one SMS", async () => {
    await cancelAsSender(await arrangeGift({ recipientPhone: '01055500188' }));
    clock.advance(7 * DAY_MS);
    await server.runDueJobs();
    const messages = server.outbox.messages.filter(
      ({ to, text }) => to === '01055500188' && text.includes('취소'),
    );
    expect(messages).toHaveLength(1);
  });

  test('a gift that expires as its sender cancels it is refunded and restocked once', async () => {
    const gift = await arrangeGift();
    clock.advance(7 * DAY_MS);
    await Promise.all([expireGiftsJob.run(context), cancelAsSender(gift), expireGiftsJob.run(context)]);
    expect(await checkout.listLedgerEntries(gift.order.id)).toEqual(REFUNDED_LEDGER);
    expect(await checkout.getStock(gift.product.id)).toBe(100);
  });
});

describe('privacy', () => {
  test('no route gives the sender the address or the tracking number', async () => {
    const { sender, order, linkPath } = await arrangeGift();
    await request('POST', `${linkPath}/address`, { body: ADDRESS });
    await runTransaction(context, async (tx) => {
      await moveShipments(tx, order.id, 'prepare');
      await moveShipments(tx, order.id, 'ship');
      await setTrackings(
        tx,
        order.shipments.map(({ id }) => ({ id, carrier: 'cj', trackingNumber: '987654321012' })),
      );
    });

    const orderPath = `/api/orders/${order.id}`;
    for (const path of [
      linkPath,
      orderPath,
      `${orderPath}/gift`,
      '/api/orders',
      '/api/gifts/sent',
      '/api/addresses',
      '/api/notifications',
    ]) {
      const response = await request('GET', path, { as: sender });
      expect(response.statusCode, path).toBe(200);
      expect(response.body, path).not.toMatch(/비밀로|987654321012/);
    }
  });

  test("another member cannot read an order's gift", async () => {
    const { order } = await arrangeGift();
    const response = await request('GET', `/api/orders/${order.id}/gift`, { as: await createUser(context) });
    expect(response.statusCode).toBe(404);
  });

  test('a caller gets 120 link requests a minute', async () => {
    const caller = await createUser(context);
    const responses = await Promise.all(
      range(121).map(() => request('GET', '/api/gift-links/unknown', { as: caller })),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(1);
  });
});
