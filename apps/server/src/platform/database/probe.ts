import type { Context } from '../context.ts';

const PROBE_INTERVAL_MS = 1000;

/**
 * Times a trivial query every second. It waits for the event loop, the pool and PostgreSQL as a request's query does,
 * so one measurement detects both overload and an outage.
 */
export function startDatabaseProbe({ pool, logger, settings }: Context) {
  let pendingSinceMs: number | undefined;
  let hasLastProbePassed = true;

  function isProbeOverdue(): boolean {
    return pendingSinceMs !== undefined && performance.now() - pendingSinceMs > settings.MAX_QUEUE_DELAY_MS;
  }

  function recordResult(hasPassed: boolean, error?: unknown) {
    if (hasPassed && !hasLastProbePassed) logger.info('The database probe passed; accepting requests');
    if (!hasPassed && hasLastProbePassed)
      logger.warn(
        { err: error },
        'The database probe failed or exceeded MAX_QUEUE_DELAY_MS; refusing requests',
      );
    hasLastProbePassed = hasPassed;
    pendingSinceMs = undefined;
  }

  async function runProbe() {
    if (pendingSinceMs !== undefined) return;
    pendingSinceMs = performance.now();
    try {
      await pool.query('select 1');
      recordResult(!isProbeOverdue());
    } catch (error) {
      recordResult(false, error);
    }
  }

  const timer = setInterval(() => void runProbe(), PROBE_INTERVAL_MS).unref();
  return {
    isPassing: () => hasLastProbePassed && !isProbeOverdue(),
    stop: () => {
      clearInterval(timer);
    },
  };
}
