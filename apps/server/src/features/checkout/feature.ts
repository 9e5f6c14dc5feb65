import type { Feature } from '../../platform/feature.ts';
import { resolveAttemptsJob } from './resolve-attempts.ts';
import { registerCheckoutRoutes } from './routes.ts';

export const checkoutFeature: Feature = {
  routes: [registerCheckoutRoutes],
  recurringJobs: [resolveAttemptsJob],
};
