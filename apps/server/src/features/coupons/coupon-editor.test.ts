import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createEditorClient } from '@mall/dev-server/testing/editor-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';
import { claimCoupon } from './claim-coupon.ts';

const server = await startTestServer();
afterAll(server.close);

const { context } = server;
const coupons = await createEditorClient(server, 'coupons');
const product = await createProduct(context);
const otherProduct = await createProduct(context);

async function claimAsNewMember(couponId) {
  return claimCoupon(context, await createUser(context), couponId, 'product');
}

async function createClaimedCoupon() {
  const coupon = await createCoupon(context, { productScope: [product.id] });
  await claimAsNewMember(coupon.id);
  return coupon;
}

test('shoppers see an edited coupon at once', async () => {
  const { id: productId } = await createProduct(context);
  const { id } = await createCoupon(context, { productScope: [productId] });
  await server.request('GET', `/api/products/${productId}`);
  await coupons.edit(id, { value: 7000 });
  const response = await server.request('GET', `/api/products/${productId}`);
  expect(response.json().offer.coupons).toMatchObject([{ id, value: 7000 }]);
});

test.for([
  { changes: { kind: 'percent', value: 101 }, path: 'value' },
  { changes: { validTo: '2020-01-01T00:00:00Z' }, path: 'validTo' },
  { changes: { validTo: null }, path: 'validTo' },
  { changes: { broadcastId: '00000000-0000-4000-8000-000000000000' }, path: 'broadcastId' },
])('$changes is refused at $path', async ({ changes, path }) => {
  const { id } = await createCoupon(context, { productScope: [product.id] });
  expect((await coupons.edit(id, changes)).json()).toMatchObject({
    code: 'invalidInput',
    fieldErrors: [{ path }],
  });
});

test('a coupon for a broadcast takes its times', async () => {
  const {
    id: broadcastId,
    startsAt,
    endsAt,
  } = await createBroadcast(context, { productIds: [product.id], startsInMinutes: 60 });
  const template = await createCoupon(context, { productScope: [product.id] });
  const response = await coupons.create({ ...template, broadcastId, validTo: null });
  expect(response.json()).toMatchObject({ validFrom: startsAt.toISOString(), validTo: endsAt.toISOString() });
});

describe('a claimed coupon', () => {
  test.for([{ value: 1000 }, { minOrder: 90_000 }, { source: 'event' }, { productScope: [otherProduct.id] }])(
    'refuses %j',
    async (changes) => {
      const { id } = await createClaimedCoupon();
      expect((await coupons.edit(id, changes)).json().code).toBe('couponTermsLocked');
    },
  );

  test.for([
    { name: '새 이름' },
    { validTo: addDuration(server.clock.now(), DAY_MS).toISOString() },
    { productScope: [product.id, otherProduct.id] },
  ])('accepts %j', async (changes) => {
    const { id } = await createClaimedCoupon();
    expect((await coupons.edit(id, changes)).json()).toMatchObject(changes);
  });

  test('counts its earlier copies against a new limit', async () => {
    const { id } = await createClaimedCoupon();
    await coupons.edit(id, { totalLimit: 2 });
    await claimAsNewMember(id);
    await expect(claimAsNewMember(id)).rejects.toMatchObject({ code: 'couponExhausted' });
  });

  test('refuses a limit below its copies', async () => {
    const { id } = await createClaimedCoupon();
    await claimAsNewMember(id);
    const response = await coupons.edit(id, { totalLimit: 1 });
    expect(response.json()).toMatchObject({ code: 'couponLimitBelowIssued', details: { claimedCount: 2 } });
  });

  test("refuses a limit per member below one member's claims", async () => {
    const { id } = await createCoupon(context, { productScope: [product.id], perUserLimit: 3 });
    const { id: userId } = await createUser(context);
    const copy = { userId, couponId: id, claimedAt: context.clock.now() };
    await context.db
      .insertInto('userCoupons')
      .values(['claim:1', 'claim:2'].map((issueKey) => ({ ...copy, issueKey })))
      .execute();
    const response = await coupons.edit(id, { perUserLimit: 1 });
    expect(response.json()).toMatchObject({ code: 'couponLimitBelowIssued', details: { claimedCount: 2 } });
  });

  test('is not deleted', async () => {
    const { id } = await createClaimedCoupon();
    expect((await coupons.remove(id)).json().code).toBe('recordInUse');
  });
});
