import { buildDevServer } from '@mall/dev-server/build-dev-server';
import { createTemporaryDatabase } from '@mall/dev-server/databases';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { accountsFeature } from './features/accounts/feature.ts';
import { defineJob } from './platform/jobs/define-job.ts';

const handledIndexes = [];
const sampleJob = defineJob({
  name: 'sample',
  schema: z.object({ index: z.int() }),
  run: (_context, { index }) => Promise.resolve(handledIndexes.push(index)),
});
const recurringRun = Promise.withResolvers();
const recurringJob = { name: 'sample-recurring', cron: '0 0 29 2 *', run: () => recurringRun.promise };
const rateLimit = { name: 'sample', maxRequests: 5, windowSeconds: 3600 };
const registerRoutes = (api) => api.post('/limited', { config: { access: 'member', rateLimit } }, () => ({}));

const server = await startTestServer({
  runsWorkers: true,
  environment: { DATABASE_POOL_SIZE: '3' },
  features: [accountsFeature, { routes: [registerRoutes], jobs: [sampleJob], recurringJobs: [recurringJob] }],
});
const replica = await server.startReplica();
afterAll(server.close);

async function countUnfinishedJobs({ name }) {
  const { rows } = await sql`select from pgboss.job where name = ${name} and state <> 'completed'`.execute(
    server.db,
  );
  return rows.length;
}

test('two servers that start together on an empty database both serve', async () => {
  await using cleanup = new AsyncDisposableStack();
  const database = await createTemporaryDatabase();
  cleanup.defer(database.drop);
  const { MEDIA_DIRECTORY } = server.context.settings;
  const environment = {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '2',
    LOG_LEVEL: 'error',
    MAX_QUEUE_DELAY_MS: '600000',
    MEDIA_DIRECTORY,
  };

  async function startAndGetHomeStatus() {
    const { app } = await buildDevServer({ environment });
    cleanup.defer(() => app.close());
    return (await app.inject('/api/home')).statusCode;
  }

  expect(await Promise.all([startAndGetHomeStatus(), startAndGetHomeStatus()])).toEqual([200, 200]);
});

test('signing out on one server ends the session that another has cached', async () => {
  const member = await createUser(server.context);
  const getReplicaStatus = async () =>
    (await replica.request('GET', '/api/sessions', { as: member })).statusCode;
  expect(await getReplicaStatus()).toBe(200);

  await server.request('DELETE', '/api/session', { as: member });

  await expect.poll(getReplicaStatus).toBe(401);
});

test('concurrent requests to two servers share one rate limit', async () => {
  const member = await createUser(server.context);

  const responses = await Promise.all(
    range(10).flatMap(() =>
      [server, replica].map(({ request }) => request('POST', '/api/limited', { as: member })),
    ),
  );

  expect(responses.filter(({ statusCode }) => statusCode === 200)).toHaveLength(rateLimit.maxRequests);
});

test('the workers of two servers run each job once', async () => {
  await Promise.all(range(100).map((index) => sampleJob.enqueue(server.context, { index })));

  await expect.poll(() => countUnfinishedJobs(sampleJob)).toBe(0);

  expect(handledIndexes.toSorted((left, right) => left - right)).toEqual(range(100));
});

test('a recurring job that two servers trigger together has one run', async () => {
  await Promise.all([server, replica].map(({ context }) => context.boss.send(recurringJob.name)));

  expect(await countUnfinishedJobs(recurringJob).finally(recurringRun.resolve)).toBe(1);
});
