import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { onCatalogChange } from './catalog-changes.ts';
import { moveStock } from './move-stock.ts';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const { getStock } = createCheckoutClient(server);

const moveUnits = (skuId: string, causeKey: string, delta: number) =>
  runTransaction(context, (tx) => moveStock(tx, causeKey, [{ skuId, delta }]));

test('a repeated cause moves nothing', async () => {
  const product = await createProduct(context, { stock: 5 });
  await Promise.all([moveUnits(product.id, 'return:1', 2), moveUnits(product.id, 'return:1', 2)]);
  expect(await getStock(product.id)).toBe(7);
});

test.each([
  { stock: 12, delta: -1, announcementCount: 0 },
  { stock: 11, delta: -1, announcementCount: 1 },
  { stock: 0, delta: 50, announcementCount: 1 },
])(
  '$delta on a stock of $stock is announced $announcementCount times',
  async ({ stock, delta, announcementCount }) => {
    const product = await createProduct(context, { stock });
    const listener = vi.fn();
    onCatalogChange(context, listener);
    await moveUnits(product.id, 'test', delta);
    expect(listener).toHaveBeenCalledTimes(announcementCount);
  },
);
