import type { Server } from '@mall/server/server';

/** Runs stored jobs, and those that they enqueue, until none is left. A failing job throws. */
export async function runQueuedJobs({ context, jobs }: Server): Promise<void> {
  let ranCount;
  do {
    ranCount = 0;
    for (const { name, handle } of jobs) {
      for (const job of await context.boss.fetch(name, { batchSize: 100, ignoreStartAfter: true })) {
        await handle(context, job.data);
        await context.boss.complete(name, job.id);
        ranCount += 1;
      }
    }
  } while (ranCount > 0);
}

/** Does everything that is due by the server's clock, without waiting for the schedules. */
export async function runDueJobs(server: Server): Promise<void> {
  for (const job of server.recurringJobs) await job.run(server.context);
  await runQueuedJobs(server);
}
