import { createTemporaryDatabase } from '@mall/dev-server/databases';
import { startDatabaseProxy } from '@mall/dev-server/testing/database-proxy';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

const OVERLOADED = { statusCode: 503, retryAfter: '2', code: 'overloaded' };
const SHORT_DELAY_MS = 100;

function registerRoutes(api, { db }) {
  api.get('/constant', { config: { access: 'public' } }, () => ({}));
  api.get('/query', { config: { access: 'public' } }, () => db.selectFrom('users').select('id').execute());
}

const database = await createTemporaryDatabase({ templateName: process.env.TEST_TEMPLATE_DATABASE });
const proxy = await startDatabaseProxy(database.url);
const server = await startTestServer({
  features: [{ routes: [registerRoutes] }],
  environment: { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '2', LOG_LEVEL: 'silent' },
});
const { pool, settings } = server.context;
const longDelayMs = settings.MAX_QUEUE_DELAY_MS;

afterAll(async () => {
  await server.close();
  proxy.close();
  await database.drop();
});

async function getOutcome(url) {
  const response = await server.request('GET', url);
  return {
    statusCode: response.statusCode,
    retryAfter: response.headers['retry-after'],
    code: response.json().code,
  };
}

function disconnectDatabase() {
  proxy.setReachable(false);
  onTestFinished(() => proxy.setReachable(true));
}

beforeEach(async () => {
  settings.MAX_QUEUE_DELAY_MS = longDelayMs;
  await vi.waitUntil(async () => (await getOutcome('/ready')).statusCode === 200, { timeout: 60_000 });
});

test('new requests are refused while the pool keeps a query waiting past MAX_QUEUE_DELAY_MS', async () => {
  for (const client of [await pool.connect(), await pool.connect()]) onTestFinished(() => client.release());
  settings.MAX_QUEUE_DELAY_MS = SHORT_DELAY_MS;

  await expect.poll(() => getOutcome('/api/constant')).toEqual(OVERLOADED);
});

test('a request that cannot reach the database gets a 503 with Retry-After', async () => {
  disconnectDatabase();

  expect(await getOutcome('/api/query')).toEqual(OVERLOADED);
});

test('without its database the server is alive but not ready', async () => {
  disconnectDatabase();

  await expect.poll(() => getOutcome('/ready')).toEqual(OVERLOADED);
  expect(await getOutcome('/health')).toEqual({ statusCode: 200 });
});

test('requests are served again when the database returns', async () => {
  disconnectDatabase();
  await expect.poll(() => getOutcome('/ready')).toEqual(OVERLOADED);

  proxy.setReachable(true);

  await expect.poll(() => getOutcome('/api/query')).toEqual({ statusCode: 200 });
});
