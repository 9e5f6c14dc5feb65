import type { Feature } from '../../platform/feature.ts';
import { deleteStaleTokensJob } from './device-tokens.ts';
import { purgeOldNotificationsJob } from './inbox.ts';
import { releaseHeldNoticesJob } from './marketing.ts';
import { registerDeliveryRoutes, registerInboxRoutes } from './routes.ts';
import { userTopic } from './user-topic.ts';

export const notificationsFeature: Feature = {
  routes: [registerInboxRoutes, registerDeliveryRoutes],
  recurringJobs: [releaseHeldNoticesJob, deleteStaleTokensJob, purgeOldNotificationsJob],
  topics: [userTopic],
};
