import { cp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { addServiceWorker } from '../scripts/add-service-worker.ts';
import { DEV_WEB_DIRECTORY } from './support/export-dev-app.ts';
import { expect, expectAccessible, signIn, test } from './support/index.ts';
import { selectTab } from './support/select-tab.ts';

const BANNER_TEXT = "You're offline. Showing saved content.";
const OFFLINE_REASON = 'Needs a connection';
const webDirectory = path.join(tmpdir(), `onshop-offline-${process.pid}`);

test.describe.configure({ mode: 'default' });
test.use({ serverOptions: { webDirectory } });

test.beforeAll(async () => {
  await cp(DEV_WEB_DIRECTORY, webDirectory, { recursive: true });
  await addServiceWorker(webDirectory);
});

test.afterAll(() => rm(webDirectory, { recursive: true }));

async function signInWithCart(page, server) {
  const member = await createUser(server.context);
  const product = await createProduct(server.context, { title: '햅쌀' });
  await createAddress(server.context, member);
  await server.request('POST', '/api/cart/lines', { as: member, body: { productId: product.id, qty: 1 } });
  await signIn(page, member);
  return { member, product };
}

function readStorage(page) {
  return page.evaluate(() => Object.values(localStorage).join());
}

/** Waits until the app's files and the queries with these first key elements are on the device. */
async function waitUntilStored(page, resources) {
  await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
  for (const resource of resources)
    await expect.poll(() => readStorage(page)).toContain(`"queryKey":["${resource}"`);
}

async function expectBlockedOffline(button) {
  await expect(button).toBeDisabled();
  await expect(button).toContainText(OFFLINE_REASON);
}

test('acceptance 12: in airplane mode the cart is viewable, and Pay is disabled under a banner', async ({
  page,
  context,
  server,
}) => {
  await signInWithCart(page, server);
  const payButton = page.getByRole('button', { name: 'Pay 50,000 won' });
  const checkoutButton = page.getByRole('button', { name: 'Check out' });
  await page.goto('/cart');
  await checkoutButton.click();
  await expect(payButton).toBeEnabled();
  await waitUntilStored(page, ['cart']);

  await context.setOffline(true);
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expectBlockedOffline(payButton);

  await page.goto('/cart');
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expect(page.getByRole('group', { name: '햅쌀' })).toContainText('50,000');
  await expect(page.getByRole('button', { name: 'Remove 햅쌀' })).toBeDisabled();
  await expectBlockedOffline(checkoutButton);
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByText(BANNER_TEXT)).toBeHidden();
  await expect(checkoutButton).toBeEnabled();
});

test('a cold start with no network shows the stored schedule and catalogue read-only', async ({
  page,
  context,
  server,
}) => {
  const { product } = await signInWithCart(page, server);
  await createCoupon(server.context, { productScope: [product.id] });
  await createBroadcast(server.context, {
    title: '햅쌀 방송',
    productIds: [product.id],
    startsInMinutes: 60,
  });
  const productLink = page.getByRole('link', { name: 'Maximum-benefit price' }).last();
  await page.goto('/tv');
  await expect(page.getByRole('button', { name: 'Pre-order' })).toBeEnabled();
  await selectTab(page, 'Home');
  await waitUntilStored(page, ['home']);
  await productLink.click();
  await waitUntilStored(page, ['products']);

  await context.setOffline(true);
  await page.goto('/tv');

  await expect(page.getByText(BANNER_TEXT)).toBeVisible();
  await expectBlockedOffline(page.getByRole('button', { name: 'Pre-order' }));
  await selectTab(page, 'Home');
  await productLink.click();
  for (const name of ['Get coupon', 'Add to cart', 'Buy now'])
    await expectBlockedOffline(page.getByRole('button', { name }));
});

test('the service worker stores neither staff code nor API responses', async ({ page, server }) => {
  await signIn(page, await createUser(server.context, { role: 'merchandiser' }));
  await page.goto('/');
  await waitUntilStored(page, []);
  await page.goto('/staff', { waitUntil: 'networkidle' });

  const storedUrls = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map((request) => request.url);
  });

  const storedNames = storedUrls.map((url) =>
    path.basename(new URL(url).pathname).replace(/[-.][0-9a-f]{32}/, ''),
  );
  expect(storedNames.sort()).toEqual([
    'Pretendard-Bold.subset.woff2',
    'Pretendard-Regular.subset.woff2',
    '__expo-metro-runtime.js',
    'index.html',
    'index.js',
    'register-service-worker.js',
  ]);
});

test('a screen that could not be downloaded opens when the connection returns', async ({ page, context }) => {
  await page.goto('/');
  await waitUntilStored(page, []);
  await context.setOffline(true);
  await page.goto('/sign-in');
  await expect(page.getByText("We couldn't open this screen")).toBeVisible();
  await expect(page.getByText(BANNER_TEXT)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('signing out leaves nothing of the account in storage', async ({ page, context, server }) => {
  const { member, product } = await signInWithCart(page, server);
  await page.goto(`/products/${product.id}`);
  await waitUntilStored(page, ['cart', 'products']);
  await page.goto('/account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Signed out.')).toBeVisible();
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp([member.id, member.email, product.id].join('|')));
  expect(await context.cookies()).toEqual([]);
});
