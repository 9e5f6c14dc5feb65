import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

test('the wallet sorts coupons by status and leads to the products of an available one', async ({
  page,
  server,
}) => {
  const { context } = server;
  const member = await createUser(context);
  const product = await createProduct(context, { title: '햅쌀' });
  await createHeldCoupon(context, member.id, {
    name: '쌀 쿠폰',
    productScope: [product.id],
    validTo: new Date('2027-02-01T00:00+09:00'),
  });
  await createHeldCoupon(context, member.id, { name: '지난 쿠폰', validTo: server.clock.now() });
  await signIn(page, member);
  await page.goto('/coupons');

  await page.getByRole('tab', { name: 'Expired 1' }).click();
  await expect(page.getByRole('group', { name: '지난 쿠폰' })).toBeVisible();

  await page.getByRole('tab', { name: 'Available 1' }).click();
  await expect(page.getByRole('group', { name: '쌀 쿠폰' })).toContainText('Until Jan 31, 2027');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'See products' }).click();
  await expect(page.getByRole('link', { name: '햅쌀' })).toBeVisible();
});
