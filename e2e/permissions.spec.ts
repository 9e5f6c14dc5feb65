import { readVerificationCode, TEST_PASSWORD } from '@mall/dev-server/fixtures/accounts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createDeliveredLine } from '@mall/dev-server/fixtures/reviews';
import { expect, expectAccessible, getButton, getField, setPermissions, test } from './support/index.ts';

const PHONE = '01012345678';

test('the first-run notice leads to the reasons and states, and stays dismissed', async ({ page }) => {
  await setPermissions(page, { camera: 'denied' });
  await page.goto('/');
  await page.getByRole('button', { name: 'Why we ask' }).click();
  await expect(page.getByText('Off', { exact: true })).toBeVisible();
  await expectAccessible(page);

  await page.goBack();
  await page.getByRole('button', { name: 'Got it' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { level: 2 }).last()).toBeVisible();
  await expect(page.getByText('App permissions')).toBeHidden();
});

test('all denied: a shopper signs up, gifts, chats and reviews with every optional permission refused', async ({
  page,
  server,
}) => {
  const product = await createProduct(server.context);
  await setPermissions(page, {
    camera: 'denied',
    photoLibrary: 'denied',
    contacts: 'denied',
    notifications: 'denied',
    biometrics: 'denied',
  });

  await test.step('sign up', async () => {
    await page.goto('/my');
    await getButton(page, 'Sign up').click();
    await getField(page, 'Mobile number').fill(PHONE);
    await getButton(page, 'Send code').click();
    await getField(page, 'Verification code').waitFor();
    await getField(page, 'Verification code').fill(readVerificationCode(server.outbox, PHONE));
    await getField(page, 'Name').fill('김온샵');
    await getField(page, 'Email').fill('kim@example.com');
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await page.getByRole('checkbox', { name: 'Agree to all' }).click();
    await getButton(page, 'Create account').click();
    await expect(page).toHaveURL('/my');
  });

  await test.step('send a gift to a typed recipient', async () => {
    await page.goto(`/products/${product.id}`);
    await getButton(page, 'Gift').click();
    await expect(page.getByText('Access to contacts is off')).toBeVisible();
    await expect(getButton(page, 'Open device settings')).toBeVisible();
    await page.getByLabel("Recipient's name").fill('박철수');
    await page.getByLabel("Recipient's mobile number").fill('010-5550-0102');
    await getButton(page, 'Pay 50,000 won').click();
    await getButton(page, 'Approve').click();
    await expect(page.getByRole('heading', { name: 'Gift for 박철수' })).toBeVisible();
  });

  await test.step('chat in text', async () => {
    await page.goto('/chat');
    await getField(page, 'Message').fill('When does my gift arrive?');
    await getField(page, 'Message').press('Enter');
    await expect(page.getByText('You are number 1 in the queue')).toBeVisible();
    await getButton(page, 'Add photo').click();
    await expect(page.getByText('Camera access is off.')).toBeVisible();
  });

  await test.step('review in text', async () => {
    const member = await server.db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
    const line = await createDeliveredLine(server.context, member, product.id);
    await page.goto(`/orders/${line.orderId}`);
    await page.getByRole('button', { name: 'Write review' }).click();
    await expect(page.getByText('Camera and photo access is off')).toBeVisible();
    await expect(getButton(page, 'Open device settings')).toBeVisible();
    await page.getByRole('radio', { name: '4 out of 5 stars' }).click();
    await getField(page, 'Your review').fill('Light, strong and quiet.');
    await getButton(page, 'Post review').click();
    await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
  });
});
