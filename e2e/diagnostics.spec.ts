import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

test('a broken screen leaves the app usable, and staff see its error', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const product = await createProduct(server.context);
  // A reply without its fields makes the screen throw while it renders.
  await page.route(`**/api/products/${product.id}*`, (route) => route.fulfill({ json: {} }));
  await page.clock.install();
  await page.goto(`/products/${product.id}`);
  await expect(page.getByText("We couldn't open this screen")).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'My' }).click();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();

  await page.clock.fastForward('00:30');
  await expect
    .poll(() => server.db.selectFrom('appErrorCounts').select('source').execute())
    .toEqual([{ source: 'Product' }]);

  const staffPage = await openSecondBrowser({ viewport: { width: 1280, height: 800 } });
  await signIn(staffPage, await createUser(server.context, { role: 'merchandiser' }));
  await staffPage.goto('/staff/diagnostics');
  await expect(staffPage.getByText('Product · TypeError')).toBeVisible();
  await expect(staffPage.getByText('1 (100.0%)')).toBeVisible();
  await expectAccessible(staffPage);
});
