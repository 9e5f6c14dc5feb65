import { startTestServer, type TestServer } from '@mall/dev-server/testing/test-server';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { createInitialStorage } from './device.ts';
import { DEV_WEB_DIRECTORY } from './export-dev-app.ts';

interface Fixtures {
  /** Passed to `startTestServer`. Set it with `test.use`. */
  serverOptions: Parameters<typeof startTestServer>[0];
  /** This test's own server, on an empty database and with a frozen clock. */
  server: TestServer;
  /** Opens a page that shares no cookies or storage with `page`: another person, or another device. */
  openSecondBrowser: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors from every page. Any that is left when the test ends fails it. */
  pageErrors: Error[];
}

function collectPageErrors(context: BrowserContext, pageErrors: Error[]): void {
  context.on('weberror', (webError) => pageErrors.push(webError.error()));
}

export const test = baseTest.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startTestServer({ webDirectory: DEV_WEB_DIRECTORY, ...serverOptions });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  storageState: ({ server }, use) => use(createInitialStorage(server.url)),

  pageErrors: async ({}, use) => {
    const pageErrors: Error[] = [];
    await use(pageErrors);
    expect(
      pageErrors.map((error) => error.stack ?? error.message),
      'Uncaught page errors',
    ).toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    collectPageErrors(context, pageErrors);
    await use(context);
  },

  openSecondBrowser: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
