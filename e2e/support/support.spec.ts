import { createUser } from '@mall/dev-server/fixtures/users';
import { findViolations } from './accessibility.ts';
import { expect, setPermissions, signIn, test } from './index.ts';

async function fetchSessionUser(page) {
  const response = await page.goto('/api/session');
  return (await response.json()).user;
}

test('a second browser does not share the first one’s session', async ({
  page,
  server,
  openSecondBrowser,
}) => {
  const member = await createUser(server.context);
  await signIn(page, member);

  expect(await fetchSessionUser(page)).toMatchObject({ id: member.id });
  expect(await fetchSessionUser(await openSecondBrowser())).toBeNull();
});

test('an uncaught page error is collected', async ({ page, pageErrors }) => {
  await page.setContent('<script>throw new Error("Thrown by the test")</script>');

  await expect.poll(() => pageErrors.pop()?.message).toBe('Thrown by the test');
});

test('setting permissions keeps the dev panel hidden', async ({ page }) => {
  await setPermissions(page, { camera: 'denied' });

  const stored = await page.evaluate(() => JSON.parse(localStorage.getItem('dev-device')));
  expect(stored.state).toEqual({ isPanelHidden: true, permissions: { camera: 'denied' } });
});

test('findViolations reports text with too little contrast', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Pale text</p>');

  expect(await findViolations(page)).toContainEqual(expect.objectContaining({ rule: 'color-contrast' }));
});
