import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { InjectOptions } from 'fastify';
import { buildDevServer, type DevServerOptions } from '../build-dev-server.ts';
import { createTemporaryDatabase } from '../databases.ts';
import { runDueJobs, runQueuedJobs } from '../run-jobs.ts';
import { createSettableClock } from '../stand-ins/settable-clock.ts';

/** A Monday, before the fast-ship cut-off. */
export const TEST_START_TIME = '2027-01-11T14:00:00+09:00';

interface RequestOptions {
  /** The signed-in caller; a guest when left out. */
  as?: { token: string };
  body?: InjectOptions['body'];
  query?: InjectOptions['query'];
  headers?: InjectOptions['headers'];
  remoteAddress?: string;
  /** A fresh key when left out. */
  idempotencyKey?: string;
}

function createFrozenClock() {
  const clock = createSettableClock({ isFrozen: true });
  clock.set(TEST_START_TIME);
  return clock;
}

async function startInstance(options: DevServerOptions, cleanup: AsyncDisposableStack) {
  const server = await buildDevServer(options);
  cleanup.defer(() => server.app.close());
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  // The port is known only now, and links in messages must lead back to this server.
  server.context.settings.PUBLIC_URL = options.environment.PUBLIC_URL ?? url;

  function request(method: InjectOptions['method'], requestUrl: string, requestOptions: RequestOptions = {}) {
    const { as: caller, idempotencyKey = randomUUID(), headers, ...rest } = requestOptions;
    const authorization = caller && { authorization: `Bearer ${caller.token}` };
    return server.app.inject({
      method,
      url: requestUrl,
      headers: { 'idempotency-key': idempotencyKey, ...authorization, ...headers },
      ...rest,
    });
  }

  return {
    ...server,
    url,
    db: server.context.db,
    request,
    runQueuedJobs: () => runQueuedJobs(server),
    runDueJobs: () => runDueJobs(server),
  };
}

/** Starts the real server on an empty database of its own, with a frozen clock and jobs that run only when asked. */
export async function startTestServer(overrides: Partial<DevServerOptions> = {}) {
  const cleanup = new AsyncDisposableStack();
  const database = await createTemporaryDatabase({ templateName: process.env.TEST_TEMPLATE_DATABASE });
  cleanup.defer(database.drop);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'onshop-media-'));
  cleanup.defer(() => rm(mediaDirectory, { recursive: true, force: true }));

  const options: DevServerOptions = {
    runsWorkers: false,
    clock: createFrozenClock(),
    ...overrides,
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '10',
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: 'error',
      // Longer than any test, so that a loaded machine never causes a 503.
      MAX_QUEUE_DELAY_MS: '600000',
      ...overrides.environment,
    },
  };

  /** Starts another server that shares this one's database, media directory and clock. */
  const startReplica = () => startInstance(options, cleanup);

  try {
    return { ...(await startReplica()), startReplica, close: () => cleanup.disposeAsync() };
  } catch (error) {
    await cleanup.disposeAsync();
    throw error;
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
