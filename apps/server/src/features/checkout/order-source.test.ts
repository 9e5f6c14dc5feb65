import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@mall/core/time/durations';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const { arrangePurchase } = createCheckoutClient(server);

function getMinutesUntil(instant: string) {
  return (Date.parse(instant) - server.clock.now().getTime()) / MINUTE_MS;
}

test('an upcoming broadcast makes a pre-order, delivered counting from its start', async () => {
  const { member, product } = await arrangePurchase();
  const broadcast = await createBroadcast(context, {
    productIds: [product.id],
    startsInMinutes: getMinutesUntil('2027-01-14T10:00:00+09:00'),
  });

  expect(
    await createOrder(context, member, [{ productId: product.id, broadcastId: broadcast.id }]),
  ).toMatchObject({
    status: 'paid',
    isPreorder: true,
    broadcastId: broadcast.id,
    shipments: [{ deliveryDate: '2027-01-15' }],
  });
});

test('a broadcast that has started is recorded, with no pre-order', async () => {
  const { member, product } = await arrangePurchase();
  const broadcast = await createBroadcast(context, { productIds: [product.id], startsInMinutes: 0 });
  const order = await createOrder(context, member, [{ productId: product.id, broadcastId: broadcast.id }]);
  expect(order).toMatchObject({ isPreorder: false, broadcastId: broadcast.id });
});

test('a broadcast or stream that does not feature the product is dropped', async () => {
  const { member, product } = await arrangePurchase();
  const broadcast = await createBroadcast(context, {
    productIds: [(await createProduct(context)).id],
    startsInMinutes: getMinutesUntil('2027-01-16T10:00:00+09:00'),
  });
  const order = await createOrder(context, member, [
    { productId: product.id, broadcastId: broadcast.id, liveStreamId: randomUUID() },
  ]);
  expect(order).toMatchObject({ isPreorder: false, broadcastId: null, liveStreamId: null });
});
