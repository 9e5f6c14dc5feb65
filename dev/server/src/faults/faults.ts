import { setTimeout as sleep } from 'node:timers/promises';
import type { Cluster } from './cluster.ts';
import type { ServiceCallName } from './external-services.ts';
import type { Traffic } from './traffic.ts';

const STALL_MS = 500;
const CUT_COUNT = 3;

function loseNextReply({ services }: Cluster, name: ServiceCallName) {
  return services.interceptNextCall(name, async ({ perform }) => {
    await perform();
    throw new Error(`The reply to ${name} was lost`);
  });
}

function failNextCall({ services }: Cluster, name: ServiceCallName) {
  return services.interceptNextCall(name, () => Promise.reject(new Error(`The ${name} service is down`)));
}

function killCallerAfter({ services, killProcess }: Cluster, name: ServiceCallName) {
  return services.interceptNextCall(name, async ({ processId, perform }) => {
    await perform();
    await killProcess(processId);
  });
}

/** Each fault waits until traffic has met it, and kills exactly one process. */
export const faults: Record<string, (cluster: Cluster, traffic: Traffic) => Promise<void>> = {
  killBeforeSessionReply: (cluster) => killCallerAfter(cluster, 'createSession'),
  killAfterCharge: (cluster) => killCallerAfter(cluster, 'confirm'),
  killAfterRefund: (cluster) => killCallerAfter(cluster, 'refund'),

  // The stalled call takes effect after its server has died and the shopper has retried on the other.
  stallGateway: ({ services, killProcess }) =>
    services.interceptNextCall('confirm', async ({ processId, perform }) => {
      await sleep(STALL_MS);
      await killProcess(processId);
      await sleep(STALL_MS);
      await perform();
    }),

  async loseGatewayReplies(cluster) {
    await Promise.all([
      loseNextReply(cluster, 'confirm'),
      failNextCall(cluster, 'lookup'),
      loseNextReply(cluster, 'refund'),
    ]);
    await cluster.killProcess();
  },

  async cutConnections(cluster, traffic) {
    for (let cutIndex = 0; cutIndex < CUT_COUNT; cutIndex += 1) {
      // Between a charge and its settlement, while other shoppers are in their transactions.
      await cluster.services.interceptNextCall('confirm', ({ perform }) =>
        perform().finally(cluster.cutConnections),
      );
      await traffic.waitForEvent('visitFinished');
    }
    await cluster.killProcess();
  },

  async failSenders(cluster) {
    await Promise.all([failNextCall(cluster, 'mail'), failNextCall(cluster, 'sms')]);
    await cluster.killProcess();
  },

  async failMediaDirectory(cluster, traffic) {
    await Promise.all([traffic.waitForEvent('uploadFailed'), cluster.setMediaAvailable(false)]);
    await cluster.setMediaAvailable(true);
    await cluster.killProcess();
  },
};
