import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

test('a question from Product Detail is answered in the console and followed up', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const product = await createProduct(server.context);
  await signIn(page, await createUser(server.context));
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Product Q&A' }).click();
  await page.getByRole('button', { name: 'Ask a question' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Battery life');
  await page.getByRole('textbox', { name: 'Message' }).fill('How long does it run?');
  await page.getByRole('checkbox', { name: /Keep this question private/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send inquiry' }).click();
  await expect(page.getByRole('heading', { name: 'Battery life' })).toBeVisible();

  const staffPage = await openSecondBrowser();
  await signIn(staffPage, await createUser(server.context, { role: 'consultant' }));
  await staffPage.goto('/staff/inquiries');
  await staffPage.getByText('Battery life').click();
  await expect(staffPage.getByText('Private', { exact: true })).toBeVisible();
  await staffPage.getByRole('textbox', { name: 'Write an answer' }).fill('About 40 minutes.');
  await staffPage.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('About 40 minutes.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Add a follow-up' }).fill('And on turbo?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Add a follow-up' })).toHaveValue('');
  await expect(page.getByText('And on turbo?')).toBeVisible();
  await expectAccessible(page);
});
