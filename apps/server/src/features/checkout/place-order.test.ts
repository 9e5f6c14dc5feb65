import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mall/core/time/durations';
import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createCardBenefit } from '@mall/dev-server/fixtures/card-benefits';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { buildOrderInput, createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { countBy, range } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { cardBenefitsCache } from '../payments/card-benefits.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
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
const replica = createCheckoutClient(await server.startReplica());
const { payments } = context;

afterEach(async () => {
  context.payments = payments;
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

describe('races', () => {
  test('Pay sent twice, to two servers, makes one order and one charge', async () => {
    const { member, input } = await arrangePurchase();
    const key = randomUUID();
    const [attempt, repeatedAttempt] = await Promise.all([
      placeOrder(member, input, key),
      replica.placeOrder(member, input, key),
    ]);
    await Promise.all([
      confirmAttempt(member, attempt, 'approve'),
      replica.confirmAttempt(member, repeatedAttempt, 'approve'),
    ]);

    expect(await listOrders(member)).toMatchObject([{ status: 'paid' }]);
    expect(await listCharges(member)).toHaveLength(1);
    expect(await listLedgerEntries(attempt.orderId)).toEqual([{ kind: 'charge', amountWon: 50_000 }]);
  });

  test('a repeat of the Pay that took the last unit gets its order, not "Sold out"', async () => {
    const { member, input } = await arrangePurchase({ stock: 1 });
    const key = randomUUID();
    const attempt = await placeOrder(member, input, key);
    expect(await placeOrder(member, input, key)).toEqual(attempt);
  });

  test('the same key with another body is a conflict', async () => {
    const { member, input } = await arrangePurchase();
    const key = randomUUID();
    await placeOrder(member, input, key);
    expect((await sendOrder(member, { ...input, paymentMethod: 'applePay' }, key)).json()).toMatchObject({
      code: 'idempotencyKeyReused',
    });
  });

  test('of 120 buyers of 4 units, 4 pay and 116 see "Sold out", uncharged', async () => {
    const { product, lines } = await arrangePurchase({ stock: 4 });
    const buyers = await Promise.all(
      range(120).map(async () => {
        const member = await createUser(context);
        return { member, input: await buildOrderInput(context, member, lines) };
      }),
    );

    const outcomes = await Promise.all(
      buyers.map(async ({ member, input }, index) => {
        const { attempt, code } = (await (index % 2 ? sendOrder : replica.sendOrder)(member, input)).json();
        return attempt ? (await confirmAttempt(member, attempt, 'approve')).status : String(code);
      }),
    );

    expect(countBy(outcomes, (outcome) => outcome)).toEqual({ paid: 4, linesSoldOut: 116 });
    expect(await listCharges(...buyers.map((buyer) => buyer.member))).toHaveLength(4);
    expect(await getStock(product.id)).toBe(0);
  });

  test.each([
    ['held', (memberId: string) => createHeldCoupon(context, memberId)],
    ['unclaimed', (_: string, productId: string) => createCoupon(context, { productScope: [productId] })],
  ])(
    'one %s coupon on two phones goes to one order, and the other is quoted again',
    async (_, arrangeCoupon) => {
      const { member, product, lines } = await arrangePurchase();
      await arrangeCoupon(member.id, product.id);
      const input = await buildOrderInput(context, member, lines);
      const responses = await Promise.all([sendOrder(member, input), replica.sendOrder(member, input)]);

      expect(await listOrders(member)).toMatchObject([{ couponDiscount: 5000 }]);
      expect(responses.find((response) => response.statusCode !== 200)?.json()).toMatchObject({
        code: 'quoteChanged',
        details: { total: 50_000 },
      });
    },
  );

  test('other buyers of a product do not wait for a stalled approval', async () => {
    const { member, lines, input } = await arrangePurchase();
    const stalledPayment = payOrder(member, input, 'stall');
    await vi.waitUntil(() => server.gateway.countStalls() === 1, { timeout: 10_000 });

    expect(await createOrder(context, await createUser(context), lines)).toMatchObject({ status: 'paid' });
    server.gateway.releaseStalls();
    expect(await stalledPayment).toMatchObject({ status: 'paid' });
  });

  test('carts that list the same products in opposite orders do not deadlock', async () => {
    const products = await Promise.all(range(4).map(() => createProduct(context, { stock: 100 })));
    const lines = products.map((product) => ({ productId: product.id }));
    await Promise.all(
      range(20).map(async (index) =>
        createOrder(context, await createUser(context), index % 2 ? lines : lines.toReversed(), {
          authorization: index < 10 ? 'decline' : 'approve',
        }),
      ),
    );

    expect(await Promise.all(products.map((product) => getStock(product.id)))).toEqual([90, 90, 90, 90]);
  });
});
