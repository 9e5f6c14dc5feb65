import { addDuration, HOUR_MS } from '@mall/core/time/durations';
import { createBanner } from '@mall/dev-server/fixtures/banners';
import { createCategory, createProduct, createSeller } from '@mall/dev-server/fixtures/catalog';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { announceCatalogChange } from '../catalog/catalog-changes.ts';

const server = await startTestServer();
const { context, db } = server;
afterAll(server.close);

const requestHome = () => server.request('GET', '/api/home');
const requestProduct = (productId: string) => server.request('GET', `/api/products/${productId}`);

test("Home's deals are sorted by discount and continue in the product list", async () => {
  for (const percent of range(1, 22)) {
    await createProduct(context, { listPrice: 10_000, salePrice: 10_000 - percent * 100 });
  }
  const { deals } = (await requestHome()).json();
  const nextPage = await server.request('GET', '/api/products', {
    query: { sort: 'discount', cursor: deals.nextCursor },
  });

  expect(deals.items).toMatchObject(range(21, 1, -1).map((discountPercent) => ({ discountPercent })));
  expect(nextPage.json().items[0].discountPercent).toBe(1);
});

describe('banners', () => {
  beforeEach(async () => {
    await db.deleteFrom('banners').execute();
  });

  test('are ordered by position', async () => {
    const { id: linkId } = await createCategory(context);
    await createBanner(context, { title: 'second', position: 2, linkKind: 'category', linkId });
    await createBanner(context, { title: 'first', position: 1, linkKind: 'category', linkId });
    expect((await requestHome()).json().banners).toMatchObject([{ title: 'first' }, { title: 'second' }]);
  });

  test('show from their start until just before their end', async () => {
    const { id: linkId } = await createProduct(context);
    const startsAt = addDuration(context.clock.now(), HOUR_MS);
    const endsAt = addDuration(startsAt, HOUR_MS);
    await createBanner(context, { linkKind: 'product', linkId, startsAt, endsAt });

    expect((await requestHome()).json().banners).toEqual([]);
    server.clock.set(startsAt);
    expect((await requestHome()).json().banners).toMatchObject([{ linkId }]);
    server.clock.set(endsAt);
    expect((await requestHome()).json().banners).toEqual([]);
  });

  test('that link to a hidden product are left out', async () => {
    const { id: linkId } = await createProduct(context, { status: 'hidden' });
    await createBanner(context, { linkKind: 'product', linkId });
    expect((await requestHome()).json().banners).toEqual([]);
  });
});

describe('Product Detail', () => {
  test("has the description, options and the seller's business details", async () => {
    const seller = await createSeller(context, { businessNumber: '000-11-22222' });
    const options = [{ label: '10kg' }, { label: '20kg', extraPrice: 33_000 }];
    const { id } = await createProduct(context, { description: '당일 도정', sellerId: seller.id, options });
    expect((await requestProduct(id)).json()).toMatchObject({
      description: '당일 도정',
      offer: { options },
      seller: { businessNumber: '000-11-22222' },
    });
  });

  test.for(['draft', 'hidden'] as const)('of a %s product is not found', async (status) => {
    const { id } = await createProduct(context, { status });
    expect((await requestProduct(id)).json().code).toBe('notFound');
  });

  test('of a product without stock says that it is sold out', async () => {
    const { id } = await createProduct(context, { stock: 0 });
    expect((await requestProduct(id)).json().offer.isSoldOut).toBe(true);
  });

  test('shows an edit made after it was cached', async () => {
    const { id } = await createProduct(context);
    await requestProduct(id);
    await db.updateTable('products').set({ description: '새 설명' }).where('id', '=', id).execute();
    announceCatalogChange(context, [id]);
    expect((await requestProduct(id)).json().description).toBe('새 설명');
  });
});
