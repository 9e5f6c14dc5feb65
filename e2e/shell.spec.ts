import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { expect, expectAccessible, showDevPanel, test } from './support/index.ts';

test('an unknown link leads back to the tabs, which have links of their own', async ({ page }) => {
  await page.goto('/no/such/page');
  await expect(page.getByRole('main').getByText('Page not found')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Go to Home' }).click();
  await page.getByRole('tab', { name: 'My', exact: true }).click();
  await expect(page).toHaveURL('/my');
});

test('the offline banner follows the connection', async ({ page, context }) => {
  const banner = page.getByText("You're offline. Showing saved content.");
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Home', exact: true })).toBeVisible();

  await context.setOffline(true);
  await expect(banner).toBeVisible();
  await context.setOffline(false);
  await expect(banner).toBeHidden();
});

test('the dev panel shows the outbox and moves the clock', async ({ page, server }) => {
  await server.outbox.sms.send({ to: '01055500101', text: 'Your code is 482913' });
  await showDevPanel(page);
  await page.goto('/');

  await page.getByRole('button', { name: 'Dev tools' }).click();
  await expect(page.getByRole('button', { name: 'Copy 482913' })).toBeVisible();

  await page.getByRole('radio', { name: 'Clock' }).click();
  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Jan\w* 12/);
});

test('Home is requested once at start-up, and not under a link to another screen', async ({ page }) => {
  const requestingPaths: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/home')) requestingPaths.push(new URL(page.url()).pathname);
  });

  await page.goto('/no/such/page');
  await expect(page.getByRole('main').getByText('Page not found')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Products are on their way')).toBeVisible();

  expect(requestingPaths).toEqual(['/']);
});

test("Home's products do not wait for the session", async ({ page, server }) => {
  await createProduct(server.context, { title: '햅쌀' });
  // A handler that does nothing leaves the request unanswered.
  await page.route('**/api/session', () => undefined);

  await page.goto('/');

  await expect(page.getByRole('link', { name: '햅쌀' })).toBeVisible();
});
