import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const { context, clock } = server;
afterAll(server.close);

const device = { platform: 'android', appVersion: '1.0.0', osVersion: '16', model: 'SM-S938N' };
const cartError = {
  type: 'error',
  source: 'Cart',
  errorName: 'TypeError',
  isFatal: false,
  fingerprint: '00c0de',
  line: 1,
  column: 420,
};

function advanceDays(dayCount) {
  clock.set(addDuration(clock.now(), dayCount * DAY_MS));
}

function buildViews(...screens) {
  return screens.map((screen) => ({ type: 'screenView', screen }));
}

function sendBatch(overrides, member?) {
  return server.request('POST', '/api/diagnostics', {
    as: member,
    body: { ...device, events: [cartError], ...overrides },
  });
}

async function getTodaysReport() {
  const merchandiser = await createUser(context, { role: 'merchandiser' });
  return (await server.request('GET', '/api/staff/diagnostics?dayCount=1', { as: merchandiser })).json();
}

beforeEach(() => {
  advanceDays(1);
});

test('errors are counted by app version', async () => {
  await sendBatch({ events: [cartError, cartError, ...buildViews('Home', 'Cart')] });
  await sendBatch({ platform: 'ios', model: 'iPhone 17 Pro Max' });
  await sendBatch({ appVersion: '1.1.0', events: [{ ...cartError, isFatal: true }] });

  expect(await getTodaysReport()).toMatchObject({
    versions: [
      { appVersion: '1.0.0', viewCount: 2, errorCount: 3, crashCount: 0 },
      { appVersion: '1.1.0', viewCount: 0, errorCount: 1, crashCount: 1 },
    ],
    errors: [
      { appVersion: '1.0.0', source: 'Cart', position: '1:420', count: 3, topDevice: 'android 16 SM-S938N' },
      { appVersion: '1.1.0', isFatal: true, count: 1 },
    ],
  });
});

test('the funnel runs from product views to paid orders', async () => {
  await sendBatch({ events: buildViews('Product', 'Product', 'Product', 'Checkout', 'OrderComplete') });
  await sendBatch({ events: buildViews('Product', 'Checkout', 'CheckoutSheet', 'OrderComplete') });
  await createOrder(context, await createUser(context), [{ productId: (await createProduct(context)).id }]);

  expect((await getTodaysReport()).funnel).toEqual([
    { step: 'viewed', count: 4 },
    { step: 'checkout', count: 3 },
    { step: 'ordered', count: 2 },
    { step: 'paid', count: 1 },
  ]);
});

test.each(['Kim Minji', '김민지', 'kim@example.com', '01012345678', '010.1234.5678', 1_012_345_678])(
  'no field accepts %s',
  async (value) => {
    const batches = [
      ...[...Object.keys(device), 'userId'].map((field) => ({ [field]: value })),
      ...[...Object.keys(cartError), 'message'].map((field) => ({
        events: [{ ...cartError, [field]: value }],
      })),
      { events: buildViews(value) },
    ];
    const member = await createUser(context);
    for (const batch of batches) {
      expect((await sendBatch(batch, member)).statusCode, JSON.stringify(batch)).toBe(400);
    }
  },
);

test('a sender is limited to 120 batches a minute', async () => {
  const member = await createUser(context);
  for (let index = 0; index < 120; index++) await sendBatch({}, member);
  expect((await sendBatch({}, member)).statusCode).toBe(429);
});

test('counters are purged after 90 days', async () => {
  await sendBatch({ events: [cartError, ...buildViews('Home')] });
  advanceDays(90);
  await server.runDueJobs();

  expect(await server.db.selectFrom('appErrorCounts').selectAll().execute()).toEqual([]);
  expect(await server.db.selectFrom('screenViewCounts').selectAll().execute()).toEqual([]);
});
