import { randomUUID } from 'node:crypto';
import { cartLineInputSchema } from '@mall/core/contract/cart';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { loadCheckoutLines } from './checkout-lines.ts';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;

function loadLines(productIds: string[], qty: number) {
  return loadCheckoutLines(
    context,
    productIds.map((productId) => cartLineInputSchema.parse({ productId, qty })),
  );
}

test('callers that share a query each get their own lines, in their own order', async () => {
  const first = await createProduct(context);
  const second = await createProduct(context);

  const results = await Promise.all([
    loadLines([first.id, randomUUID(), second.id], 1),
    loadLines([second.id, first.id], 2),
  ]);

  expect(results).toMatchObject([
    [
      { productId: first.id, qty: 1 },
      { productId: second.id, qty: 1 },
    ],
    [
      { productId: second.id, qty: 2 },
      { productId: first.id, qty: 2 },
    ],
  ]);
});
