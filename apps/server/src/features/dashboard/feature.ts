import type { Feature } from '../../platform/feature.ts';
import { refreshDashboard } from './refresh-dashboard.ts';
import { registerDashboardRoutes } from './routes.ts';

export const dashboardFeature: Feature = {
  routes: [registerDashboardRoutes],
  recurringJobs: [{ name: 'refresh-dashboard', cron: '*/5 * * * *', run: refreshDashboard }],
};
