import { createAddress } from '@mall/dev-server/fixtures/addresses';
import { createTransferOrder, makeDeposit } from '@mall/dev-server/fixtures/bank-transfers';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createGiftOrder } from '@mall/dev-server/fixtures/gifts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, showDevPanel, signIn, test } from './support/index.ts';

test("a bank transfer order is paid by the test bank's deposit", async ({ page, server }) => {
  const member = await createUser(server.context);
  await createAddress(server.context, member);
  await signIn(page, member);
  await showDevPanel(page);
  const product = await createProduct(server.context);
  await page.goto(`/products/${product.id}`);

  await page.getByRole('button', { name: 'Buy now' }).click();
  await page.getByRole('radio', { name: /Bank transfer/ }).click();
  await page.getByRole('button', { name: 'Pay 50,000 won' }).click();
  await expect(page.getByText('99901234560001')).toBeVisible();
  await expect(page.getByText('Jan 12, 2027 14:00')).toBeVisible();
  await expectAccessible(page);

  await page.getByText('Cash receipt').click();
  await page.getByLabel('Mobile number').fill('010-1234-5678');
  await page.getByRole('button', { name: 'Request', exact: true }).click();
  await expect(page.getByText('Income deduction ****5678')).toBeVisible();

  await page.getByRole('button', { name: 'Dev tools' }).click();
  await page.getByText('Bank', { exact: true }).click();
  await page.getByRole('dialog').getByText('99901234560001').click();
  await page.getByRole('button', { name: 'Deposit', exact: true }).click();
  await expect(page.getByText('Thank you for your order')).toBeVisible();
});

test('staff confirm a deposit', async ({ page, server }) => {
  const { context } = server;
  const product = await createProduct(context);
  await createTransferOrder(context, await createUser(context), [{ productId: product.id }]);
  await signIn(page, await createUser(context, { role: 'consultant' }));
  await page.goto('/staff/bank-transfers');

  await page.getByText('99901234560001').click();
  await page.getByRole('button', { name: 'Confirm deposit' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Confirm deposit' }).click();
  await expect(page.getByText('Applied to the order')).toBeVisible();
  expect(await server.db.selectFrom('orders').select('status').execute()).toEqual([{ status: 'paid' }]);
});

test('after a declined gift, its sender names an account and staff send the refund', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const { context } = server;
  const sender = await createUser(context);
  const product = await createProduct(context);
  const order = await createGiftOrder(context, sender, [{ productId: product.id }], {
    paymentMethod: 'bankTransfer',
  });
  await makeDeposit(context, order.id);
  await server.request('POST', `/api/gift-links/${order.gift.code}/decline`);
  await signIn(page, sender);
  await page.goto(`/orders/${order.id}`);

  await page.getByRole('button', { name: 'Enter refund account' }).click();
  await page.getByText('신한').click();
  await page.getByLabel('Account number').fill('110-123-456789');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('신한 ****6789')).toBeVisible();

  const staffPage = await openSecondBrowser();
  await signIn(staffPage, await createUser(context, { role: 'consultant' }));
  await staffPage.goto('/staff/refunds');
  await staffPage.getByText('50,000 won').click();
  await expect(staffPage.getByText('110123456789')).toBeVisible();
  await staffPage.getByRole('button', { name: 'Mark sent' }).click();
  await staffPage.getByRole('dialog').getByRole('button', { name: 'OK' }).click();
  await expect(staffPage.getByRole('heading', { name: 'Sent', exact: true })).toBeVisible();
  await expect(page.getByText('신한 ****6789')).toBeHidden();
});
