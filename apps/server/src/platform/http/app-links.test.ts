import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { parseSettings } from '../settings.ts';

const FINGERPRINT = Array(32).fill('ab').join(':');

const server = await startTestServer({
  environment: {
    IOS_APP_ID: 'ABCDE12345.kr.onshop.app',
    ANDROID_PACKAGE: 'kr.onshop.app',
    ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT,
  },
});
afterAll(server.close);

test("Apple's association file gives product links to IOS_APP_ID", async () => {
  const response = await server.request('GET', '/.well-known/apple-app-site-association');

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.kr.onshop.app'], components: expect.arrayContaining([{ '/': '/products/*' }]) },
  ]);
});

test("Android's asset links name the package and its fingerprint in upper case", async () => {
  const response = await server.request('GET', '/.well-known/assetlinks.json');

  expect(response.json()[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'kr.onshop.app',
    sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()],
  });
});

test('an IOS_APP_ID without its team id is refused', () => {
  expect(() => parseSettings({ IOS_APP_ID: 'kr.onshop.app' })).toThrow('IOS_APP_ID: must be');
});
