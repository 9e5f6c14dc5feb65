import type { Context } from '../../platform/context.ts';

/** Runs `task` now, and again `intervalMs` after each run. The returned function stops it and awaits the current run. */
export function repeatTask(
  { logger }: Context,
  name: string,
  intervalMs: number,
  task: () => Promise<void> | void,
) {
  let timer: NodeJS.Timeout | undefined;
  let isStopped = false;
  let hasFailed = false;
  let currentRun = runTask();

  async function runTask() {
    try {
      await task();
      hasFailed = false;
    } catch (error) {
      // An outage is logged once, not at every interval.
      if (!hasFailed) logger.warn({ err: error, task: name }, 'Repeated task failed; it keeps retrying');
      hasFailed = true;
    }
    if (isStopped) return;
    timer = setTimeout(() => {
      currentRun = runTask();
    }, intervalMs).unref();
  }

  return async function stopTask() {
    isStopped = true;
    clearTimeout(timer);
    await currentRun;
  };
}
