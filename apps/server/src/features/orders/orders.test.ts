import { randomUUID } from 'node:crypto';
import { MAX_ADDRESS_COUNT } from '@mall/core/contract/addresses';
import { createAddress, SAMPLE_ADDRESS } from '@mall/dev-server/fixtures/addresses';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { moveShipments } from './move-shipments.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, request } = server;
const { arrangePurchase, payOrder, listOrders } = createCheckoutClient(server);

describe('orders', () => {
  test('pages list each order of one instant once', async () => {
    const { member, lines } = await arrangePurchase();
    const orders = await Promise.all(range(3).map(() => createOrder(context, member, lines)));
    const firstPage = (await request('GET', '/api/orders?limit=2', { as: member })).json();
    const secondPage = (
      await request('GET', `/api/orders?limit=2&cursor=${firstPage.nextCursor}`, { as: member })
    ).json();

    const expectedIds = orders
      .map((order) => order.id)
      .sort()
      .reverse();
    expect([...firstPage.items, ...secondPage.items]).toMatchObject(
      expectedIds.map((id) => ({ id, firstLine: { title: '무선청소기' }, lineCount: 1 })),
    );
    expect(secondPage.nextCursor).toBeNull();
  });

  test('an order keeps its title, price and address when those change', async () => {
    const { member, product, input } = await arrangePurchase();
    const { orderId } = await payOrder(member, input);
    await server.db
      .updateTable('products')
      .set({ title: '새 이름', salePrice: 1000 })
      .where('id', '=', product.id)
      .execute();
    await request('DELETE', `/api/addresses/${input.addressId}`, { as: member });

    expect((await request('GET', `/api/orders/${orderId}`, { as: member })).json()).toMatchObject({
      number: expect.stringMatching(/^20270111-\d{8}$/),
      address: SAMPLE_ADDRESS,
      shipments: [{ lines: [{ title: '무선청소기', unitPrice: 50_000 }] }],
    });
  });

  test("another member's order is not found", async () => {
    const { member, lines } = await arrangePurchase();
    const order = await createOrder(context, member, lines);
    expect(
      (await request('GET', `/api/orders/${order.id}`, { as: await createUser(context) })).statusCode,
    ).toBe(404);
  });

  test('an order advances with its least advanced shipment', async () => {
    const { member, lines } = await arrangePurchase();
    const order = await createOrder(context, member, [
      ...lines,
      { productId: (await createProduct(context)).id },
    ]);

    const statuses = [];
    for (const shipment of order.shipments) {
      await runTransaction(context, (tx) => moveShipments(tx, order.id, 'prepare', [shipment.id]));
      statuses.push((await listOrders(member))[0]?.status);
    }
    expect(statuses).toEqual(['paid', 'preparing']);
  });

  test('a move that the machine lacks is refused', async () => {
    const { member, lines } = await arrangePurchase();
    const order = await createOrder(context, member, lines, { status: 'shipped' });
    await expect(
      runTransaction(context, (tx) => moveShipments(tx, order.id, 'cancel')),
    ).rejects.toMatchObject({ code: 'shipmentMoveNotAllowed' });
  });
});

describe('the address book', () => {
  test('normalises what people type, and leaves optional fields empty', async () => {
    const body = {
      recipientName: ' 김영희 ',
      recipientPhone: '+82 10-1234-5678',
      address: '서울 중구 예시로 1',
    };
    expect(
      (await request('POST', '/api/addresses', { as: await createUser(context), body })).json(),
    ).toMatchObject({
      recipientName: '김영희',
      recipientPhone: '01012345678',
      postcode: '',
    });
  });

  test('accepts a landline', async () => {
    const body = { ...SAMPLE_ADDRESS, recipientPhone: '(02) 123-4567' };
    expect(
      (await request('POST', '/api/addresses', { as: await createUser(context), body })).json(),
    ).toMatchObject({ recipientPhone: '021234567' });
  });

  test.each([
    ['recipientPhone', '010-234-5678'],
    ['postcode', '123-456'],
    ['address', '   '],
  ])('refuses %s %j', async (path, value) => {
    const body = { ...SAMPLE_ADDRESS, [path]: value };
    expect(
      (await request('POST', '/api/addresses', { as: await createUser(context), body })).json(),
    ).toMatchObject({ fieldErrors: [{ path }] });
  });

  test('adds an address once when its request is repeated', async () => {
    const options = { as: await createUser(context), body: SAMPLE_ADDRESS, idempotencyKey: randomUUID() };
    await Promise.all(range(2).map(() => request('POST', '/api/addresses', options)));
    expect((await request('GET', '/api/addresses', { as: options.as })).json().addresses).toHaveLength(1);
  });

  test('lists the address last shipped to first', async () => {
    const { member, input } = await arrangePurchase();
    const newerAddress = await createAddress(context, member);
    await payOrder(member, input);
    expect((await request('GET', '/api/addresses', { as: member })).json().addresses).toMatchObject([
      { id: input.addressId },
      { id: newerAddress.id },
    ]);
  });

  test('refuses an address over the limit', async () => {
    const member = await createUser(context);
    await Promise.all(range(MAX_ADDRESS_COUNT).map(() => createAddress(context, member)));
    expect(
      (await request('POST', '/api/addresses', { as: member, body: SAMPLE_ADDRESS })).json(),
    ).toMatchObject({ code: 'addressBookFull' });
  });

  test.each(['PUT', 'DELETE'] as const)("refuses %s on another member's address", async (method) => {
    const address = await createAddress(context, await createUser(context));
    const response = await request(method, `/api/addresses/${address.id}`, {
      as: await createUser(context),
      body: SAMPLE_ADDRESS,
    });
    expect(response.statusCode).toBe(404);
  });
});
