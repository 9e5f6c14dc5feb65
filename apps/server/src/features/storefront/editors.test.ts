import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { addDays, getKstDay } from '@mall/core/time/kst';
import { createBanner } from '@mall/dev-server/fixtures/banners';
import { createCategory, createProduct } from '@mall/dev-server/fixtures/catalog';
import { createEditorClient } from '@mall/dev-server/testing/editor-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

const { context } = server;
const banners = await createEditorClient(server, 'banners');
const benefits = await createEditorClient(server, 'card-benefits');
const holidays = await createEditorClient(server, 'holidays');

async function getAsGuest(path) {
  return (await server.request('GET', path)).json();
}

async function getAsMerchandiser(path) {
  return (await server.request('GET', path, { as: banners.merchandiser })).json();
}

test('a draft is previewed as on sale, and stays hidden from shoppers', async () => {
  const { id } = await createProduct(context, { status: 'draft' });
  expect(await getAsMerchandiser(`/api/staff/products/${id}/preview`)).toMatchObject({
    offer: { id, isSoldOut: false },
  });
  expect(await getAsGuest(`/api/products/${id}`)).toMatchObject({ code: 'notFound' });
});

test('Home shows an edited banner at once', async () => {
  const category = await createCategory(context);
  const { id } = await createBanner(context, { linkKind: 'category', linkId: category.id });
  await getAsGuest('/api/home');
  await banners.edit(id, { title: '설 선물' });
  expect((await getAsGuest('/api/home')).banners).toContainEqual(
    expect.objectContaining({ id, title: '설 선물' }),
  );
});

test("a banner's link must name a record of its kind", async () => {
  const category = await createCategory(context);
  const { id } = await createBanner(context, { linkKind: 'category', linkId: category.id });
  expect((await banners.edit(id, { linkKind: 'event' })).json().fieldErrors).toMatchObject([
    { path: 'linkId' },
  ]);
});

test('a new card benefit lowers the maximum-benefit price at once', async () => {
  const { id } = await createProduct(context, { salePrice: 50_000 });
  await getAsGuest(`/api/products/${id}`);
  const validTo = addDuration(server.clock.now(), DAY_MS);
  await benefits.create({
    paymentMethod: 'card',
    discountPercent: 10,
    maxDiscount: 3000,
    minOrder: 0,
    validTo,
  });
  expect((await getAsGuest(`/api/products/${id}`)).offer.maxBenefit.price).toBe(47_000);
});

test('a new holiday moves a delivery date at once', async () => {
  const { id } = await createProduct(context);
  const { deliveryDate } = (await getAsGuest(`/api/products/${id}`)).offer;
  await holidays.create({ day: deliveryDate, name: '택배 없는 날' });
  expect((await getAsGuest(`/api/products/${id}`)).offer.deliveryDate).toBe(addDays(deliveryDate, 1));
});

test.for([
  { coveredDayCount: 90, isSufficient: true },
  { coveredDayCount: 89, isSufficient: false },
])('holidays that cover $coveredDayCount days are sufficient: $isSufficient', async (expected) => {
  await server.db.deleteFrom('holidays').execute();
  await holidays.create({
    day: addDays(getKstDay(server.clock.now()), expected.coveredDayCount),
    name: '임시 공휴일',
  });
  expect(await getAsMerchandiser('/api/staff/holiday-coverage')).toEqual(expected);
});
