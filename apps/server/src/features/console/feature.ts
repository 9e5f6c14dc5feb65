import type { Feature } from '../../platform/feature.ts';
import { queuesTopic } from './queues.ts';
import { registerConsoleRoutes } from './routes.ts';

/** Takes the other features' manifests, so that the console imports none of them. */
export function createConsoleFeature(features: Feature[]): Feature {
  const queues = features.flatMap((feature) => feature.staffQueues ?? []);
  return {
    routes: [
      (api, context) => {
        registerConsoleRoutes(api, context, queues);
      },
    ],
    topics: [queuesTopic],
  };
}
