import { randomUUID } from 'node:crypto';
import { createCategory, createProduct, createSeller } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createEditorClient } from '@mall/dev-server/testing/editor-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

const { context } = server;
const products = await createEditorClient(server, 'products');
const sellers = await createEditorClient(server, 'sellers');
const categories = await createEditorClient(server, 'categories');

async function getOffer(productId) {
  return (await server.request('GET', `/api/products/${productId}`)).json().offer;
}

function adjustStock({ id }, adjustment, idempotencyKey?) {
  return server.request('POST', `/api/staff/products/${id}/stock-adjustments`, {
    as: products.merchandiser,
    body: { skuId: id, reason: '입고', ...adjustment },
    idempotencyKey,
  });
}

async function buildProductInput(overrides) {
  const { id } = await createProduct(context);
  return { ...(await products.load(id)), code: randomUUID(), ...overrides };
}

describe('every editor', () => {
  test('a repeated creation returns the first record', async () => {
    const input = { name: '주방', englishName: 'Kitchen', image: null, position: 0 };
    const key = randomUUID();
    const [first, second] = await Promise.all([categories.create(input, key), categories.create(input, key)]);
    expect(first.json()).toMatchObject(input);
    expect(second.json()).toEqual(first.json());
  });

  test('of two concurrent saves of one version, exactly one is stored', async () => {
    const seller = await createSeller(context);
    const responses = await Promise.all(
      ['서울', '부산'].map((address) => sellers.save(seller.id, { ...seller, address })),
    );
    const [saved, refused] = responses.toSorted((first, second) => first.statusCode - second.statusCode);
    expect(refused.json().code).toBe('versionConflict');
    expect(await sellers.load(seller.id)).toEqual({ ...saved.json(), version: 2 });
  });

  test('saving a deleted record is not found', async () => {
    const seller = await createSeller(context);
    await sellers.remove(seller.id);
    expect((await sellers.save(seller.id, seller)).json().code).toBe('notFound');
  });

  test('a duplicate value is refused at its field', async () => {
    const [first, second] = [await createSeller(context), await createSeller(context)];
    const response = await sellers.edit(second.id, { name: first.name });
    expect(response.json()).toMatchObject({ code: 'duplicateValue', fieldErrors: [{ path: 'name' }] });
  });

  test('an unknown reference is refused at its field', async () => {
    const response = await products.create(await buildProductInput({ sellerId: randomUUID() }));
    expect(response.json()).toMatchObject({ code: 'invalidInput', fieldErrors: [{ path: 'sellerId' }] });
  });

  test('a record in use is not deleted', async () => {
    const { sellerId } = await createProduct(context);
    expect((await sellers.remove(sellerId)).json().code).toBe('recordInUse');
  });
});

test("a seller's numbers are read as people type them", async () => {
  const { id } = await createSeller(context);
  const response = await sellers.edit(id, { businessNumber: ' 123 45 67890', phone: '1588-0000' });
  expect(response.json()).toMatchObject({ businessNumber: '123-45-67890', phone: '15880000' });
});

test('shoppers see a renamed category at once', async () => {
  const { id } = await createCategory(context);
  await server.request('GET', '/api/categories');
  await categories.edit(id, { name: '캠핑' });
  const response = await server.request('GET', '/api/categories');
  expect(response.json()).toContainEqual(expect.objectContaining({ id, name: '캠핑' }));
});

describe('products', () => {
  test('shoppers see a new price at once', async () => {
    const { id } = await createProduct(context);
    await getOffer(id);
    await products.edit(id, { salePrice: 39_000 });
    expect(await getOffer(id)).toMatchObject({ salePrice: 39_000 });
  });

  test('a sale price above the list price is refused', async () => {
    const { id, listPrice } = await createProduct(context);
    const response = await products.edit(id, { salePrice: listPrice + 1 });
    expect(response.json().fieldErrors).toMatchObject([{ path: 'salePrice' }]);
  });

  test('each option of a new product gets its opening stock', async () => {
    const options = [
      { label: 'S', extraPrice: 0, openingStock: 3 },
      { label: 'L', extraPrice: 1000, openingStock: 5 },
    ];
    const response = await products.create(await buildProductInput({ options }));
    expect(response.json()).toMatchObject({ stock: 8, options: [{ stock: 3 }, { stock: 5 }] });
  });

  test('two options can swap their labels in one save', async () => {
    const {
      id,
      options: [small, large],
    } = await createProduct(context, { options: [{ label: 'S' }, { label: 'L' }] });
    const response = await products.edit(id, {
      options: [
        { ...small, label: 'L' },
        { ...large, label: 'S' },
      ],
    });
    expect(response.json().options).toMatchObject([
      { id: small.id, label: 'L' },
      { id: large.id, label: 'S' },
    ]);
  });

  test('renamed and reordered options keep their stock', async () => {
    const {
      id,
      options: [small, large],
    } = await createProduct(context, {
      options: [
        { label: 'S', stock: 3 },
        { label: 'L', stock: 5 },
      ],
    });
    const response = await products.edit(id, { options: [{ ...large, label: 'XL' }, small] });
    expect(response.json().options).toMatchObject([
      { id: large.id, label: 'XL', stock: 5 },
      { id: small.id, stock: 3 },
    ]);
  });

  test('a removed option is no longer offered or counted', async () => {
    const { id, options } = await createProduct(context, { options: [{ label: 'S' }, { label: 'L' }] });
    const response = await products.edit(id, { options: [options[0]] });
    expect(response.json().stock).toBe(100);
    expect((await getOffer(id)).options).toMatchObject([{ label: 'S' }]);
  });

  test('adding the label of a removed option restores that option', async () => {
    const { id, options } = await createProduct(context, { options: [{ label: 'S', stock: 3 }] });
    await products.edit(id, { options: [] });
    const response = await products.edit(id, { options: [{ label: 'S', extraPrice: 0 }] });
    expect(response.json()).toMatchObject({ stock: 3, options: [{ id: options[0].id }] });
  });

  test("another product's option is refused", async () => {
    const other = await createProduct(context, { options: [{ label: 'S' }] });
    const { id } = await createProduct(context);
    expect((await products.edit(id, { options: other.options })).json().code).toBe('invalidInput');
  });

  test('an unused product is deleted with its options and stock', async () => {
    const product = await createProduct(context, { options: [{ label: 'S' }] });
    await adjustStock(product, { skuId: product.options[0].id, delta: 1 });
    await products.remove(product.id);
    expect(await products.load(product.id)).toMatchObject({ code: 'notFound' });
  });

  test('an ordered product is not deleted and keeps its stock', async () => {
    const { id } = await createProduct(context);
    await createOrder(context, await createUser(context), [{ productId: id }]);
    expect((await products.remove(id)).json().code).toBe('recordInUse');
    expect(await products.load(id)).toMatchObject({ stock: 99 });
  });
});

describe('stock', () => {
  test('an editor opens at stock 100, 30 sell, the title is saved: stock 70', async () => {
    const { id } = await createProduct(context, { stock: 100 });
    const opened = await products.load(id);
    await createOrder(context, await createUser(context), [{ productId: id, qty: 30 }]);
    const response = await products.save(id, { ...opened, title: '새 이름', openingStock: 100 });
    expect(response.json()).toMatchObject({ title: '새 이름', stock: 70 });
  });

  test('a repeated adjustment applies once', async () => {
    const product = await createProduct(context, { stock: 100 });
    const key = randomUUID();
    await Promise.all([adjustStock(product, { delta: 20 }, key), adjustStock(product, { delta: 20 }, key)]);
    expect(await products.load(product.id)).toMatchObject({ stock: 120 });
  });

  test('an adjustment below zero is refused with the current stock', async () => {
    const response = await adjustStock(await createProduct(context, { stock: 4 }), { delta: -5 });
    expect(response.json()).toMatchObject({ code: 'stockBelowZero', details: { stock: 4 } });
  });

  test('shoppers see a restock at once', async () => {
    const product = await createProduct(context, { stock: 0 });
    await getOffer(product.id);
    await adjustStock(product, { delta: 50 });
    expect(await getOffer(product.id)).toMatchObject({ isSoldOut: false });
  });

  test('the history lists adjustments, newest first', async () => {
    const product = await createProduct(context, { stock: 10 });
    await adjustStock(product, { delta: 20 });
    await adjustStock(product, { delta: -2, reason: '파손' });
    const response = await server.request('GET', `/api/staff/products/${product.id}/stock-adjustments`, {
      as: products.merchandiser,
    });
    expect(response.json().items).toMatchObject([
      { delta: -2, stockAfter: 28, reason: '파손', staffName: products.merchandiser.name },
      { delta: 20, stockAfter: 30 },
    ]);
  });
});

describe('product search', async () => {
  await createProduct(context, { code: 'KIM-1', title: '포기김치 10kg' });
  await createProduct(context, { code: 'KIM-2', title: '총각김치 3KG', status: 'draft' });
  await createProduct(context, { code: 'REF-1', title: '김치냉장고', status: 'hidden' });

  test.for([
    { query: { search: '김치' }, codes: ['KIM-1', 'KIM-2', 'REF-1'] },
    { query: { search: 'kg 김치' }, codes: ['KIM-1', 'KIM-2'] },
    { query: { search: 'ref-' }, codes: ['REF-1'] },
    { query: { search: '김치', status: 'draft' }, codes: ['KIM-2'] },
    { query: { search: '%' }, codes: [] },
  ])('$query finds $codes', async ({ query, codes }) => {
    const { items } = (await products.list(query)).json();
    expect(items.map(({ code }) => code).toSorted()).toEqual(codes);
  });

  test('its pages hold each match once', async () => {
    const query = { search: '김치', limit: '2' };
    const firstPage = (await products.list(query)).json();
    const lastPage = (await products.list({ ...query, cursor: firstPage.nextCursor })).json();
    const codes = [...firstPage.items, ...lastPage.items].map(({ code }) => code);
    expect(codes.toSorted()).toEqual(['KIM-1', 'KIM-2', 'REF-1']);
  });
});
