import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { notifyMember } from '@mall/server/features/notifications/notify';
import { expect, expectAccessible, setPermissions, showDevPanel, signIn, test } from './support/index.ts';

test('a broadcast alarm alerts at the start, and its tap opens the broadcast', async ({ page, server }) => {
  const product = await createProduct(server.context);
  const broadcast = await createBroadcast(server.context, { productIds: [product.id], startsInMinutes: 60 });
  await signIn(page, await createUser(server.context));
  await showDevPanel(page);
  await page.goto('/tv');
  await page.getByRole('button', { name: 'Set alarm' }).click();
  await expect.poll(() => server.db.selectFrom('deviceTokens').selectAll().execute()).toHaveLength(1);

  server.clock.set(broadcast.startsAt);
  await server.runDueJobs();
  await page.getByText('Your broadcast is on air').click();

  await expect(page).toHaveURL(`/broadcasts/${broadcast.id}`);
});

test('with permission denied, a restock alert reaches only the inbox', async ({ page, server }) => {
  const product = await createProduct(server.context, { stock: 0 });
  await signIn(page, await createUser(server.context));
  await setPermissions(page, { notifications: 'denied' });
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Notify me when it is back' }).click();
  await expect(page.getByText('look in your inbox')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await server.db.updateTable('stockLevels').set({ stock: 5 }).execute();
  await server.runDueJobs();
  await page.getByRole('button', { name: 'Notifications, 1' }).click();
  await page.getByRole('button', { name: 'Back in stock' }).click();

  await expect(page.getByRole('button', { name: 'Buy now' })).toBeEnabled();
  expect(await server.db.selectFrom('deviceTokens').selectAll().execute()).toEqual([]);
});

test('the inbox labels marketing, and marks everything read', async ({ page, server }) => {
  const member = await createUser(server.context);
  await server.db
    .insertInto('consents')
    .values({ userId: member.id, kind: 'marketing', grantedAt: server.clock.now() })
    .execute();
  await notifyMember(server.context, member.id, {
    message: 'monthlyCouponsIssued',
    id: '2027-01',
    params: {},
  });
  await signIn(page, member);
  await page.goto('/inbox');
  await expect(page.getByRole('button', { name: /^\(광고\).*Unread$/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toBeHidden();
});

test('a product is listed after it is viewed and wished for', async ({ page, server }) => {
  const product = await createProduct(server.context, { title: '햅쌀' });
  await signIn(page, await createUser(server.context));
  await page.goto(`/products/${product.id}`);
  await page.getByRole('button', { name: 'Add to wishlist' }).click();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await page.getByRole('button', { name: 'Remove 햅쌀' }).click();
  await expect(page.getByText('Your wishlist is empty')).toBeVisible();

  await page.goto('/recently-viewed');
  await expect(page.getByRole('button', { name: 'Remove 햅쌀' })).toBeVisible();
});
