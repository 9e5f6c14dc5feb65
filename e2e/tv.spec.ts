import { createUserWithPassword, TEST_PASSWORD } from '@mall/dev-server/fixtures/accounts';
import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { getFeedUrl } from '@mall/dev-server/looping-feed/routes';
import type { TestServer } from '@mall/dev-server/testing/test-server';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support/index.ts';
import { expectFramesToAdvance } from './support/video.ts';

async function scheduleProduct({ context }: TestServer, title: string, startsInMinutes: number) {
  const product = await createProduct(context, { title });
  return createBroadcast(context, { title: `${title} 방송`, productIds: [product.id], startsInMinutes });
}

async function signInBuyer(page: Page, { context }: TestServer) {
  const member = await createUser(context);
  await createAddress(context, member);
  await signIn(page, member);
}

async function payByCard(page: Page) {
  await page.getByRole('button', { name: 'Pay 50,000 won' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
}

function listOrders({ db }: TestServer) {
  return db.selectFrom('orders').select(['status', 'isPreorder', 'broadcastId']).execute();
}

test('acceptance 7: pre-ordering from an upcoming broadcast creates a paid order marked pre-order', async ({
  page,
  server,
}) => {
  const broadcast = await scheduleProduct(server, '햅쌀', 60);
  await signInBuyer(page, server);
  await page.goto('/tv');

  await page.getByRole('button', { name: 'Pre-order' }).click();
  await payByCard(page);

  await expect(page.getByRole('heading', { name: 'Your pre-order is placed' })).toBeVisible();
  expect(await listOrders(server)).toEqual([{ status: 'paid', isPreorder: true, broadcastId: broadcast.id }]);
});

test('acceptance 8: an ended broadcast still links to a purchasable product', async ({ page, server }) => {
  const broadcast = await scheduleProduct(server, '햅쌀', -24 * 60);
  await signInBuyer(page, server);
  await page.goto('/tv');

  await page.getByRole('radio', { name: 'Sun, Jan 10' }).click();
  await expect(page.getByRole('article')).toContainText('Ended');
  await page.getByRole('link', { name: '햅쌀' }).click();
  await page.getByRole('button', { name: 'Buy now' }).click();
  await payByCard(page);

  await expect(page.getByRole('heading', { name: 'Thank you for your order' })).toBeVisible();
  expect(await listOrders(server)).toEqual([
    { status: 'paid', isPreorder: false, broadcastId: broadcast.id },
  ]);
});

test('the timeline opens at now, and its states change with no refresh', async ({ page, server }) => {
  for (const hoursAgo of [5, 4, 3, 2, 1]) await scheduleProduct(server, '냄비', -hoursAgo * 60);
  await scheduleProduct(server, '햅쌀', -59);
  await scheduleProduct(server, '김치', 1);
  await page.clock.install();
  await page.goto('/tv');
  const current = page.getByRole('article', { name: '햅쌀' });
  const next = page.getByRole('article', { name: '김치' });
  await expect(current.getByText('ON AIR')).toBeInViewport();
  await expect(next).toContainText('Upcoming');
  await expectAccessible(page);

  server.clock.set('2027-01-11T14:01:00+09:00');
  await page.clock.fastForward('01:00');

  await expect(current).toContainText('Ended');
  await expect(next).toContainText('ON AIR');
});

test("Home plays the channel's stream once it is reachable, and unloads it when covered", async ({
  page,
  server,
}) => {
  await server.db
    .updateTable('channels')
    .set({ streamUrl: getFeedUrl('landscape', 'live') })
    .execute();
  await scheduleProduct(server, '햅쌀', -30);
  await page.route('**/live.m3u8', (route) => route.fulfill({ status: 404 }));
  await page.goto('/');
  await expect(page.getByText('Reconnecting')).toBeVisible();

  await page.unroute('**/live.m3u8');
  await expectFramesToAdvance(page.locator('video'));

  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('"When did you see it?" finds what was on last night', async ({ page, server }) => {
  await scheduleProduct(server, '햅쌀', -17 * 60);
  await scheduleProduct(server, '김치', -30);
  await page.goto('/seen-on-tv');
  await expect(page.getByRole('article')).toHaveText([/김치/]);

  await page.getByRole('radio', { name: 'Last night' }).click();
  await expect(page.getByRole('article')).toHaveText([/햅쌀/]);
});

test('a merchandiser fills a free slot without an overlap, then extends it', async ({ page, server }) => {
  await scheduleProduct(server, '햅쌀', 0);
  await scheduleProduct(server, '김치', 120);
  await signIn(page, await createUser(server.context, { role: 'merchandiser' }));
  await page.goto('/staff/schedule');

  await page.getByRole('button', { name: '15:00 – 16:00 is free' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('앙코르');
  await page.getByRole('textbox', { name: 'Length' }).fill('61');
  await page.getByRole('button', { name: /^Products,/ }).click();
  await page.getByRole('checkbox', { name: '햅쌀' }).click();
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('This overlaps “김치 방송”.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Length' }).fill('60');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Extend' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Extend' }).click();
  await expect(page.getByRole('textbox', { name: 'Length' })).toHaveValue('70');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '김치 방송' })).toContainText('16:10');
  await expectAccessible(page);
});

test('a guest who pre-orders far down the schedule signs in, reaches Checkout and returns to that row', async ({
  page,
  server,
}) => {
  for (let hour = 1; hour <= 9; hour++) await scheduleProduct(server, `상품 ${hour}`, hour * 60);
  const member = await createUserWithPassword(server.context);
  await page.goto('/tv');
  const preorderButton = page.getByRole('button', { name: 'Pre-order, 상품 9' });
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(preorderButton).toBeInViewport({ timeout: 500 });
  }).toPass();

  await preorderButton.click();
  // The schedule that sign-in refetches must differ, or the covered list does not update.
  await scheduleProduct(server, '추가 상품', 9 * 60 + 30);
  await page.getByRole('textbox', { name: 'Email' }).fill(member.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pay 50,000 won' })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(preorderButton).toBeInViewport();
});
