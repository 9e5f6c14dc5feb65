import { randomUUID } from 'node:crypto';
import { MAX_CART_LINE_COUNT } from '@mall/core/cart/cart-lines';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { announceCatalogChange } from '../catalog/catalog-changes.ts';
import { moveStock } from '../catalog/move-stock.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;

const product = await createProduct(context, { listPrice: 15_000, salePrice: 12_000 });
const line = { productId: product.id, qty: 1 };
const optionProduct = await createProduct(context, {
  options: range(MAX_CART_LINE_COUNT).map((index) => ({ label: `${index}호` })),
});
const fullCartLines = optionProduct.options.map(({ id }) => ({
  productId: optionProduct.id,
  optionId: id,
  qty: 1,
}));

/** Calls the cart routes as a new member. Each call resolves to the response body. */
async function createCartClient() {
  const member = await createUser(context);
  async function sendRequest(method: 'GET' | 'POST' | 'PATCH', path: string, body?: object) {
    return (await server.request(method, `/api/cart${path}`, { as: member, body })).json<object>();
  }
  return {
    getCart: () => sendRequest('GET', ''),
    addLine: (body: object) => sendRequest('POST', '/lines', body),
    setQty: (lineId: string, qty: number) => sendRequest('PATCH', `/lines/${lineId}`, { qty }),
    deselectLines: (lineIds: string[]) => sendRequest('POST', '/select', { lineIds, isSelected: false }),
    removeLines: (lineIds: string[]) => sendRequest('POST', '/remove', { lineIds }),
    mergeLines: (lines: object[]) => sendRequest('POST', '/merge', { lines }),
  };
}

async function quoteGuestCart(body: object) {
  return (await server.request('POST', '/api/guest-cart/quote', { body })).json<object>();
}

describe('adding', () => {
  test('two sellers make two groups, each with its own shipping fee', async () => {
    const client = await createCartClient();
    await client.addLine(line);
    const otherProduct = await createProduct(context, { salePrice: 30_000 });
    expect(await client.addLine({ productId: otherProduct.id, qty: 1 })).toMatchObject({
      groups: [
        { subtotal: 30_000, shippingFee: 0, amountToFreeShipping: 0 },
        { subtotal: 12_000, shippingFee: 3000, amountToFreeShipping: 18_000 },
      ],
      total: 45_000,
    });
  });

  test('the reply to a repeated addition is the stored cart', async () => {
    const client = await createCartClient();
    await client.addLine(line);
    const cart = await client.addLine({ ...line, qty: 2 });
    expect(cart).toMatchObject({ lineCount: 1, subtotal: 36_000 });
    expect(cart).toEqual(await client.getCart());
  });

  test('concurrent additions all count', async () => {
    const client = await createCartClient();
    await Promise.all(range(8).map(() => client.addLine(line)));
    expect(await client.getCart()).toMatchObject({ groups: [{ lines: [{ qty: 8 }] }] });
  });

  test('a line from an upcoming broadcast is a pre-order', async () => {
    const client = await createCartClient();
    const broadcast = await createBroadcast(context, {
      productIds: [product.id],
      startsInMinutes: 3 * 24 * 60,
    });
    await client.addLine({ ...line, broadcastId: broadcast.id });
    expect(await client.getCart()).toMatchObject({
      groups: [{ lines: [{ broadcastId: broadcast.id, isPreorder: true, deliveryDate: '2027-01-15' }] }],
    });
  });

  test('an unknown source is dropped and the line is kept', async () => {
    const client = await createCartClient();
    await client.addLine({ ...line, broadcastId: randomUUID(), liveStreamId: randomUUID() });
    expect(await client.getCart()).toMatchObject({
      groups: [{ lines: [{ broadcastId: null, liveStreamId: null }] }],
    });
  });
});

describe('refusals', () => {
  test.for([0, 100, 1.5])('a quantity of %d is invalid', async (qty) => {
    const client = await createCartClient();
    expect(await client.addLine({ ...line, qty })).toMatchObject({ code: 'invalidInput' });
  });

  test('additions cannot take a line past 99', async () => {
    const client = await createCartClient();
    await client.addLine({ ...line, qty: 99 });
    expect(await client.addLine(line)).toMatchObject({ code: 'cartQuantityExceeded' });
  });

  test.for([
    { code: 'notFound', overrides: { status: 'draft' } },
    { code: 'cartProductUnavailable', overrides: { status: 'hidden' } },
    { code: 'cartProductSoldOut', overrides: { stock: 0 } },
    { code: 'cartStockExceeded', overrides: { stock: 1 } },
  ] as const)('2 units of a product with $overrides are refused as $code', async ({ code, overrides }) => {
    const client = await createCartClient();
    const { id: productId } = await createProduct(context, overrides);
    expect(await client.addLine({ productId, qty: 2 })).toMatchObject({ code });
  });

  test('the per-member limit counts all options of a product', async () => {
    const client = await createCartClient();
    const { id: productId, options } = await createProduct(context, {
      perMemberLimit: 2,
      options: [{ label: 'S' }, { label: 'M' }],
    });
    await client.addLine({ productId, optionId: options[0]?.id, qty: 2 });
    expect(await client.addLine({ productId, optionId: options[1]?.id, qty: 1 })).toMatchObject({
      code: 'cartMemberLimitExceeded',
      details: { limit: 2 },
    });
  });

  test('a product with options needs one', async () => {
    const client = await createCartClient();
    expect(await client.addLine({ productId: optionProduct.id, qty: 1 })).toMatchObject({
      code: 'cartOptionRequired',
    });
  });

  test("another product's option is refused", async () => {
    const client = await createCartClient();
    expect(await client.addLine({ ...line, optionId: optionProduct.options[0]?.id })).toMatchObject({
      code: 'cartProductUnavailable',
    });
  });

  test('a full cart takes no new line', async () => {
    const client = await createCartClient();
    await client.mergeLines(fullCartLines);
    expect(await client.addLine(line)).toMatchObject({ code: 'cartFull' });
  });

  test('a full cart takes more units of a line that it has', async () => {
    const client = await createCartClient();
    await client.mergeLines(fullCartLines);
    expect(await client.addLine(fullCartLines[0])).toMatchObject({ lineCount: MAX_CART_LINE_COUNT });
  });

  test('concurrent additions do not exceed the line limit', async () => {
    const client = await createCartClient();
    await client.mergeLines([line, ...fullCartLines.slice(5)]);

    const responses = await Promise.all(fullCartLines.slice(0, 5).map(client.addLine));

    expect(responses.filter((response) => 'code' in response)).toMatchObject([{ code: 'cartFull' }]);
    expect(await client.getCart()).toMatchObject({ lineCount: MAX_CART_LINE_COUNT });
  });
});

describe('editing', () => {
  test('a higher quantity earns free shipping', async () => {
    const client = await createCartClient();
    await client.addLine(line);
    expect(await client.setQty(product.id, 3)).toMatchObject({
      listSubtotal: 45_000,
      shippingFee: 0,
      total: 36_000,
    });
  });

  test('free shipping counts only the selected lines', async () => {
    const client = await createCartClient();
    const sibling = await createProduct(context, { sellerId: product.sellerId });
    await client.mergeLines([line, { productId: sibling.id, qty: 1 }]);
    expect(await client.deselectLines([sibling.id])).toMatchObject({ lineCount: 2, total: 15_000 });
  });

  test("a removal leaves other members' carts alone", async () => {
    const [client, otherClient] = [await createCartClient(), await createCartClient()];
    await client.addLine(line);
    await otherClient.addLine(line);
    expect(await client.removeLines([product.id])).toMatchObject({ lineCount: 0 });
    expect(await otherClient.getCart()).toMatchObject({ lineCount: 1 });
  });
});

describe('lines that can no longer be ordered', () => {
  test('a line that sells out stays in the cart and leaves the total', async () => {
    const client = await createCartClient();
    const { id } = await createProduct(context, { stock: 1 });
    await client.addLine({ productId: id, qty: 1 });
    await runTransaction(context, (tx) => moveStock(tx, 'sale', [{ skuId: id, delta: -1 }]));
    expect(await client.getCart()).toMatchObject({ groups: [{ lines: [{ problem: 'soldOut' }] }], total: 0 });
  });

  test('a line whose option was removed is unavailable', async () => {
    const client = await createCartClient();
    const { id: productId, options } = await createProduct(context, { options: [{ label: 'S' }] });
    await client.addLine({ productId, optionId: options[0]?.id, qty: 1 });
    await db
      .updateTable('productOptions')
      .set({ isRemoved: true })
      .where('productId', '=', productId)
      .execute();
    announceCatalogChange(context, [productId]);
    expect(await client.getCart()).toMatchObject({ groups: [{ lines: [{ problem: 'unavailable' }] }] });
  });
});

describe('guests', () => {
  test("a guest's cart is priced like a member's", async () => {
    const client = await createCartClient();
    expect(await quoteGuestCart({ lines: [line], addedLine: line })).toEqual(
      await client.addLine({ ...line, qty: 2 }),
    );
  });

  test('a quote does not reveal a draft product', async () => {
    const draft = await createProduct(context, { status: 'draft' });
    expect(await quoteGuestCart({ lines: [{ productId: draft.id, qty: 1 }] })).toMatchObject({ groups: [] });
  });

  test('a merge keeps the larger quantity, however often it is repeated', async () => {
    const client = await createCartClient();
    await client.addLine({ ...line, qty: 2 });
    await client.mergeLines([{ ...line, qty: 3 }]);
    expect(await client.mergeLines([{ ...line, qty: 3 }])).toMatchObject({
      cart: { groups: [{ lines: [{ qty: 3 }] }] },
    });
  });

  test('a merge skips products and options that do not exist', async () => {
    const client = await createCartClient();
    const lines = [{ productId: randomUUID(), qty: 1 }, { ...line, optionId: randomUUID() }, line];
    expect(await client.mergeLines(lines)).toMatchObject({ cart: { lineCount: 1 } });
  });

  test('a merge reports the lines that do not fit', async () => {
    const client = await createCartClient();
    await client.addLine(line);
    expect(await client.mergeLines(fullCartLines)).toMatchObject({
      cart: { lineCount: MAX_CART_LINE_COUNT },
      overflowLineCount: 1,
    });
  });
});
