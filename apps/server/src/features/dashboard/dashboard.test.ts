import { addDuration, DAY_MS, MINUTE_MS } from '@mall/core/time/durations';
import { getKstDay, getKstDayStart } from '@mall/core/time/kst';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { refreshDashboard } from './refresh-dashboard.ts';

const server = await startTestServer();
afterAll(server.close);

const { context, clock } = server;
const product = await createProduct(context, { salePrice: 50_000, stock: 1000 });

// Each test starts at midnight, after the days that earlier tests wrote to.
beforeEach(() => {
  clock.set(getKstDayStart(clock.now(), 3));
});

async function getAsMerchandiser(path, query) {
  const merchandiser = await createUser(context, { role: 'merchandiser' });
  return (await server.request('GET', path, { as: merchandiser, query })).json();
}

function getDashboard() {
  return getAsMerchandiser('/api/staff/dashboard', { dayCount: '2' });
}

async function placeOrder(line = {}, options = {}) {
  return createOrder(context, await createUser(context), [{ productId: product.id, ...line }], options);
}

test('sales are split at midnight in Korea', async () => {
  clock.advance(DAY_MS - 1);
  await placeOrder();
  clock.advance(1);
  await placeOrder({ qty: 2 });
  expect((await getDashboard()).days).toMatchObject([
    { orderCount: 1, salesWon: 50_000 },
    { day: getKstDay(clock.now()), orderCount: 1, salesWon: 100_000 },
  ]);
});

test('an unpaid order is not a sale', async () => {
  await placeOrder({}, { authorization: 'decline' });
  expect((await getDashboard()).days.at(-1)).toMatchObject({ orderCount: 0, salesWon: 0 });
});

test('each order counts once, however often the rollups are refreshed', async () => {
  for (const orderCount of [1, 2, 3]) {
    clock.advance(10 * MINUTE_MS);
    await placeOrder();
    await Promise.all([refreshDashboard(context), refreshDashboard(context)]);
    expect((await getDashboard()).days.at(-1)).toMatchObject({ orderCount, salesWon: orderCount * 50_000 });
  }
});

test('a refresh after a day of downtime changes no figure', async () => {
  await refreshDashboard(context);
  await placeOrder();
  clock.advance(DAY_MS);
  await placeOrder();
  clock.advance(10 * MINUTE_MS);
  const expected = await getDashboard();
  await refreshDashboard(context);
  expect(await getDashboard()).toEqual(expected);
});

test("a broadcast's minutes hold its own lines, and its total also its pre-orders", async () => {
  const { id: productId } = await createProduct(context, { salePrice: 40_000 });
  const { id: broadcastId } = await createBroadcast(context, {
    productIds: [productId],
    startsInMinutes: 10,
  });
  await placeOrder({ productId, broadcastId });
  clock.advance(11 * MINUTE_MS);
  await createOrder(context, await createUser(context), [
    { productId, broadcastId, qty: 2 },
    { productId: product.id },
  ]);
  clock.advance(MINUTE_MS);
  await refreshDashboard(context);

  expect(
    await getAsMerchandiser('/api/staff/dashboard/broadcasts', { day: getKstDay(clock.now()) }),
  ).toMatchObject([
    {
      orderCount: 2,
      salesWon: 120_000,
      minutes: [{ salesWon: 0 }, { orderCount: 1, salesWon: 80_000 }, { salesWon: 0 }],
    },
  ]);
});

test('coupon use counts paid orders and their discounts', async () => {
  const { id: productId } = await createProduct(context);
  const { id } = await createCoupon(context, { productScope: [productId], value: 5000 });
  await placeOrder({ productId });
  await placeOrder({ productId });
  expect((await getDashboard()).coupons).toMatchObject([{ id, useCount: 2, discountWon: 10_000 }]);
});

test('a first reply counts on the day that it was sent', async () => {
  const { id: userId } = await createUser(context);
  const now = clock.now();
  await server.db
    .insertInto('chatThreads')
    .values({ userId, createdAt: addDuration(now, -3 * MINUTE_MS), lastMessageAt: now, firstAnsweredAt: now })
    .execute();
  expect((await getDashboard()).days).toMatchObject([
    { chats: { replyCount: 0 } },
    { chats: { replyCount: 1, totalWaitSeconds: 180 } },
  ]);
});

test('low stock lists the low options of products on sale, at their current stock', async () => {
  await createProduct(context, { status: 'hidden', stock: 1 });
  const { id: productId, options } = await createProduct(context, {
    options: [
      { label: 'S', stock: 10 },
      { label: 'L', stock: 11 },
    ],
  });
  await refreshDashboard(context);
  await placeOrder({ productId, optionId: options[0].id });
  expect((await getDashboard()).lowStock).toMatchObject([{ productId, optionLabel: 'S', stock: 9 }]);
});
