import { features as mallFeatures } from './features.ts';
import { createBus } from './platform/cluster/bus.ts';
import type { Context, Services } from './platform/context.ts';
import { createPool, createQueryBuilder } from './platform/database/connection.ts';
import { migrateDatabase } from './platform/database/migrate.ts';
import type { Feature } from './platform/feature.ts';
import { registerAppLinks } from './platform/http/app-links.ts';
import { createHttpServer } from './platform/http/create-http-server.ts';
import { registerApi } from './platform/http/register-api.ts';
import { registerWebApp } from './platform/http/web-app.ts';
import { purgeExpiredRowsJob } from './platform/jobs/purge-expired-rows.ts';
import { createBoss, createQueues, startWorkers } from './platform/jobs/workers.ts';

export interface ServerOptions {
  /** The exported web app, served beside the API. */
  webDirectory?: string;
  /** When false, jobs are stored but left for the caller to run. */
  runsWorkers?: boolean;
  features?: Feature[];
}

/** Wires the server and migrates its database. The caller listens with `app.listen` and stops with `app.close`. */
export async function buildServer(services: Services, options: ServerOptions = {}) {
  const { webDirectory, runsWorkers = true, features = mallFeatures } = options;
  const { settings, logger } = services;
  const pool = createPool(settings, logger);
  const context: Context = {
    ...services,
    pool,
    db: createQueryBuilder(pool),
    bus: createBus(settings.DATABASE_URL, logger),
    boss: createBoss(pool, logger, runsWorkers),
    afterCommit: (effect) => {
      effect();
    },
  };
  const jobs = features.flatMap((feature) => feature.jobs ?? []);
  const recurringJobs = [purgeExpiredRowsJob, ...features.flatMap((feature) => feature.recurringJobs ?? [])];

  const app = await createHttpServer(context);
  app.addHook('onClose', async () => {
    await context.boss.stop();
    await context.bus.stop();
    await pool.end();
  });
  registerAppLinks(app, settings);
  await registerWebApp(app, webDirectory);
  await registerApi(app, context, features);

  await migrateDatabase(context.db);
  await context.bus.start();
  await context.boss.start();
  await createQueues(context, jobs);
  for (const feature of features) await feature.onStart?.(context);
  if (runsWorkers) await startWorkers(context, jobs, recurringJobs);

  return { app, context, jobs, recurringJobs };
}

export type Server = Awaited<ReturnType<typeof buildServer>>;
