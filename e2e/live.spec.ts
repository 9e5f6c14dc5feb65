import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createLiveStream, createScheduledStream } from '@mall/dev-server/fixtures/live';
import { createUser } from '@mall/dev-server/fixtures/users';
import { getFeedUrl } from '@mall/dev-server/looping-feed/routes';
import { updateControls } from '@mall/server/features/live/controls';
import { endStream, startStream } from '@mall/server/features/live/lifecycle';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support/index.ts';
import { expectFramesToAdvance, getPlaybackSeconds } from './support/video.ts';

async function sendChat(page: Page, text: string) {
  await page.getByLabel('Chat message').fill(text);
  await page.getByLabel('Chat message').press('Enter');
}

async function expectVideoAboveCheckout(page: Page) {
  const getBounds = (element: Element) => element.getBoundingClientRect();
  const heading = await page.getByRole('heading', { name: 'Checkout' }).evaluate(getBounds);
  const video = await page.locator('video').evaluate(getBounds);
  expect(video.bottom).toBeLessThanOrEqual(heading.top);
  expect(video.height).toBeGreaterThan(300);
}

test('two viewers chat, and one buys the pinned product while the video plays', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { context } = server;
  const [kettle, pan] = [
    await createProduct(context, { title: 'Kettle' }),
    await createProduct(context, { title: 'Pan', stock: 1 }),
  ];
  const { id } = await createLiveStream(context, { productIds: [kettle.id, pan.id] });
  const buyer = await createUser(context, { name: '박서연' });
  await createAddress(context, buyer);
  const otherPage = await openSecondBrowser();
  await signIn(page, buyer);
  await signIn(otherPage, await createUser(context));
  await Promise.all([page.goto(`/live/${id}`), otherPage.goto(`/live/${id}`)]);
  await expectFramesToAdvance(page.locator('video'));
  await expect(page.getByText('2 watching')).toBeVisible();

  await sendChat(page, '3시 발송 되나요?');
  await expect(otherPage.getByRole('log')).toContainText('박*연 3시 발송 되나요?');
  await sendChat(otherPage, '저도 궁금해요');
  await expect(page.getByRole('log')).toContainText('저도 궁금해요');
  await otherPage.getByRole('button', { name: 'Send a heart' }).click();
  await expect(page.getByRole('button', { name: 'Send a heart' })).toHaveText('1');

  await updateControls(context, id, { pinnedProductId: pan.id });
  await expect(page.getByRole('link', { name: /Pan/ })).toContainText('Now showing');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Buy, Pan' }).click();
  await expectVideoAboveCheckout(page);
  await page.getByRole('button', { name: 'Pay 50,000 won' }).click();
  await expect(page.locator('video')).toBeVisible();
  await expectFramesToAdvance(page.locator('video'));
  await page.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Thank you for your order' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: 'Sold out, Pan' })).toBeDisabled();
  expect(await server.db.selectFrom('orders').select(['status', 'liveStreamId']).execute()).toEqual([
    { status: 'paid', liveStreamId: id },
  ]);
});

test('a guest opens a replay at its product, and the mini-player follows to Product Detail', async ({
  page,
  server,
}) => {
  const { context } = server;
  const product = await createProduct(context, { title: 'Pan' });
  const { id } = await createLiveStream(context, {
    productIds: [product.id],
    replayUrl: getFeedUrl('portrait', 'replay'),
  });
  server.clock.advance(90_000);
  await updateControls(context, id, { pinnedProductId: product.id });
  await endStream(context, id);

  await page.goto(`/products/${product.id}`);
  await page.getByRole('link', { name: /See it in the live replay/ }).click();
  await expectFramesToAdvance(page.locator('video'));
  expect(await getPlaybackSeconds(page.locator('video'))).toBeGreaterThan(90);

  await page.getByRole('link', { name: /Pan/ }).click();
  const miniPlayer = page.getByRole('complementary', { name: 'Live' });
  await expectFramesToAdvance(miniPlayer.locator('video'));
  expect(await getPlaybackSeconds(miniPlayer.locator('video'))).toBeGreaterThan(90);

  await page.getByRole('button', { name: 'Return to the stream' }).click();
  await expect(miniPlayer).toBeHidden();
  await expectFramesToAdvance(page.locator('video'));
});

test('the mini-player closes when its stream ends', async ({ page, server }) => {
  const product = await createProduct(server.context, { title: 'Pan' });
  const { id } = await createLiveStream(server.context, { productIds: [product.id] });
  const miniPlayer = page.getByRole('complementary', { name: 'Live' });
  await page.goto(`/live/${id}`);
  await expect(page.getByText('1 watching')).toBeVisible();
  await page.getByRole('link', { name: /Pan/ }).click();
  await expectFramesToAdvance(miniPlayer.locator('video'));

  await endStream(server.context, id);
  await expect(miniPlayer).toBeHidden();
});

test('a member sets an alarm, sees the stream start, and is told that it left no replay', async ({
  page,
  server,
}) => {
  const { id } = await createScheduledStream(server.context, { title: 'Kitchen show' });
  await signIn(page, await createUser(server.context));
  await page.goto('/live');
  await page.getByRole('button', { name: 'Notify me, Kitchen show' }).click();
  await expect(page.getByRole('button', { name: 'Alarm set, Kitchen show' })).toBeVisible();
  await page.getByRole('link', { name: /Kitchen show/ }).click();
  await expect(page.getByText(/^Starts today/)).toBeVisible();

  await startStream(server.context, id);
  await server.runQueuedJobs();
  await expect(page.getByTestId('notification-banner')).toContainText('Kitchen show');
  await expectFramesToAdvance(page.locator('video'));

  await endStream(server.context, id);
  await expect(page.getByText('It has no replay.')).toBeVisible();
});

test("the host's pin, notice, coupon and mute reach a viewer", async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { id, host } = await createLiveStream(server.context);
  const hostPage = await openSecondBrowser({ viewport: { width: 1280, height: 800 } });
  await signIn(hostPage, host);
  await signIn(page, await createUser(server.context));
  await Promise.all([hostPage.goto(`/staff/live/${id}`), page.goto(`/live/${id}`)]);

  await hostPage.getByRole('button', { name: /^Pin,/ }).click();
  await expect(page.getByText('Now showing')).toBeVisible();

  await hostPage.getByRole('button', { name: 'Set notice' }).click();
  await hostPage.getByRole('textbox', { name: 'Notice' }).fill('Free shipping today');
  await hostPage.getByRole('dialog').getByRole('button', { name: 'Set notice' }).click();
  await expect(page.getByText('Free shipping today')).toBeVisible();

  await sendChat(page, 'Spam');
  await hostPage.getByRole('button', { name: 'Delete and mute, Spam' }).click();
  await hostPage.getByRole('button', { name: 'Delete and mute', exact: true }).click();
  await expect(hostPage.getByRole('button', { name: 'Unmute' })).toBeVisible();
  await expect(page.getByRole('log')).not.toContainText('Spam');

  await hostPage.getByRole('button', { name: 'Drop a coupon' }).click();
  await hostPage.getByRole('dialog').getByRole('button', { name: 'Drop a coupon' }).click();
  await page.getByRole('button', { name: 'Open the first-come offer' }).click();
  await page.getByRole('button', { name: /Get coupon/ }).click();
  await expect.poll(() => server.db.selectFrom('userCoupons').select('id').execute()).toHaveLength(1);
});
