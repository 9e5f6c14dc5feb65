import { randomUUID } from 'node:crypto';
import { productOfferSchema } from '@mall/core/contract/offers';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createCardBenefit } from '@mall/dev-server/fixtures/card-benefits';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, type CouponOverrides } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { moveStock } from '../catalog/move-stock.ts';
import { getProductCards } from './product-cards.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
await createCardBenefit(context);
const member = await createUser(context);

async function getOffer(product: { id: string }, options: Parameters<typeof server.request>[2] = {}) {
  const response = await server.request('GET', `/api/products/${product.id}/offer`, options);
  return productOfferSchema.parse(response.json());
}

async function createProductWithCoupon(overrides: CouponOverrides = {}) {
  const product = await createProduct(context);
  const coupon = await createCoupon(context, { productScope: [product.id], ...overrides });
  const claimCoupon = () => server.request('POST', `/api/coupons/${coupon.id}/claim`, { as: member });
  return { product, coupon, claimCoupon };
}

describe('the maximum-benefit price', () => {
  test('a guest sees 42,000 with its breakdown', async () => {
    const { product } = await createProductWithCoupon();
    expect(await getOffer(product)).toMatchObject({
      maxBenefit: { price: 42_000, couponDiscount: 5000, cardDiscount: 3000, paymentMethod: 'card' },
      coupons: [{ claimState: 'claimable' }],
    });
  });

  test('it stays 42,000 after the coupon is claimed', async () => {
    const { product, claimCoupon } = await createProductWithCoupon();
    await claimCoupon();
    expect(await getOffer(product, { as: member })).toMatchObject({
      maxBenefit: { price: 42_000 },
      coupons: [{ claimState: 'held' }],
    });
  });

  test('it is 47,000 after the coupon is used, for that member only', async () => {
    const { product, coupon, claimCoupon } = await createProductWithCoupon();
    await claimCoupon();
    await db
      .updateTable('userCoupons')
      .set({ usedOrderId: randomUUID() })
      .where('couponId', '=', coupon.id)
      .execute();
    expect((await getOffer(product, { as: member })).maxBenefit.price).toBe(47_000);
    expect((await getOffer(product)).maxBenefit.price).toBe(42_000);
  });

  test('a first-come coupon counts only once it is held', async () => {
    const { product, claimCoupon } = await createProductWithCoupon({ totalLimit: 100 });
    expect((await getOffer(product, { as: member })).maxBenefit.price).toBe(47_000);
    await claimCoupon();
    expect((await getOffer(product, { as: member })).maxBenefit.price).toBe(42_000);
  });

  test('members who browse at the same moment are each priced with their own coupons', async () => {
    const { product, claimCoupon } = await createProductWithCoupon({ totalLimit: 10 });
    await claimCoupon();
    const viewers = [await createUser(context), member];
    const cards = await Promise.all(viewers.map((viewer) => getProductCards(context, viewer, [product.id])));
    expect(cards.flat().map((card) => card.maxBenefit.price)).toEqual([47_000, 42_000]);
  });

  test('a coupon counts only for viewers of its level', async () => {
    const { product } = await createProductWithCoupon({ levelRequired: 'gold' });
    const goldMember = await createUser(context, { level: 'gold' });
    expect((await getOffer(product)).maxBenefit.price).toBe(47_000);
    expect((await getOffer(product, { as: goldMember })).maxBenefit.price).toBe(42_000);
  });

  test('a coupon that has not started is neither counted nor shown', async () => {
    const { product } = await createProductWithCoupon({ validFrom: new Date('2027-01-12T00:00+09:00') });
    expect(await getOffer(product)).toMatchObject({ maxBenefit: { price: 47_000 }, coupons: [] });
  });

  test('it is for the cheapest option in stock', async () => {
    const options = [
      { label: 'S', stock: 0 },
      { label: 'L', extraPrice: 9000 },
      { label: 'M', extraPrice: 2000 },
    ];
    const offer = await getOffer(await createProduct(context, { options }));
    expect(offer.maxBenefit).toMatchObject({ extraPrice: 2000, price: 49_000 });
  });
});

describe('delivery', () => {
  test('a fast item seen on Monday at 14:00 arrives on Tuesday', async () => {
    expect((await getOffer(await createProduct(context))).deliveryDate).toBe('2027-01-12');
  });

  test("a pre-order counts from its broadcast's start", async () => {
    const product = await createProduct(context);
    const broadcast = await createBroadcast(context, {
      productIds: [product.id],
      startsInMinutes: 25 * 24 * 60,
    });
    expect(await getOffer(product, { query: { broadcastId: broadcast.id } })).toMatchObject({
      isPreorder: true,
      deliveryDate: '2027-02-10',
    });
  });
});

describe('cards', () => {
  test('cards keep the given order and leave out what is not listed', async () => {
    const statuses = ['soldOut', 'draft', 'hidden', 'onSale'] as const;
    const ids = await Promise.all(
      statuses.map(async (status) => (await createProduct(context, { status })).id),
    );
    expect(await getProductCards(context, null, [randomUUID(), ...ids])).toMatchObject([
      { id: ids[0], isSoldOut: true },
      { id: ids[3], isSoldOut: false },
    ]);
  });

  test('a card shows the mean rating to one decimal', async () => {
    const product = await createProduct(context);
    await db
      .insertInto('productRatings')
      .values({ productId: product.id, reviewCount: 3, ratingSum: 14 })
      .execute();
    expect(await getProductCards(context, null, [product.id])).toMatchObject([
      { rating: 4.7, reviewCount: 3 },
    ]);
  });

  test('a cached card follows stock as it runs out and returns', async () => {
    const product = await createProduct(context, { stock: 11 });
    const states = [await getOffer(product)];
    for (const delta of [-8, -3, 50]) {
      await runTransaction(context, (tx) => moveStock(tx, randomUUID(), [{ skuId: product.id, delta }]));
      states.push(await getOffer(product));
    }
    expect(states).toMatchObject([
      { lowStock: null },
      { lowStock: 3 },
      { isSoldOut: true },
      { isSoldOut: false },
    ]);
  });

  test.for([
    { name: 'a guest', viewer: null, expectedQueryCount: 0 },
    { name: 'a member', viewer: member, expectedQueryCount: 1 },
  ])('cached cards cost $name $expectedQueryCount queries', async ({ viewer, expectedQueryCount }) => {
    const ids = [(await createProductWithCoupon()).product.id, (await createProductWithCoupon()).product.id];
    await getProductCards(context, null, ids);
    using connect = vi.spyOn(context.pool, 'connect');
    await getProductCards(context, viewer, ids);
    expect(connect).toHaveBeenCalledTimes(expectedQueryCount);
  });
});

test('a hidden product has no offer', async () => {
  const product = await createProduct(context, { status: 'hidden' });
  expect((await server.request('GET', `/api/products/${product.id}/offer`)).statusCode).toBe(404);
});
