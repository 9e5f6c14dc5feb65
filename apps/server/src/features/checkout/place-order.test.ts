import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createCardBenefit } from '@mall/dev-server/fixtures/card-benefits';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { buildOrderInput, createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { cardBenefitsCache } from '../payments/card-benefits.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
const { arrangePurchase, sendOrder, placeOrder, payOrder, listOrders, getStock, listCharges } =
  createCheckoutClient(server);
const { payments } = context;

afterEach(async () => {
  context.payments = payments;
  await db.deleteFrom('cardBenefits').execute();
  cardBenefitsCache.invalidate(context);
});

describe('placing an order', () => {
  test('holds the stock before any charge', async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    await placeOrder(member, input);

    expect(await getStock(product.id)).toBe(4);
    expect(await listOrders(member)).toMatchObject([{ status: 'pending', total: 50_000 }]);
    expect(await listCharges(member)).toEqual([]);
  });

  test('stores a shipment per delivery group, with its fee and promised date', async () => {
    const { member, lines } = await arrangePurchase();
    const slowProduct = await createProduct(context, {
      salePrice: 10_000,
      shippingType: 'standard',
      leadDays: 3,
    });
    const order = await createOrder(context, member, [...lines, { productId: slowProduct.id }]);

    expect(order.shipments).toMatchObject([
      { status: 'paid', shippingFee: 0, deliveryDate: '2027-01-12' },
      { status: 'paid', shippingFee: 3000, deliveryDate: '2027-01-14' },
    ]);
  });

  test('stores the share of each unit and the minimum of each discount', async () => {
    const { member, product } = await arrangePurchase({ salePrice: 40_000 });
    await createHeldCoupon(context, member.id, { value: 1000, minOrder: 100_000 });
    const order = await createOrder(context, member, [{ productId: product.id, qty: 3 }]);

    const units = await db
      .selectFrom('orderUnits')
      .innerJoin('orderLines', 'orderLines.id', 'orderLineId')
      .select('total')
      .where('orderId', '=', order.id)
      .orderBy('total')
      .execute();
    expect(units).toEqual([{ total: 39_666 }, { total: 39_667 }, { total: 39_667 }]);
    expect(
      await db.selectFrom('orderDiscounts').selectAll().where('orderId', '=', order.id).execute(),
    ).toMatchObject([{ kind: 'lineCoupon', amount: 1000, minOrder: 100_000, scopeSkuIds: [product.id] }]);
  });

  test('takes the largest cart: 50 lines of 99 units', async () => {
    const options = range(50).map((index) => ({ label: `옵션 ${index}` }));
    const product = await createProduct(context, { salePrice: 1000, options });
    const lines = product.options.map((option) => ({ productId: product.id, optionId: option.id, qty: 99 }));

    expect(await createOrder(context, await createUser(context), lines)).toMatchObject({
      status: 'paid',
      total: 4_950_000,
    });
  });

  test('claims the coupon that the quote counted on', async () => {
    const { member, product, lines } = await arrangePurchase();
    await createCoupon(context, { productScope: [product.id] });
    const order = await createOrder(context, member, lines);

    expect(order.total).toBe(45_000);
    expect(
      await db.selectFrom('userCoupons').select('usedOrderId').where('userId', '=', member.id).execute(),
    ).toEqual([{ usedOrderId: order.id }]);
  });

  test('refuses a total that differs from the one shown, and holds nothing', async () => {
    const { member, product, input } = await arrangePurchase({ stock: 5 });
    await db.updateTable('products').set({ salePrice: 49_000 }).where('id', '=', product.id).execute();

    expect((await sendOrder(member, input)).json()).toMatchObject({
      code: 'quoteChanged',
      details: { total: 49_000 },
    });
    expect(await listOrders(member)).toEqual([]);
    expect(await getStock(product.id)).toBe(5);
  });

  test('does not charge from a cached card benefit', async () => {
    const { member, lines } = await arrangePurchase();
    await createCardBenefit(context);
    const input = await buildOrderInput(context, member, lines);
    await db.deleteFrom('cardBenefits').execute();

    expect((await sendOrder(member, input)).json()).toMatchObject({ code: 'quoteChanged' });
  });

  test("refuses another member's coupon", async () => {
    const { member, product, input } = await arrangePurchase();
    const coupon = await createHeldCoupon(context, (await createUser(context)).id);
    const coupons = [{ couponId: coupon.id, skuId: product.id }];

    expect((await sendOrder(member, { ...input, coupons, expectedTotal: 45_000 })).json()).toMatchObject({
      code: 'quoteChanged',
    });
  });

  test("refuses another member's address", async () => {
    const { member, input } = await arrangePurchase();
    const address = await createAddress(context, await createUser(context));
    expect((await sendOrder(member, { ...input, addressId: address.id })).json()).toMatchObject({
      code: 'addressNotFound',
    });
  });

  test('refuses a line that is repeated', async () => {
    const { member, input } = await arrangePurchase();
    const response = await sendOrder(member, {
      ...input,
      lines: [...input.lines, ...input.lines],
      expectedTotal: 100_000,
    });
    expect(response.json()).toMatchObject({ code: 'invalidInput' });
  });

  test.each([{ stock: 0 }, { status: 'hidden' as const }, { status: 'soldOut' as const }])(
    'names the line of a product with %o as sold out, and holds none of the others',
    async (overrides) => {
      const { member, product, lines } = await arrangePurchase({ stock: 5 });
      const soldOutProduct = await createProduct(context, overrides);
      const input = await buildOrderInput(context, member, [...lines, { productId: soldOutProduct.id }]);

      expect((await sendOrder(member, input)).json()).toMatchObject({
        code: 'linesSoldOut',
        details: { skuIds: [soldOutProduct.id] },
      });
      expect(await getStock(product.id)).toBe(5);
    },
  );

  test('pays a total of 0 without a gateway', async () => {
    const { member, lines } = await arrangePurchase();
    await createHeldCoupon(context, member.id, { value: 50_000 });
    const input = await buildOrderInput(context, member, lines);
    context.payments = {};

    expect((await sendOrder(member, { ...input, paymentMethod: null })).json()).toMatchObject({
      attempt: { status: 'paid' },
      session: null,
    });
    expect(await listOrders(member)).toMatchObject([{ status: 'paid', total: 0 }]);
  });

  test('refuses a method that has no gateway', async () => {
    const { member, input } = await arrangePurchase();
    context.payments = {};
    expect((await sendOrder(member, input)).json()).toMatchObject({ code: 'paymentMethodUnavailable' });
  });
});

describe('the limit per member', () => {
  test('counts all options of a product, over earlier orders', async () => {
    const member = await createUser(context);
    const product = await createProduct(context, {
      perMemberLimit: 2,
      options: [{ label: 'S' }, { label: 'M' }],
    });
    const lines = product.options.map((option) => ({ productId: product.id, optionId: option.id }));
    await createOrder(context, member, lines.slice(0, 1));

    const response = await sendOrder(member, await buildOrderInput(context, member, lines));
    expect(response.json()).toMatchObject({ code: 'memberLimitExceeded' });
  });

  test('does not count a declined order', async () => {
    const { member, input } = await arrangePurchase({ perMemberLimit: 1 });
    await payOrder(member, input, 'decline');
    expect(await payOrder(member, input)).toMatchObject({ status: 'paid' });
  });

  test('holds when the orders arrive at once', async () => {
    const { member, input } = await arrangePurchase({ perMemberLimit: 2 });
    await Promise.all(range(6).map(() => sendOrder(member, input)));
    expect(await listOrders(member)).toHaveLength(2);
  });
});
