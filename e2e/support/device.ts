import type { Page } from '@playwright/test';

const DEV_DEVICE_KEY = 'dev-device';

type PermissionName = 'camera' | 'photoLibrary' | 'contacts' | 'notifications' | 'biometrics';
type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

interface Preferences {
  language?: 'ko' | 'en';
  theme?: 'light' | 'dark';
  largeText?: boolean;
}

/** Hides the dev panel, whose banners would cover the screen under test. */
export function createInitialStorage(origin: string) {
  const value = JSON.stringify({ state: { isPanelHidden: true } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: DEV_DEVICE_KEY, value }] }] };
}

async function updatePersistedStore(page: Page, key: string, changes: object): Promise<void> {
  // Storage is reachable only from its own origin, and this document does not run the app.
  await page.goto('/health');
  await page.evaluate(
    (update) => {
      const stored = JSON.parse(localStorage.getItem(update.key) ?? '{}') as { state?: object };
      localStorage.setItem(update.key, JSON.stringify({ state: { ...stored.state, ...update.changes } }));
    },
    { key, changes },
  );
}

/** Replaces the dev app's permission switches. It leaves the app, so call it before `page.goto`. */
export function setPermissions(page: Page, permissions: Partial<Record<PermissionName, PermissionState>>) {
  return updatePersistedStore(page, DEV_DEVICE_KEY, { permissions });
}

/** It leaves the app, so call it before `page.goto`. */
export function setPreferences(page: Page, preferences: Preferences) {
  return updatePersistedStore(page, 'preferences', preferences);
}

/** It leaves the app, so call it before `page.goto`. */
export function showDevPanel(page: Page) {
  return updatePersistedStore(page, DEV_DEVICE_KEY, { isPanelHidden: false });
}
