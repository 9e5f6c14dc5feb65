import { randomUUID } from 'node:crypto';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { buildOrderInput, createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { countBy, range } from 'es-toolkit';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const {
  arrangePurchase,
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
