import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster.ts';
import { createRetryingClient } from './retrying-client.ts';
import { runVisit, type Visit, type VisitPlan } from './visit.ts';

/** Leaves CPU time for the process that is starting. */
const VISIT_INTERVAL_MS = 400;

/** Repeats all of `plans` concurrently until `stop`. `finished` rejects as soon as a server refuses a request. */
export function startTraffic(cluster: Cluster, plans: VisitPlan[]) {
  const events = new EventEmitter();
  const visits: Visit[] = [];
  const internalErrorPaths = new Set<string>();
  let isStopped = false;

  const post = createRetryingClient(cluster, (path) => {
    internalErrorPaths.add(path);
    if (path === '/api/photos') events.emit('uploadFailed');
  });

  async function repeatVisit(plan: VisitPlan) {
    while (!isStopped) {
      visits.push(await runVisit(cluster.observer, post, plan));
      events.emit('visitFinished');
      await sleep(VISIT_INTERVAL_MS);
    }
  }

  return {
    visits,
    internalErrorPaths,
    finished: Promise.all(plans.map(repeatVisit)),
    waitForEvent: (name: 'visitFinished' | 'uploadFailed') => once(events, name),
    stop: () => {
      isStopped = true;
    },
  };
}

export type Traffic = ReturnType<typeof startTraffic>;
