import { createUser } from '@mall/dev-server/fixtures/users';
import { expect, expectAccessible, signIn, test } from './support/index.ts';

async function signInWithLogEntries(page, server) {
  const merchandiser = await createUser(server.context, { role: 'merchandiser' });
  const entries = ['Damaged in transit', 'Caller moved house'].map((reason) => ({
    staffId: merchandiser.id,
    action: 'exampleAction',
    input: JSON.stringify({ reason }),
    statusCode: 200,
    createdAt: server.clock.now(),
  }));
  await server.db.insertInto('staffLogEntries').values(entries).execute();
  await signIn(page, merchandiser);
}

test('on a phone, Back from a log entry returns to the same search', async ({ page, server }) => {
  await signInWithLogEntries(page, server);
  await page.goto('/staff');
  await page.getByRole('button', { name: 'Staff log' }).click();
  await expect(page.getByText('Caller moved house')).toBeVisible();

  await page.getByRole('searchbox').fill('damaged');
  await expect(page.getByText('Caller moved house')).toBeHidden();
  await page.getByRole('button', { name: /Damaged in transit/ }).click();
  await expect(page.getByRole('heading', { name: 'exampleAction' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('searchbox')).toHaveValue('damaged');
});

test('on a desktop, the link of a log entry opens it beside the list and the menu', async ({
  page,
  server,
}) => {
  await signInWithLogEntries(page, server);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/staff/log/1');

  await expect(page.getByRole('heading', { name: 'exampleAction' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Caller moved house/ })).toBeVisible();
  await expect(page.getByRole('navigation', { name: 'Staff console' })).toBeVisible();
  await expectAccessible(page);
});

test('a consultant cannot open a merchandiser section by its link', async ({ page, server }) => {
  await signIn(page, await createUser(server.context, { role: 'consultant' }));
  await page.goto('/staff/log');
  await expect(page.getByText('your role cannot open it')).toBeVisible();
});

test('a member does not download the console', async ({ page, server }) => {
  const scripts = [];
  page.on('response', (response) => {
    if (response.url().endsWith('.js')) scripts.push(response.text());
  });
  await signIn(page, await createUser(server.context));
  await page.goto('/staff');
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();

  page.removeAllListeners('response');
  const sources = await Promise.all(scripts);
  expect(sources.some((source) => source.includes('/api/session'))).toBe(true);
  expect(sources.some((source) => /\/api\/staff\/(queue-counts|record-options)/.test(source))).toBe(false);
});
