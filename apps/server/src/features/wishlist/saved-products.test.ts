import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
const { context } = server;
afterAll(server.close);

async function listItems(url: string, member?: { token: string }) {
  return (await server.request('GET', url, { as: member })).json<{ items: unknown[] }>().items;
}

describe('wishlist', () => {
  test('pages from the newest, with each product once', async () => {
    const member = await createUser(context);
    const [older, newer] = await Promise.all([createProduct(context), createProduct(context)]);
    for (const { id } of [older, newer, older])
      await server.request('PUT', `/api/saved-products/wishlist/${id}`, { as: member });

    const firstPage = (
      await server.request('GET', '/api/saved-products/wishlist?limit=1', { as: member })
    ).json<{ items: unknown[]; nextCursor: string }>();
    expect(firstPage.items).toMatchObject([{ id: newer.id }]);
    expect(
      await listItems(`/api/saved-products/wishlist?cursor=${firstPage.nextCursor}`, member),
    ).toMatchObject([{ id: older.id }]);
  });

  test('removing a product leaves its restock alert', async () => {
    const member = await createUser(context);
    const { id } = await createProduct(context, { stock: 0 });
    await server.request('PUT', `/api/saved-products/wishlist/${id}`, { as: member });
    await server.request('PUT', `/api/saved-products/restockAlerts/${id}`, { as: member });
    await server.request('DELETE', `/api/saved-products/wishlist/${id}`, { as: member });
    expect((await server.request('GET', '/api/saved-products', { as: member })).json()).toEqual({
      wishlist: [],
      restockAlerts: [id],
    });
  });

  test('refuses a draft product', async () => {
    const { id } = await createProduct(context, { status: 'draft' });
    const response = await server.request('PUT', `/api/saved-products/wishlist/${id}`, {
      as: await createUser(context),
    });
    expect(response.statusCode).toBe(404);
  });
});

test("a guest's recently viewed products keep their order and leave out hidden ones", async () => {
  const [first, hidden, last] = await Promise.all([
    createProduct(context),
    createProduct(context, { status: 'hidden' }),
    createProduct(context),
  ]);
  expect(await listItems(`/api/recently-viewed?ids=${first.id},${hidden.id},${last.id}`)).toMatchObject([
    { id: first.id },
    { id: last.id },
  ]);
});

describe('restock alerts', () => {
  async function createAlertHolder(productId: string) {
    const member = await createUser(context);
    await server.request('PUT', `/api/saved-products/restockAlerts/${productId}`, { as: member });
    return member;
  }

  test('notify once, when the stock is back', async () => {
    const { id } = await createProduct(context, { stock: 0 });
    const member = await createAlertHolder(id);
    await server.runDueJobs();
    expect(await listItems('/api/notifications', member)).toEqual([]);

    await server.db.updateTable('stockLevels').set({ stock: 1 }).where('productId', '=', id).execute();
    await server.runDueJobs();
    await server.runDueJobs();
    expect(await listItems('/api/notifications', member)).toMatchObject([{ type: 'restock', id }]);
  });

  test('wait while staff mark the product sold out', async () => {
    const { id } = await createProduct(context, { status: 'soldOut', stock: 5 });
    const member = await createAlertHolder(id);
    await server.runDueJobs();
    expect(await listItems('/api/notifications', member)).toEqual([]);
  });

  test('ignore the stock of a removed option', async () => {
    const { id } = await createProduct(context, {
      options: [
        { label: '단종', stock: 5 },
        { label: '품절', stock: 0 },
      ],
    });
    await server.db
      .updateTable('productOptions')
      .set({ isRemoved: true })
      .where('label', '=', '단종')
      .execute();
    const member = await createAlertHolder(id);
    await server.runDueJobs();
    expect(await listItems('/api/notifications', member)).toEqual([]);
  });
});
