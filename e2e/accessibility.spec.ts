import { findDemoAccount } from '@mall/dev-server/demo/accounts';
import { listPurchasableLines } from '@mall/dev-server/demo/orders';
import { seedDemoMall } from '@mall/dev-server/demo/seed-demo-mall';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createSession } from '@mall/server/platform/sessions/sessions';
import { findViolations } from './support/accessibility.ts';
import { expect, signIn, test } from './support/index.ts';
import { listScreenLinks } from './support/screen-links.ts';
import { createScreenOpener } from './support/screen-opener.ts';

/** The themes differ only in colour, so no other rule can give another result. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
}

async function fillDemoCart(context) {
  const member = await findDemoAccount(context, 'member');
  const [{ productId }] = await listPurchasableLines(context);
  await context.db.insertInto('cartLines').values({ userId: member.id, productId, qty: 1 }).execute();
}

test('every screen passes axe in the light and dark themes', async ({ server, openSecondBrowser }) => {
  test.slow();
  await seedDemoMall(server.context);
  await fillDemoCart(server.context);
  const screenLinks = await listScreenLinks(server.context);

  for (const [role, roleLinks] of Map.groupBy(screenLinks, ({ role }) => role)) {
    const page = await openSecondBrowser({ reducedMotion: 'reduce' });
    if (role !== 'guest') {
      const account = await findDemoAccount(server.context, role);
      await signIn(page, { token: await createSession(server.context, account.id, 'Chromium') });
    }
    const openScreen = await createScreenOpener(page);

    for (const { link } of roleLinks) {
      await openScreen(link);
      expect.soft(await page.getByRole('button', { name: 'Try again' }).count(), `${link} failed`).toBe(0);
      expect.soft(await findViolations(page), `${link} in the light theme`).toEqual([]);
      await setColorScheme(page, 'dark');
      expect.soft(await findViolations(page, COLOR_RULES), `${link} in the dark theme`).toEqual([]);
      await setColorScheme(page, 'light');
    }
    await page.close();
  }
});

test('the keyboard focus moves into a new screen, and returns when it closes', async ({ page }) => {
  await page.goto('/settings');
  const opener = page.getByRole('button', { name: 'App permissions' });

  await opener.press('Enter');
  await expect(page.getByRole('heading', { name: 'Optional' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Back' })).toBeFocused();

  await page.keyboard.press('Enter');
  await expect(opener).toBeFocused();
});

test('the keyboard focus moves into a sheet, and returns when it closes', async ({ page, server }) => {
  await signIn(page, await createUser(server.context));
  await page.goto('/addresses');
  const opener = page.getByRole('button', { name: 'Add address' });

  await opener.press('Enter');
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();

  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
