import type { ProductPage } from '@mall/core/contract/search';
import { PRODUCT_SORTS } from '@mall/core/search/listing-options';
import { addDuration, DAY_MS, HOUR_MS } from '@mall/core/time/durations';
import { createCategory, createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { announceCatalogChange } from '../catalog/catalog-changes.ts';

const server = await startTestServer();
const { context, db } = server;
afterAll(server.close);

async function getPage(query: Record<string, string>) {
  return (await server.request('GET', '/api/products', { query })).json<ProductPage>();
}

/** Follows the cursors to the last page. */
async function listTitles(query: Record<string, string>): Promise<string[]> {
  const { items, nextCursor } = await getPage(query);
  const laterTitles = nextCursor ? await listTitles({ ...query, cursor: nextCursor }) : [];
  return [...items.map((card) => card.title), ...laterTitles];
}

async function createCategoryWith(products: Parameters<typeof createProduct>[1][]) {
  const { id: categoryId } = await createCategory(context);
  for (const product of products) await createProduct(context, { categoryId, ...product });
  return categoryId;
}

beforeAll(async () => {
  const titles = [
    '미르 무선청소기 Pro',
    '스탠드 김치냉장고',
    '뚜껑형 김치 냉장고',
    '이천 햅쌀 10kg',
    '전기밥솥',
    'Café 원두'.normalize('NFD'),
    '순면 100% 수건',
    'USB_C 케이블',
    `27" 모니터 'A급'`,
  ];
  await createCategoryWith(titles.map((title) => ({ title })));
});

describe('matching', () => {
  test.for([
    { q: '청소기', expected: ['미르 무선청소기 Pro'] },
    { q: '김치 냉장고', expected: ['뚜껑형 김치 냉장고', '스탠드 김치냉장고'] },
    { q: '김치냉장고', expected: ['뚜껑형 김치 냉장고', '스탠드 김치냉장고'] },
    { q: '쌀', expected: ['이천 햅쌀 10kg'] },
    { q: '청소기 미르', expected: ['미르 무선청소기 Pro'] },
    { q: '청소기 햅쌀', expected: [] },
    { q: '\u200b 햅쌀', expected: ['이천 햅쌀 10kg'] },
    { q: 'pRO', expected: ['미르 무선청소기 Pro'] },
    { q: 'ＰＲＯ', expected: ['미르 무선청소기 Pro'] },
    { q: '10㎏', expected: ['이천 햅쌀 10kg'] },
    { q: '햅쌀'.normalize('NFD'), expected: ['이천 햅쌀 10kg'] },
    { q: '원두 CAFE', expected: ['Café 원두'.normalize('NFD')] },
    { q: 'ㅊㅅㄱ', expected: ['미르 무선청소기 Pro'] },
    { q: 'ㅈㄱㅄ', expected: ['전기밥솥'] },
    { q: '%', expected: ['순면 100% 수건'] },
    { q: '_', expected: ['USB_C 케이블'] },
    { q: '"', expected: [`27" 모니터 'A급'`] },
    { q: "'", expected: [`27" 모니터 'A급'`] },
    { q: '\\', expected: [] },
  ])('$q finds $expected', async ({ q, expected }) => {
    expect((await listTitles({ q })).toSorted()).toEqual(expected);
  });

  test('rlacl finds nothing and offers 김치', async () => {
    expect(await getPage({ q: 'rlacl' })).toEqual({ items: [], nextCursor: null, correctedQuery: '김치' });
  });

  test('a correction that would also find nothing is not offered', async () => {
    expect((await getPage({ q: 'tkrhk' })).correctedQuery).toBeNull();
  });

  test('relevance puts a word that ends with the query before one that only contains it', async () => {
    await createCategoryWith([{ title: '만두찜기' }, { title: '왕만두 6봉' }]);
    expect(await listTitles({ q: '만두', limit: '1' })).toEqual(['왕만두 6봉', '만두찜기']);
  });

  test.for(['1', '2', '3', '20'])('relevance keeps that order across pages of %s', async (limit) => {
    const categoryId = await createCategoryWith(
      ['호떡믹스', '꿀호떡', '호떡믹스', '꿀호떡', '호떡믹스'].map((title) => ({ title })),
    );
    expect(await listTitles({ q: '호떡', categoryId, limit })).toEqual([
      '꿀호떡',
      '꿀호떡',
      '호떡믹스',
      '호떡믹스',
      '호떡믹스',
    ]);
  });

  test('paging through any search gives exactly the titles that contain every word', async () => {
    const word = fc.string({ unit: fc.constantFrom('갸', '냐', '댜'), minLength: 1, maxLength: 3 });
    const phrase = fc.array(word, { minLength: 1, maxLength: 3 });
    const titles = (await fc.sample(phrase, 30)).map((words) => words.join(' '));
    await createCategoryWith(titles.map((title) => ({ title })));

    await fc.assert(
      fc.property(phrase, fc.constantFrom(...PRODUCT_SORTS), async (words, sort) => {
        const expected = titles.filter((title) =>
          words.every((part) => title.replaceAll(' ', '').includes(part)),
        );
        const actual = await listTitles({ q: words.join(' '), sort, limit: '7' });
        expect(actual.toSorted()).toEqual(expected.toSorted());
      }),
      { numRuns: 40 },
    );
  });
});

describe('the index', () => {
  test('follows a title that plain SQL changed', async () => {
    const { id } = await createProduct(context, { title: '가습기' });
    await db.updateTable('products').set({ title: '제습기' }).where('id', '=', id).execute();
    expect(await listTitles({ q: '가습기' })).toEqual([]);
    expect(await listTitles({ q: '제습기' })).toEqual(['제습기']);
  });

  test('lists sold-out products, but not drafts or hidden ones', async () => {
    const statuses = ['soldOut', 'draft', 'hidden'] as const;
    const categoryId = await createCategoryWith(statuses.map((status) => ({ status })));
    expect(await getPage({ categoryId, limit: '1' })).toMatchObject({
      items: [{ isSoldOut: true }],
      nextCursor: null,
    });
  });

  test('drops a product that becomes hidden', async () => {
    const { id } = await createProduct(context, { title: '선풍기' });
    await db.updateTable('products').set({ status: 'hidden' }).where('id', '=', id).execute();
    expect(
      await db.selectFrom('productListings').select('productId').where('productId', '=', id).execute(),
    ).toEqual([]);
  });

  test('a catalogue edit reaches a page that was cached', async () => {
    const { id } = await createProduct(context, { title: '온풍기', status: 'draft' });
    await getPage({ q: '온풍기' });
    await db.updateTable('products').set({ status: 'onSale' }).where('id', '=', id).execute();
    announceCatalogChange(context, [id]);
    expect(await listTitles({ q: '온풍기' })).toEqual(['온풍기']);
  });
});

describe('filters', () => {
  test('category', async () => {
    await createCategoryWith([{ title: '등산 양말' }]);
    const categoryId = await createCategoryWith([{ title: '수면 양말' }]);
    expect(await listTitles({ q: '양말', categoryId })).toEqual(['수면 양말']);
  });

  test('fast ship', async () => {
    await createCategoryWith([{ title: '장우산' }, { title: '골프우산', shippingType: 'standard' }]);
    expect(await listTitles({ q: '우산', fastShip: 'true' })).toEqual(['장우산']);
  });

  test('on air holds from the start of a broadcast until just before its end', async () => {
    const product = await createProduct(context, { title: '방송 갈비탕' });
    const startsAt = addDuration(context.clock.now(), HOUR_MS);
    const endsAt = addDuration(startsAt, HOUR_MS);
    const broadcast = await db
      .insertInto('broadcasts')
      .values({ title: '특집', channel: 'tv', startsAt, endsAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await db
      .insertInto('broadcastProducts')
      .values({ broadcastId: broadcast.id, productId: product.id, position: 0 })
      .execute();

    expect(await listTitles({ onAir: 'true' })).toEqual([]);
    server.clock.set(startsAt);
    expect(await listTitles({ onAir: 'true' })).toEqual(['방송 갈비탕']);
    server.clock.set(endsAt);
    expect(await listTitles({ onAir: 'true' })).toEqual([]);
  });
});

describe('sorting', () => {
  test.for([
    { sort: 'priceAsc', expected: ['A', 'B', 'C'] },
    { sort: 'priceDesc', expected: ['C', 'B', 'A'] },
    { sort: 'discount', expected: ['B', 'C', 'A'] },
    { sort: 'newest', expected: ['C', 'A', 'B'] },
  ])('by $sort', async ({ sort, expected }) => {
    const categoryId = await createCategoryWith([
      { title: 'A', listPrice: 1000, salePrice: 1000, createdAt: '2027-01-02' },
      { title: 'B', listPrice: 9000, salePrice: 2000, createdAt: '2027-01-01' },
      { title: 'C', listPrice: 4000, salePrice: 3000, createdAt: '2027-01-03' },
    ]);
    expect(await listTitles({ categoryId, sort, limit: '2' })).toEqual(expected);
  });

  test('popularity counts the units paid for in the last seven days', async () => {
    const { id: categoryId } = await createCategory(context);
    const buyer = await createUser(context);
    async function orderNewProduct(title: string, qty: number, authorization = 'approve') {
      const product = await createProduct(context, { title, categoryId });
      await createOrder(context, buyer, [{ productId: product.id, qty }], { authorization });
    }
    await orderNewProduct('last week', 9);
    await server.runDueJobs();
    server.clock.set(addDuration(context.clock.now(), 8 * DAY_MS));
    await orderNewProduct('declined', 9, 'decline');
    await orderNewProduct('one unit', 1);
    await orderNewProduct('two units', 2);
    await server.runDueJobs();

    const titles = await listTitles({ categoryId, sort: 'popularity' });
    expect(titles.slice(0, 2)).toEqual(['two units', 'one unit']);
  });
});

describe('45 products at one price', () => {
  const titles = range(10, 55).map((number) => `균일가 ${number}`);
  beforeAll(async () => {
    await createCategoryWith(titles.map((title) => ({ title })));
  });

  test.for(PRODUCT_SORTS)('appear once each when sorted by %s', async (sort) => {
    expect((await listTitles({ q: '균일가', sort })).toSorted()).toEqual(titles);
  });
});

describe('suggestions', () => {
  test.for([
    { q: '청소', keyword: '무선청소기' },
    { q: '청ㅅ', keyword: '무선청소기' },
    { q: '청속', keyword: '무선청소기' },
    { q: '이천 햅', keyword: '이천 햅쌀' },
    { q: 'qkqthx', keyword: '전기밥솥' },
  ])('$q completes to $keyword', async ({ q, keyword }) => {
    const response = await server.request('GET', '/api/search/suggestions', { query: { q } });
    expect(response.json().keywords).toEqual([keyword]);
  });

  test('name the matching products', async () => {
    const response = await server.request('GET', '/api/search/suggestions', { query: { q: '햅' } });
    expect(response.json().products).toEqual([
      { id: expect.any(String), title: '이천 햅쌀 10kg', image: null },
    ]);
  });
});

test.for(['cursor=abc', 'sort=cheapest', 'categoryId=1', 'q=%00', `q=${'a'.repeat(101)}`])(
  'the query string %s is refused',
  async (queryString) => {
    const response = await server.request('GET', `/api/products?${queryString}`);
    expect(response.json().code).toBe('invalidInput');
  },
);
