import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { buildClaimSelection, createClaim } from '@mall/dev-server/fixtures/order-claims';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { auditBooks } from './audit-books.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;

/** A paid order of 45,000 won: one unit at 50,000, with a coupon. */
async function arrangeOrder() {
  const member = await createUser(context);
  const product = await createProduct(context);
  const coupon = await createCoupon(context, { productScope: [product.id] });
  const lines = [{ productId: product.id }];
  return { member, product, coupon, lines, order: await createOrder(context, member, lines) };
}

async function listFailedChecks(subjectId: string) {
  const mismatches = await auditBooks(context);
  return mismatches.filter(({ subject }) => subject.includes(subjectId)).map(({ check }) => check);
}

function insertCouponCopy(userId: string, couponId: string, issueKey: string) {
  return db
    .insertInto('userCoupons')
    .values({ userId, couponId, issueKey, claimedAt: context.clock.now() })
    .execute();
}

test('finds a unit that was cancelled without a refund', async () => {
  const { order, product } = await arrangeOrder();
  const lineId = db.selectFrom('orderLines').select('id').where('productId', '=', product.id);
  await db.updateTable('orderUnits').set({ status: 'cancelled' }).where('orderLineId', '=', lineId).execute();
  expect(await listFailedChecks(order.number)).toEqual(['orderBalance']);
});

test('finds a second charge', async () => {
  const { order } = await arrangeOrder();
  const { id: orderId, attemptId, createdAt } = order;
  await db
    .insertInto('ledgerEntries')
    .values({ causeKey: 'planted', kind: 'charge', amountWon: 45_000, orderId, attemptId, createdAt })
    .execute();
  expect(await listFailedChecks(order.number)).toEqual(['orderBalance']);
});

test('finds a deduction of a coupon whose minimum is still met', async () => {
  const member = await createUser(context);
  const product = await createProduct(context);
  await createCoupon(context, { productScope: [product.id], minOrder: 100_000 });
  const order = await createOrder(context, member, [{ productId: product.id, qty: 2 }]);
  const lines = buildClaimSelection(order).lines.map((line) => ({ ...line, qty: 1 }));
  await createClaim(context, order, { lines });
  await db.updateTable('orderDiscounts').set({ minOrder: 50_000 }).where('orderId', '=', order.id).execute();
  expect(await listFailedChecks(order.number)).toEqual(['discountDeduction']);
});

test("finds a total that is not the sum of the order's units", async () => {
  const { order } = await arrangeOrder();
  await db
    .updateTable('orders')
    .set({ subtotal: 50_001, total: 45_001 })
    .where('id', '=', order.id)
    .execute();
  expect(await listFailedChecks(order.number)).toEqual(['orderTotal']);
});

test('finds a charge that has no order', async () => {
  const { order } = await arrangeOrder();
  await db.deleteFrom('orders').where('id', '=', order.id).execute();
  expect(await listFailedChecks(order.attemptId)).toEqual(['chargeWithoutOrder']);
});

test('finds a refund that is owed but was never queued', async () => {
  const { order } = await arrangeOrder();
  const claim = await createClaim(context, order);
  await db.deleteFrom('refunds').where('attemptId', '=', order.attemptId).execute();
  expect(await listFailedChecks(claim.id)).toEqual(['refundAmount']);
});

test('finds stock that differs from its movements', async () => {
  const { product } = await arrangeOrder();
  await db.updateTable('stockLevels').set({ stock: 100 }).where('skuId', '=', product.id).execute();
  expect(await listFailedChecks(product.id)).toEqual(['stockLevel']);
});

test('finds an order that took no stock', async () => {
  const { order } = await arrangeOrder();
  await db.deleteFrom('stockMovements').where('causeKey', '=', `hold:${order.attemptId}`).execute();
  expect(await listFailedChecks(order.number)).toEqual(['stockHold']);
});

test('finds a coupon that was used twice', async () => {
  const { member, lines, order } = await arrangeOrder();
  await db.updateTable('userCoupons').set({ usedOrderId: null }).where('userId', '=', member.id).execute();
  await createOrder(context, member, lines);
  expect(await listFailedChecks(order.number)).toEqual(['couponReuse']);
});

test('finds a coupon past its total limit', async () => {
  const { coupon } = await arrangeOrder();
  await db.updateTable('coupons').set({ totalLimit: 1 }).where('id', '=', coupon.id).execute();
  await insertCouponCopy((await createUser(context)).id, coupon.id, 'claim:1');
  expect(await listFailedChecks(coupon.id)).toEqual(['couponTotalLimit']);
});

test('finds a coupon past its limit per member', async () => {
  const { member, coupon } = await arrangeOrder();
  await insertCouponCopy(member.id, coupon.id, 'claim:2');
  expect(await listFailedChecks(coupon.id)).toEqual(['couponMemberLimit']);
});

test('the command exits with 0 until there is a mismatch, which it names', async () => {
  const ownServer = await startTestServer();
  onTestFinished(ownServer.close);
  const runCommand = () =>
    spawnSync(process.execPath, [path.join(import.meta.dirname, '../../../audit-books.ts')], {
      env: { ...process.env, DATABASE_URL: ownServer.context.settings.DATABASE_URL },
      encoding: 'utf8',
    });
  const product = await createProduct(ownServer.context);
  expect(runCommand()).toMatchObject({ status: 0, stdout: 'The books balance.\n' });

  await ownServer.db.updateTable('stockLevels').set({ stock: 7 }).execute();
  expect(runCommand()).toMatchObject({
    status: 1,
    stdout: expect.stringContaining(`${product.code}: its stock is 7, but its movements sum to 100`),
  });
});
