import type { Feature } from '../../platform/feature.ts';
import { sendGiftCancellationJob } from './cancel-gift.ts';
import { enqueueGiftRemindersJob, expireGiftsJob } from './deadlines.ts';
import { registerGiftRoutes } from './routes.ts';
import { sendGiftLinkJob } from './send-gift.ts';

export const giftsFeature: Feature = {
  routes: [registerGiftRoutes],
  jobs: [sendGiftLinkJob, sendGiftCancellationJob],
  recurringJobs: [enqueueGiftRemindersJob, expireGiftsJob],
};
