import type { Feature } from '../../platform/feature.ts';
import { releaseHeldNoticesJob } from './marketing.ts';

export const notificationsFeature: Feature = {
  recurringJobs: [releaseHeldNoticesJob],
};
