import { createBanner } from '@mall/dev-server/fixtures/banners';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createCardBenefit } from '@mall/dev-server/fixtures/card-benefits';
import { createCategory, createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

async function scrollToCard(page: Page, title: string): Promise<void> {
  await page.getByRole('link', { name: '무선청소기' }).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole('link', { name: title })).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('acceptance 2: Get coupon makes the coupon available, and a second tap says Already claimed', async ({
  page,
  server,
}) => {
  const product = await createProduct(server.context);
  await createCoupon(server.context, { name: '청소기 쿠폰', productScope: [product.id] });
  await signIn(page, await createUser(server.context));
  await page.goto(`/products/${product.id}`);

  await page.getByRole('button', { name: 'Get coupon' }).click();
  await page.getByRole('button', { name: 'Available' }).click();
  await expect(page.getByText('Already claimed')).toBeVisible();

  await page.goto('/coupons');
  await expect(page.getByRole('tab', { name: /Available/, selected: true })).toBeVisible();
  await expect(page.getByText('청소기 쿠폰')).toBeVisible();
});

test('acceptance 3: 50,000 won with a 5,000 coupon and a 10% card benefit up to 3,000 shows 42,000', async ({
  page,
  server,
}) => {
  const product = await createProduct(server.context, { salePrice: 50_000 });
  await createCoupon(server.context, { value: 5000, productScope: [product.id] });
  await createCardBenefit(server.context, { discountPercent: 10, maxDiscount: 3000 });
  await page.goto('/');

  await page.getByRole('link', { name: 'Maximum-benefit price 42,000 won' }).click();

  await expect(page.getByRole('group', { name: 'Maximum-benefit price 42,000 won' })).toBeVisible();
  await expect(page.getByText('-5,000 won')).toBeVisible();
  await expect(page.getByText('-3,000 won')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 4: a fast-ship item viewed at 14:00 on a Monday arrives on Tuesday', async ({
  page,
  server,
}) => {
  server.clock.set('2027-01-11T14:00:00+09:00');
  const product = await createProduct(server.context, { shippingType: 'fast' });
  await page.goto(`/products/${product.id}`);

  const screen = page.getByRole('main');
  await expect(screen.getByText('Fast ship')).toBeVisible();
  await expect(screen.getByText('Arrives tomorrow (Tue)')).toBeVisible();
});

test('a banner on Home opens its category', async ({ page, server }) => {
  const category = await createCategory(server.context, { englishName: 'Fresh food' });
  await createProduct(server.context, { title: '이천 햅쌀', categoryId: category.id });
  await createProduct(server.context, { title: '무선청소기' });
  await createBanner(server.context, { title: '산지 직송', linkKind: 'category', linkId: category.id });
  await page.goto('/');
  await expect(page.getByRole('link', { name: '무선청소기' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: '산지 직송' }).click();

  await expect(page.getByRole('heading', { name: 'Fresh food' })).toBeVisible();
  await expect(page.getByRole('main').getByRole('link')).toHaveText([/이천 햅쌀/]);
});

test('Home loads more deals as the shopper scrolls', async ({ page, server }) => {
  await createProduct(server.context, { title: '정가 상품' });
  await Promise.all(Array.from({ length: 20 }, () => createProduct(server.context, { listPrice: 90_000 })));
  await page.goto('/');

  await scrollToCard(page, '정가 상품');

  await expect(page.getByRole('button', { name: 'Show more' })).toBeHidden();
});

test('a recycled card opens the product that it shows', async ({ page, server }) => {
  const product = await createProduct(server.context, { title: '정가 상품' });
  await Promise.all(Array.from({ length: 19 }, () => createProduct(server.context, { listPrice: 90_000 })));
  await page.goto('/');
  await scrollToCard(page, '정가 상품');

  await page.getByRole('link', { name: '정가 상품' }).click();

  await expect(page).toHaveURL(`/products/${product.id}`);
});

test('a double click on a card opens its product once', async ({ page, server }) => {
  const product = await createProduct(server.context);
  await page.goto('/');

  await page.getByRole('link', { name: '무선청소기' }).dblclick();
  await expect(page).toHaveURL(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page).toHaveURL('/');
});

test('a product added to the cart while it is on air records that broadcast', async ({ page, server }) => {
  const product = await createProduct(server.context);
  const broadcast = await createBroadcast(server.context, { productIds: [product.id], startsInMinutes: -10 });
  await signIn(page, await createUser(server.context));
  await page.goto(`/products/${product.id}`);

  await page.getByRole('button', { name: 'Add to cart' }).click();

  await expect(page.getByRole('button', { name: 'Cart, 1' })).toBeVisible();
  const cartLines = await server.db.selectFrom('cartLines').select('broadcastId').execute();
  expect(cartLines).toEqual([{ broadcastId: broadcast.id }]);
});

test('a link to a hidden product says that it is not found', async ({ page, server }) => {
  const product = await createProduct(server.context, { status: 'hidden' });
  await page.goto(`/products/${product.id}`);
  await expect(page.getByText('Product not found')).toBeVisible();
});

test('a sold-out product says so and cannot be bought', async ({ page, server }) => {
  const product = await createProduct(server.context, { stock: 0 });
  await page.goto(`/products/${product.id}`);
  await expect(page.getByRole('main').getByText('Sold out').first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeHidden();
});

test('Home and an opened product stay readable after a restart without the API', async ({ page, server }) => {
  await createProduct(server.context, { description: '한 손으로 드는 무게' });
  await page.goto('/');
  await page.getByRole('link', { name: '무선청소기' }).click();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('한 손으로 드는 무게'));

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await page.getByRole('link', { name: '무선청소기' }).click();

  await expect(page.getByText('한 손으로 드는 무게')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeDisabled();
});
