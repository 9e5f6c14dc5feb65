import type { Feature } from '../../platform/feature.ts';
import { announceCancellationJob, announceMovesJob, sendDueAlarmsJob } from './alarm-jobs.ts';
import { registerBroadcastRoutes } from './routes.ts';
import { registerStaffChannelRoutes } from './staff-channel-routes.ts';
import { registerStaffScheduleRoutes } from './staff-schedule-routes.ts';

export const broadcastsFeature: Feature = {
  routes: [registerBroadcastRoutes, registerStaffScheduleRoutes, registerStaffChannelRoutes],
  jobs: [announceMovesJob, announceCancellationJob],
  recurringJobs: [sendDueAlarmsJob],
};
