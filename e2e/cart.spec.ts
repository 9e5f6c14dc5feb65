import { createProduct, createSeller } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

async function addToCart(page: Page, product: { id: string }) {
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await expect(page.getByText('Added to your cart.')).toBeVisible();
}

test('acceptance 5: items from two sellers make two groups, and one of 30,000 ships free', async ({
  page,
  server,
}) => {
  const { context } = server;
  const foodSeller = await createSeller(context, { name: '들녘푸드' });
  const livingSeller = await createSeller(context, { name: '가온리빙' });
  await signIn(page, await createUser(context));

  await addToCart(
    page,
    await createProduct(context, { title: '햅쌀', sellerId: foodSeller.id, salePrice: 30_000 }),
  );
  await addToCart(
    page,
    await createProduct(context, { title: '수건', sellerId: livingSeller.id, salePrice: 12_000 }),
  );
  await page.getByRole('button', { name: 'Cart, 2' }).click();

  await expect(page.getByRole('group', { name: '들녘푸드' })).toContainText('Free shipping');
  await expect(page.getByRole('group', { name: '가온리빙' })).toContainText('Shipping 3,000 won');
  await expect(page.getByRole('group', { name: '가온리빙' })).toContainText(
    'Add 18,000 won for free shipping',
  );
  await expect(page.getByRole('button', { name: 'Check out · 45,000 won' })).toBeEnabled();
  await expectAccessible(page);
});

test('the total follows quantity, selection, removal and its undoing', async ({ page, server }) => {
  const member = await createUser(server.context);
  for (const title of ['햅쌀', '수건']) {
    const product = await createProduct(server.context, { title, salePrice: 10_000 });
    await server.request('POST', '/api/cart/lines', { as: member, body: { productId: product.id, qty: 1 } });
  }
  await signIn(page, member);
  await page.goto('/cart');
  const checkoutButton = page.getByRole('button', { name: 'Check out' });

  await page.getByRole('group', { name: '햅쌀' }).getByRole('button', { name: 'Increase' }).dblclick();
  await expect(checkoutButton).toContainText('43,000 won');
  await page.getByRole('checkbox', { name: '수건' }).click();
  await expect(checkoutButton).toContainText('30,000 won');
  await page.getByRole('button', { name: 'Remove 햅쌀' }).click();
  await expect(checkoutButton).toBeDisabled();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(checkoutButton).toContainText('30,000 won');
});

test("a guest's option and quantity merge into their cart after sign-in", async ({ page, server }) => {
  const member = await createUser(server.context);
  const rice = await createProduct(server.context, { title: '햅쌀' });
  await server.request('POST', '/api/cart/lines', { as: member, body: { productId: rice.id, qty: 1 } });
  const coat = await createProduct(server.context, {
    title: '코트',
    options: [{ label: '55' }, { label: '66', extraPrice: 1000 }],
  });

  await page.goto(`/products/${coat.id}`);
  await page.getByRole('button', { name: 'Add to cart' }).click();
  await page.getByRole('button', { name: 'Increase' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: '66 102,000 won' }).click();
  await page.getByRole('button', { name: 'View cart' }).click();
  await expect(page.getByRole('button', { name: 'Check out · 102,000 won' })).toBeVisible();

  await signIn(page, member);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Check out · 152,000 won' })).toBeVisible();
});
