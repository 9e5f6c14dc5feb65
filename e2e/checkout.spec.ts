import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createCardBenefit } from '@mall/dev-server/fixtures/card-benefits';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon, createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { TestServer } from '@mall/dev-server/testing/test-server';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, getButton, signIn, test } from './support/index.ts';

async function signInWithAddress(page: Page, { context }: TestServer) {
  const member = await createUser(context);
  await createAddress(context, member);
  await signIn(page, member);
  return member;
}

function openCheckout(page: Page, ...products: { id: string }[]) {
  return page.goto(`/checkout/${encodeCheckoutLines(products.map(({ id }) => ({ productId: id, qty: 1 })))}`);
}

function expectOrderComplete(page: Page) {
  return expect(page.getByRole('heading', { name: 'Thank you for your order' })).toBeVisible();
}

function listOrders({ db }: TestServer) {
  return db.selectFrom('orders').select(['status', 'total']).execute();
}

test('acceptance 6: a declined payment shows the error and leaves the cart intact', async ({
  page,
  server,
}) => {
  const member = await signInWithAddress(page, server);
  const product = await createProduct(server.context);
  await server.request('POST', '/api/cart/lines', { as: member, body: { productId: product.id, qty: 2 } });
  await page.goto('/cart');

  await getButton(page, /^Check out/).click();
  await getButton(page, 'Pay 100,000 won').click();
  await getButton(page, 'Decline').click();
  await expect(page.getByRole('alert')).toContainText('Payment declined');
  await expectAccessible(page);

  await page.goto('/cart');
  await expect(page.getByRole('button', { name: 'Check out · 100,000 won' })).toBeVisible();
  expect((await server.request('GET', '/api/cart', { as: member })).json()).toMatchObject({ total: 100_000 });
  expect(await listOrders(server)).toEqual([{ status: 'pending', total: 100_000 }]);
});

test('a returning member pays the maximum-benefit price in three taps', async ({ page, server }) => {
  await signInWithAddress(page, server);
  const product = await createProduct(server.context);
  await createCoupon(server.context, { productScope: [product.id] });
  await createCardBenefit(server.context);
  await page.goto(`/products/${product.id}`);

  await getButton(page, 'Buy now').click();
  await getButton(page, 'Pay 42,000 won').click();
  await getButton(page, 'Approve').click();

  await expectOrderComplete(page);
  await expectAccessible(page);
  expect(await listOrders(server)).toEqual([{ status: 'paid', total: 42_000 }]);
});

test('Home stops counting a coupon that a payment has used', async ({ page, server }) => {
  await signInWithAddress(page, server);
  const product = await createProduct(server.context);
  await createCoupon(server.context, { productScope: [product.id] });
  await page.goto('/');

  await page.getByRole('link', { name: 'Maximum-benefit price 45,000 won' }).click();
  await getButton(page, 'Buy now').click();
  await getButton(page, 'Pay 45,000 won').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Keep shopping').click();
  await getButton(page, 'Go to Home').click();

  await expect(page.getByRole('link', { name: 'Maximum-benefit price 50,000 won' })).toBeVisible();
});

test('choosing an option adds one tap', async ({ page, server }) => {
  await signInWithAddress(page, server);
  const product = await createProduct(server.context, {
    options: [{ label: '기본' }, { label: '세트', extraPrice: 5000 }],
  });
  await page.goto(`/products/${product.id}`);

  await getButton(page, 'Buy now').click();
  await page.getByRole('dialog').getByText('세트').click();
  await getButton(page, 'Pay 55,000 won').click();
  await getButton(page, 'Approve').click();

  await expectOrderComplete(page);
});

test('a first buyer enters an address and changes the coupon', async ({ page, server }) => {
  const member = await createUser(server.context);
  await createHeldCoupon(server.context, member.id, { name: '큰 쿠폰', value: 5000 });
  await createHeldCoupon(server.context, member.id, { name: '작은 쿠폰', value: 1000 });
  await signIn(page, member);
  await openCheckout(page, await createProduct(server.context));

  await getButton(page, 'Pay 45,000 won').click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('010 1234 5678');
  await page.getByRole('textbox', { name: 'Address', exact: true }).fill('서울 중구 예시로 1');
  await getButton(page, 'Save').click();
  await getButton(page, /^큰 쿠폰/).click();
  await page.getByRole('radio', { name: /^작은 쿠폰/ }).click();
  await getButton(page, 'Pay 49,000 won').click();
  await getButton(page, 'Approve').click();

  await expectOrderComplete(page);
  await expect(page.getByText('010-1234-5678')).toBeVisible();
});

test('a line that sells out is marked, and one tap pays for the rest', async ({ page, server }) => {
  await signInWithAddress(page, server);
  const lowStockProduct = await createProduct(server.context, { salePrice: 30_000, stock: 1 });
  await openCheckout(page, await createProduct(server.context), lowStockProduct);
  await expect(page.getByRole('button', { name: 'Pay 80,000 won' })).toBeEnabled();
  await createOrder(server.context, await createUser(server.context), [{ productId: lowStockProduct.id }]);

  await getButton(page, 'Pay 80,000 won').click();
  await expect(page.getByRole('main').last().getByText('Sold out', { exact: true })).toBeVisible();
  await getButton(page, 'Pay 50,000 won for the rest').click();
  await getButton(page, 'Approve').click();

  await expectOrderComplete(page);
});

test('a declined order is paid again from the order list', async ({ page, server }) => {
  const member = await signInWithAddress(page, server);
  const product = await createProduct(server.context);
  await createOrder(server.context, member, [{ productId: product.id }], { authorization: 'decline' });
  await page.goto('/orders');

  await page.getByRole('link', { name: /^Pending/ }).click();
  await getButton(page, 'Pay again').click();
  await getButton(page, 'Pay 50,000 won').click();
  await getButton(page, 'Approve').click();

  await expectOrderComplete(page);
  expect(await listOrders(server)).toEqual([{ status: 'paid', total: 50_000 }]);
});

test('pressing Pay again after a lost reply makes one order', async ({ page, server }) => {
  await signInWithAddress(page, server);
  await openCheckout(page, await createProduct(server.context, { stock: 1 }));
  await page.route(
    '**/api/orders',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await getButton(page, 'Pay 50,000 won').click();
  await expect(page.getByRole('alert')).toContainText("We couldn't connect");
  await getButton(page, 'Pay 50,000 won').click();
  await getButton(page, 'Approve').click();

  await expectOrderComplete(page);
  expect(await listOrders(server)).toEqual([{ status: 'paid', total: 50_000 }]);
});

test('a stalled gateway keeps Pay unavailable until it approves', async ({ page, server }) => {
  await signInWithAddress(page, server);
  await page.clock.install();
  await openCheckout(page, await createProduct(server.context));

  await getButton(page, 'Pay 50,000 won').click();
  await getButton(page, 'Stall').click();
  await expect.poll(server.gateway.countStalls).toBe(1);
  await page.clock.fastForward('00:05');
  await expect(page.getByText("We're checking your payment")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay 50,000 won' })).toBeHidden();

  server.gateway.releaseStalls();
  await expectOrderComplete(page);
});

test('an approval whose reply the gateway loses completes with one charge', async ({ page, server }) => {
  await signInWithAddress(page, server);
  await openCheckout(page, await createProduct(server.context));

  await getButton(page, 'Pay 50,000 won').click();
  await getButton(page, 'Lose reply').click();

  await expectOrderComplete(page);
  expect(await server.gateway.listCharges()).toMatchObject([{ amountWon: 50_000 }]);
});

test('an overloaded server shows a short wait, and Pay is sent again with the same key', async ({
  page,
  server,
}) => {
  await signInWithAddress(page, server);
  await openCheckout(page, await createProduct(server.context));
  const sentKeys = [];
  await page.route('**/api/orders', (route) => {
    sentKeys.push(route.request().headers()['idempotency-key']);
    if (sentKeys.length > 1) return route.continue();
    const json = { code: 'overloaded', message: 'Overloaded' };
    return route.fulfill({ status: 503, headers: { 'retry-after': '3' }, json });
  });

  await getButton(page, 'Pay 50,000 won').click();
  await expect(page.getByRole('alert')).toContainText('Please wait a moment');
  await expect(getButton(page, 'Approve')).toBeVisible();

  expect(sentKeys).toEqual([expect.any(String), sentKeys[0]]);
});
