import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { DAY_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createGiftOrder } from '@mall/dev-server/fixtures/gifts';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { expect, expectAccessible, setPermissions, signIn, test } from './support/index.ts';

test("acceptance 10: a gift to a contact becomes addressed on the recipient's page", async ({
  page,
  server,
  openSecondBrowser,
}) => {
  await signIn(page, await createUser(server.context));
  await setPermissions(page, { contacts: 'granted' });
  const product = await createProduct(server.context);
  await page.goto(`/products/${product.id}`);

  await page.getByRole('button', { name: 'Gift', exact: true }).click();
  await page.getByRole('button', { name: 'Choose from contacts' }).click();
  await page.getByText('엄마').click();
  await expect(page.getByLabel("Recipient's mobile number")).toHaveValue('010-5550-0103');
  await page.getByLabel('Message (optional)').fill('Happy birthday!');
  await page.getByRole('button', { name: 'Pay 50,000 won' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByText('Awaiting address')).toBeVisible();

  await server.runQueuedJobs();
  const sms = server.outbox.messages.find(({ to }) => to === '01055500103');
  const recipientPage = await openSecondBrowser();
  await recipientPage.goto(sms?.text.split('\n').at(-1) ?? '');
  await expect(recipientPage.getByText('Happy birthday!')).toBeVisible();
  await expectAccessible(recipientPage);
  await recipientPage.getByRole('textbox', { name: 'Recipient' }).fill('박순자');
  await recipientPage.getByRole('textbox', { name: 'Phone number' }).fill('010-5550-0103');
  await recipientPage.getByRole('textbox', { name: 'Address', exact: true }).fill('부산 해운대구 보기길 45');
  await recipientPage.getByRole('button', { name: 'Accept gift' }).click();
  await expect(recipientPage.getByRole('heading', { name: 'We have your address' })).toBeVisible();

  await page.goto('/gifts');
  await expect(page.getByRole('link', { name: /To 엄마/ })).toContainText('Address entered');
  expect(await server.db.selectFrom('gifts').select('status').execute()).toEqual([{ status: 'addressed' }]);
});

test('with contacts denied, the recipient is typed', async ({ page, server }) => {
  await signIn(page, await createUser(server.context));
  await setPermissions(page, { contacts: 'denied' });
  const product = await createProduct(server.context);
  await page.goto(`/checkout/${encodeCheckoutLines([{ productId: product.id, qty: 1 }])}?isGift=true`);

  await expect(page.getByText('Access to contacts is off')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose from contacts' })).toBeHidden();
  await page.getByLabel("Recipient's name").fill('박철수');
  await page.getByLabel("Recipient's mobile number").fill('+82 10-5550-0102');
  await page.getByRole('button', { name: 'Pay 50,000 won' }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Gift for 박철수' })).toBeVisible();
});

test('paying again for a gift keeps its recipient', async ({ page, server }) => {
  const checkout = createCheckoutClient(server);
  const { member, input } = await checkout.arrangePurchase();
  const gift = { recipientName: '박철수', recipientPhone: '01055500102', message: '' };
  const { orderId } = await checkout.payOrder(member, { ...input, addressId: undefined, gift }, 'decline');
  await signIn(page, member);
  await page.goto(`/orders/${orderId}`);

  await page.getByRole('button', { name: 'Pay again' }).click();
  await expect(page.getByLabel("Recipient's name")).toHaveValue('박철수');
  await expect(page.getByLabel("Recipient's mobile number")).toHaveValue('010-5550-0102');
});

test('a member declines a received gift', async ({ page, server }) => {
  const { context } = server;
  await signIn(page, await createUser(context, { phone: '01055500101' }));
  const product = await createProduct(context);
  await createGiftOrder(context, await createUser(context), [{ productId: product.id }], {
    recipientPhone: '01055500101',
  });
  await page.goto('/gifts');

  await page.getByRole('tab', { name: 'Received' }).click();
  await page.getByRole('link', { name: /From 김온샵/ }).click();
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();
  await expect(page.getByRole('heading', { name: 'This gift was declined' })).toBeVisible();
});

test("an expired gift's order gives the expiry as the reason for its cancellation", async ({
  page,
  server,
}) => {
  const { context } = server;
  const sender = await createUser(context);
  const product = await createProduct(context);
  const order = await createGiftOrder(context, sender, [{ productId: product.id }]);
  server.clock.advance(7 * DAY_MS);
  await server.runDueJobs();
  await signIn(page, sender);
  await page.goto(`/orders/${order.id}`);

  await expect(page.getByText("They didn't enter an address in time")).toBeVisible();
  await expect(page.getByText('Change of mind')).toBeHidden();
});
