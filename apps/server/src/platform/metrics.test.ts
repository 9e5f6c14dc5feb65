import { buildDevServer } from '@mall/dev-server/build-dev-server';
import { createTemporaryDatabase } from '@mall/dev-server/databases';
import { afterAll, expect, test } from 'vitest';
import { serveMetrics } from './metrics.ts';

const database = await createTemporaryDatabase({ templateName: process.env.TEST_TEMPLATE_DATABASE });
const { app, context } = await buildDevServer({
  runsWorkers: false,
  environment: {
    DATABASE_URL: database.url,
    MEDIA_DIRECTORY: 'unused',
    LOG_LEVEL: 'error',
    METRICS_PORT: '0',
  },
});
const metricsUrl = await serveMetrics(app, context);
afterAll(async () => {
  await app.close();
  await database.drop();
});

async function fetchMetrics() {
  return (await fetch(`${metricsUrl}/metrics`)).text();
}

test('a request is counted under its route pattern, not its URL', async () => {
  const { statusCode } = await app.inject('/api/gift-links/secret-code');

  expect(await fetchMetrics()).toContain(
    `http_request_duration_seconds_count{method="GET",route="/api/gift-links/:code",status="${statusCode}"} 1`,
  );
});

test.each([
  'websocket_connections 0',
  'database_pool_clients{state="waiting"}',
  'queue_jobs{queue="send-refund",state="failed"} 0',
  'nodejs_eventloop_lag_p99_seconds',
])('the metrics include %s', async (sample) => {
  expect(await fetchMetrics()).toContain(sample);
});

test('the public port serves no metrics', async () => {
  expect((await app.inject('/metrics')).statusCode).toBe(404);
});
