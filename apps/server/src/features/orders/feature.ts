import type { Feature } from '../../platform/feature.ts';
import { sendConfirmationMailJob } from './confirmation-mail.ts';
import { deleteFailedOrdersJob } from './pending-orders.ts';
import { registerOrderRoutes } from './routes.ts';

export const ordersFeature: Feature = {
  routes: [registerOrderRoutes],
  jobs: [sendConfirmationMailJob],
  recurringJobs: [deleteFailedOrdersJob],
};
