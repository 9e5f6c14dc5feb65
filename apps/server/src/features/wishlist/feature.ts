import type { Feature } from '../../platform/feature.ts';
import { registerWishlistRoutes } from './routes.ts';
import { sendRestockAlertsJob } from './send-restock-alerts.ts';

export const wishlistFeature: Feature = {
  routes: [registerWishlistRoutes],
  recurringJobs: [sendRestockAlertsJob],
};
