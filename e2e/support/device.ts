import type { Page } from '@playwright/test';

const DEV_DEVICE_KEY = 'dev-device';

type PermissionName = 'camera' | 'photoLibrary' | 'contacts' | 'notifications' | 'biometrics';
type PermissionState = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** Hides the dev panel, whose banners would cover the screen under test. */
export function createInitialStorage(origin: string) {
  const value = JSON.stringify({ state: { isPanelHidden: true } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: DEV_DEVICE_KEY, value }] }] };
}

async function updateDevDevice(page: Page, changes: object): Promise<void> {
  // Storage is reachable only from its own origin, and this document does not run the app.
  await page.goto('/health');
  await page.evaluate(
    (update) => {
      const stored = JSON.parse(localStorage.getItem(update.key) ?? '{}') as { state?: object };
      localStorage.setItem(update.key, JSON.stringify({ state: { ...stored.state, ...update.changes } }));
    },
    { key: DEV_DEVICE_KEY, changes },
  );
}

/** Replaces the dev app's permission switches. It leaves the app, so call it before `page.goto`. */
export function setPermissions(page: Page, permissions: Partial<Record<PermissionName, PermissionState>>) {
  return updateDevDevice(page, { permissions });
}

/** It leaves the app, so call it before `page.goto`. */
export function showDevPanel(page: Page) {
  return updateDevDevice(page, { isPanelHidden: false });
}
