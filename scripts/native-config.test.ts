import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@mall/dev-server/root-directory';
import { difference, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';

function introspectConfig(environment) {
  const output = execSync('npx expo config --type introspect --json', {
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const config = introspectConfig({ EXPO_PUBLIC_API_URL: 'https://mall.example.com' });
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listUsageKeys(entries) {
  return Object.keys(entries)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();
}

/** Gradle merges these into the app's manifest. */
function listLibraryPermissions() {
  const pattern = path.join(ROOT_DIRECTORY, 'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml');
  return globSync(pattern).flatMap(
    (manifestPath) =>
      readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [],
  );
}

test('iOS asks only for the camera, contacts, Face ID and photos', () => {
  expect(listUsageKeys(infoPlist)).toEqual([
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(listUsageKeys(infoPlist))('%s has a Korean and an English reason', (key) => {
  expect(config.locales.ko.ios[key]).toMatch(/[가-힣]/);
  expect(config.locales.en.ios[key]).toMatch(/^[ -~]+$/);
});

test('iOS has no background mode, and no entitlement but universal links', () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(entitlements).toEqual({ 'com.apple.developer.associated-domains': ['applinks:mall.example.com'] });
});

test('iOS refuses plain HTTP', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('Android asks only for permissions that the app uses', () => {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const declared = [...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()];
  const removed = entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);

  expect(uniq(difference(declared, removed)).sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.READ_CONTACTS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android keeps account data out of backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test("Android opens verified product links to the server's host", () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];
  const verifiedFilter = filters.find((filter) => filter.$?.['android:autoVerify'] === 'true');

  expect(verifiedFilter.data).toContainEqual({
    $: { 'android:scheme': 'https', 'android:host': 'mall.example.com', 'android:pathPrefix': '/products/' },
  });
});
