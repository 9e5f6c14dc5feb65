import { SESSION_COOKIE_NAME } from '@mall/server/platform/sessions/session-transport';
import type { Page } from '@playwright/test';

/** Gives the browser the session cookie of a user from `createUser`. Call it before `page.goto`. */
export async function signIn(page: Page, user: { token: string }): Promise<void> {
  await page
    .context()
    .addCookies([
      { name: SESSION_COOKIE_NAME, value: user.token, domain: '127.0.0.1', path: '/', httpOnly: true },
    ]);
}
