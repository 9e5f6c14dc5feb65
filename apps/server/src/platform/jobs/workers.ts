import type { Pool } from 'pg';
import { PgBoss, type Job, type JobResult } from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import type { JobHandler, RecurringJob } from './define-job.ts';

// A missed heartbeat hands the job of a dead process to another one.
const SHARED_QUEUE_OPTIONS = { heartbeatSeconds: 30, expireInSeconds: 3600, deleteAfterSeconds: 3600 };
const RETRY_OPTIONS = { retryLimit: 20, retryDelay: 2, retryBackoff: true, retryDelayMax: 3600 };

export function createBoss(pool: Pool, logger: Logger, runsWorkers: boolean): PgBoss {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    supervise: runsWorkers,
    schedule: runsWorkers,
    // The default of 30 would spend half of the minute in which a broadcast's alarms must arrive.
    cronMonitorIntervalSeconds: 5,
  });
  boss.on('error', (error) => {
    logger.warn({ err: error }, 'Job queue failed');
  });
  return boss;
}

export async function createQueues({ boss }: Context, jobs: JobHandler[]): Promise<void> {
  for (const job of jobs) await boss.createQueue(job.name, { ...SHARED_QUEUE_OPTIONS, ...RETRY_OPTIONS });
}

async function runJob(context: Context, handle: JobHandler['handle'], job: Job<unknown>): Promise<JobResult> {
  try {
    await handle(context, job.data);
    return { id: job.id, status: 'completed' };
  } catch (error) {
    context.logger.error({ err: error, jobName: job.name, jobId: job.id }, 'Job failed');
    return { id: job.id, status: 'failed' };
  }
}

async function startWorker(context: Context, { name, handle }: JobHandler, batchSize: number) {
  const options = {
    batchSize,
    burstWhenBatchFull: true,
    perJobResults: true,
    pollingIntervalSeconds: 2,
  } as const;
  await context.boss.work(name, options, (jobs) =>
    Promise.all(jobs.map((job) => runJob(context, handle, job))),
  );
}

export async function startWorkers(context: Context, jobs: JobHandler[], recurringJobs: RecurringJob[]) {
  for (const job of jobs) await startWorker(context, job, 10);
  for (const { name, cron, run } of recurringJobs) {
    // `exclusive` keeps a slow run from overlapping the next one, across all processes.
    await context.boss.createQueue(name, { ...SHARED_QUEUE_OPTIONS, policy: 'exclusive' });
    await context.boss.schedule(name, cron, null, { tz: 'Asia/Seoul', missed: 'once' });
    await startWorker(context, { name, handle: run }, 1);
  }
}
