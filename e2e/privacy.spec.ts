import { createUserWithPassword, TEST_PASSWORD } from '@mall/dev-server/fixtures/accounts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

async function submitDeletion(page, password) {
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByLabel('Delete your account?').getByRole('button', { name: 'Delete my account' }).click();
}

test('a guest reads the public page, signs in and deletes their account', async ({ page, server }) => {
  await createUserWithPassword(server.context, { email: 'kim@example.com' });
  await page.goto('/delete-account');
  await expect(page.getByText('5 years')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Sign in to continue' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('kim@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('button', { name: 'Delete my account' }).waitFor();
  await submitDeletion(page, TEST_PASSWORD);

  await expect(page.getByText('Your account is being deleted')).toBeVisible();
  await server.runDueJobs();
  expect(await server.db.selectFrom('users').select('email').execute()).toEqual([{ email: null }]);
});

test('a member with an open order is warned, corrects the password and is signed out', async ({
  page,
  server,
}) => {
  const member = await createUserWithPassword(server.context);
  await createOrder(server.context, member, [{ productId: (await createProduct(server.context)).id }]);
  await signIn(page, member);
  await page.goto('/my');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('You have an open order or refund')).toBeVisible();

  await submitDeletion(page, 'wrong password');
  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveAttribute('aria-invalid', 'true');

  await submitDeletion(page, TEST_PASSWORD);
  await expect(page).toHaveURL('/my');
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
});
