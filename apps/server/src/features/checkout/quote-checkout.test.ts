import { MINUTE_MS } from '@mall/core/time/durations';
import { createCardBenefit } from '@mall/dev-server/fixtures/card-benefits';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { cardBenefitsCache } from '../payments/card-benefits.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
const { arrangePurchase, getQuote } = createCheckoutClient(server);

afterEach(async () => {
  server.clock.set(TEST_START_TIME);
  await db.deleteFrom('cardBenefits').execute();
  cardBenefitsCache.invalidate(context);
});

describe('the quote', () => {
  test('preselects the coupon and method of the maximum-benefit price', async () => {
    const { member, product, lines } = await arrangePurchase();
    const coupon = await createCoupon(context, { productScope: [product.id] });
    await createCardBenefit(context, { paymentMethod: 'applePay' });

    expect(await getQuote(member, { lines })).toMatchObject({
      coupons: [{ couponId: coupon.id, discount: 5000 }],
      paymentMethod: 'applePay',
      methods: [
        { method: 'applePay', cardDiscount: 3000 },
        { method: 'card', cardDiscount: 0 },
        { method: 'bankTransfer', cardDiscount: 0 },
      ],
      total: 42_000,
    });
  });

  test('prefills the method of the last payment', async () => {
    const { member, lines } = await arrangePurchase();
    await createOrder(context, member, lines, { paymentMethod: 'card' });
    server.clock.advance(MINUTE_MS);
    await createOrder(context, member, lines, { paymentMethod: 'applePay' });

    expect(await getQuote(member, { lines })).toMatchObject({ paymentMethod: 'applePay' });
  });

  test('offers only the methods that both the mall and the device have', async () => {
    const { member, lines } = await arrangePurchase();
    const quote = await getQuote(member, { lines, paymentMethod: 'applePay', deviceMethods: ['card'] });
    expect(quote).toMatchObject({ paymentMethod: 'card', methods: [{ method: 'card' }] });
  });

  test('prices the coupons that the shopper chose, even none', async () => {
    const { member, lines } = await arrangePurchase();
    await createHeldCoupon(context, member.id);
    expect(await getQuote(member, { lines, coupons: [] })).toMatchObject({ total: 50_000 });
  });

  test('leaves a short line out of the total and says how many are left', async () => {
    const { member, lines } = await arrangePurchase();
    const lowStockProduct = await createProduct(context, { stock: 2 });

    expect(
      await getQuote(member, { lines: [...lines, { productId: lowStockProduct.id, qty: 3 }] }),
    ).toMatchObject({
      shortLines: [{ skuId: lowStockProduct.id, shortage: 'soldOut', availableQty: 2 }],
      total: 50_000,
    });
  });

  test.each([
    ['a draft product', { status: 'draft' as const }, 'notFound'],
    ['a product with options and no optionId', { options: [{ label: '화이트' }] }, 'notFound'],
    ['an amount over the limit', { salePrice: 900_000_000 }, 'orderTooLarge'],
  ])('refuses %s', async (_, overrides, code) => {
    const product = await createProduct(context, overrides);
    const quote = await getQuote(await createUser(context), { lines: [{ productId: product.id, qty: 2 }] });
    expect(quote).toMatchObject({ code });
  });
});
