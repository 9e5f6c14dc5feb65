import { randomUUID } from 'node:crypto';
import { SAMPLE_ADDRESS, createAddress } from '@mall/dev-server/fixtures/addresses';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { buildClaimSelection, createClaim } from '@mall/dev-server/fixtures/order-claims';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createAfterSalesClient, SAMPLE_TRACKING } from '@mall/dev-server/testing/after-sales-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { exportShipments, listLinesToShip } from './export-shipments.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db, request } = server;
const { merchandiser, getOrder, moveShipments } = await createAfterSalesClient(server);
const consultant = await createUser(context, { role: 'consultant' });
const NEW_ADDRESS = { ...SAMPLE_ADDRESS, address: '부산 해운대구 보기길 45' };

async function arrangeOrder(status?: 'preparing' | 'shipped' | 'delivered') {
  const member = await createUser(context);
  const product = await createProduct(context);
  const order = await createOrder(context, member, [{ productId: product.id, qty: 3 }], { status });
  return { member, product, order };
}

function convertToGift(orderId: string, address: typeof SAMPLE_ADDRESS | null) {
  return db.updateTable('orders').set({ giftId: randomUUID(), address }).where('id', '=', orderId).execute();
}

describe('shipments', () => {
  async function findShipments(search: string) {
    return (await request('GET', '/api/staff/shipments', { as: merchandiser, query: { search } })).json<{
      items: object[];
    }>().items;
  }

  test('each step notifies the member once, even when it is sent twice', async () => {
    const { member, order } = await arrangeOrder();
    for (const event of ['prepare', 'prepare', 'ship', 'ship', 'deliver', 'deliver'] as const) {
      expect((await moveShipments(order.shipments, event)).statusCode).toBe(204);
      await server.runQueuedJobs();
    }
    const notices = await db
      .selectFrom('notifications')
      .select('message')
      .where('userId', '=', member.id)
      .orderBy('sequence')
      .execute();
    expect(notices.map(({ message }) => message)).toEqual([
      'orderPaid',
      'shipmentPreparing',
      'shipmentShipped',
      'shipmentDelivered',
    ]);
  });

  test('a batch with one illegal move moves nothing', async () => {
    const { member, order } = await arrangeOrder('preparing');
    const { order: paidOrder } = await arrangeOrder();
    const response = await moveShipments([...order.shipments, ...paidOrder.shipments], 'ship');
    expect(response.json().code).toBe('shipmentMoveNotAllowed');
    expect((await getOrder(member, order.id)).status).toBe('preparing');
  });

  test('a tracking number is stored without its separators', async () => {
    const { member, order } = await arrangeOrder('preparing');
    const shipments = order.shipments.map(({ id }) => ({
      id,
      carrier: 'cj',
      trackingNumber: ' 6123-4567-8901',
    }));
    await request('POST', '/api/staff/shipments/ship', { as: merchandiser, body: { shipments } });
    expect((await getOrder(member, order.id)).shipments).toMatchObject([SAMPLE_TRACKING]);
  });

  test('one is found by its order number', async () => {
    const { order } = await arrangeOrder();
    expect(await findShipments(order.number)).toMatchObject([{ orderNumber: order.number }]);
  });

  test("one is found by its seller's name", async () => {
    const { order } = await arrangeOrder();
    expect(await findShipments(order.shipments[0]?.sellerName ?? '')).toMatchObject([
      { orderNumber: order.number },
    ]);
  });

  test('a consultant cannot move one', async () => {
    const { order } = await arrangeOrder();
    const body = { shipmentIds: order.shipments.map(({ id }) => id) };
    expect((await request('POST', '/api/staff/shipments/prepare', { as: consultant, body })).statusCode).toBe(
      403,
    );
  });

  test("a gift's sender gets neither its address nor its tracking", async () => {
    const { member, order } = await arrangeOrder('preparing');
    await convertToGift(order.id, SAMPLE_ADDRESS);
    await moveShipments(order.shipments, 'ship');
    expect(await getOrder(member, order.id)).toMatchObject({
      address: null,
      shipments: [{ status: 'shipped', carrier: null, trackingNumber: null }],
    });
  });
});

describe('exporting to a seller', () => {
  function exportToSeller(sellerId: string) {
    return runTransaction(context, (tx) => exportShipments(tx, { sellerId, limit: 10 }));
  }

  test('makes a shipment preparing and lists its live units', async () => {
    const { member, product, order } = await arrangeOrder();
    await createClaim(context, order, {
      lines: buildClaimSelection(order).lines.map((line) => ({ ...line, qty: 1 })),
    });
    const lines = await listLinesToShip(context, await exportToSeller(product.sellerId));
    expect(lines).toMatchObject([{ orderNumber: order.number, address: SAMPLE_ADDRESS, qty: 2 }]);
    expect((await getOrder(member, order.id)).status).toBe('preparing');
  });

  test('leaves out a gift that has no address', async () => {
    const { product, order } = await arrangeOrder();
    await convertToGift(order.id, null);
    expect(await exportToSeller(product.sellerId)).toEqual([]);
  });
});

describe('changing the address', () => {
  test.each([
    { status: undefined, expectedAddress: NEW_ADDRESS },
    { status: 'preparing', expectedAddress: SAMPLE_ADDRESS },
  ] as const)('works until preparing starts (case %#)', async ({ status, expectedAddress }) => {
    const { member, order } = await arrangeOrder(status);
    await request('PUT', `/api/orders/${order.id}/address`, { as: member, body: NEW_ADDRESS });
    expect((await getOrder(member, order.id)).address).toEqual(expectedAddress);
  });

  test("a gift's sender cannot redirect it", async () => {
    const { member, order } = await arrangeOrder();
    await convertToGift(order.id, SAMPLE_ADDRESS);
    const response = await request('PUT', `/api/orders/${order.id}/address`, {
      as: member,
      body: NEW_ADDRESS,
    });
    expect(response.json().code).toBe('addressNotChangeable');
  });

  test('a consultant changes it for a caller, and the log keeps the reason', async () => {
    const { member, order } = await arrangeOrder();
    await request('PUT', `/api/staff/orders/${order.id}/address`, {
      as: consultant,
      body: { ...NEW_ADDRESS, reason: '이사' },
    });
    expect((await getOrder(member, order.id)).address).toEqual(NEW_ADDRESS);
    const entries = await db
      .selectFrom('staffLogEntries')
      .select('input')
      .where('targetId', '=', order.id)
      .execute();
    expect(entries).toEqual([{ input: { id: order.id, reason: '이사' } }]);
  });
});

describe('cancelling for a caller', () => {
  async function cancelForCaller(reason: string) {
    const { member, order } = await arrangeOrder();
    const body = { ...buildClaimSelection(order), expectedRefundWon: 150_000, reason };
    await request('POST', `/api/staff/orders/${order.id}/claims`, { as: consultant, body });
    return getOrder(member, order.id);
  }

  test('needs a reason', async () => {
    expect(await cancelForCaller(' ')).toMatchObject({ status: 'paid', claims: [] });
  });

  test('does not show the reason to the member', async () => {
    expect(await cancelForCaller('전화 요청')).toMatchObject({
      status: 'cancelled',
      claims: [{ reason: '' }],
    });
  });
});

describe('finding orders', async () => {
  const buyer = await createUser(context, {
    name: '최주문',
    phone: '01055556666',
    email: 'choi@example.com',
  });
  await createAddress(context, buyer, { recipientName: 'Lee Mina', recipientPhone: '0212345678' });
  const order = await createOrder(context, buyer, [{ productId: (await createProduct(context)).id }]);

  async function findOrders(query: Record<string, string>) {
    return (await request('GET', '/api/staff/orders', { as: consultant, query })).json<{ items: object[] }>()
      .items;
  }

  test.each([
    ['its number', order.number],
    ['its number without the dash', order.number.replace('-', '')],
    ['the second half of its number', order.number.slice(-8)],
    ["the buyer's name", '최주문'],
    ["the buyer's email", 'Choi@Example.com'],
    ["the buyer's phone number", '+82 10-5555-6666'],
    ["the end of the buyer's phone number", '6666'],
    ["the recipient's name", 'lee mina'],
    ["the recipient's phone number", '02-1234-5678'],
  ])('by %s', async (_description, search) => {
    expect(await findOrders({ search })).toMatchObject([{ id: order.id, buyerName: '최주문' }]);
  });

  test.each<[Record<string, string>, number]>([
    [{ status: 'paid' }, 1],
    [{ status: 'shipped' }, 0],
    [{ from: '2027-01-11', to: '2027-01-11' }, 1],
    [{ from: '2027-01-12' }, 0],
    [{ to: '2027-01-10' }, 0],
  ])('with the filter %o', async (filter, expectedCount) => {
    expect(await findOrders({ search: '최주문', ...filter })).toHaveLength(expectedCount);
  });
});
