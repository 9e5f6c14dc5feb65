import type { Feature } from '../../platform/feature.ts';
import { registerEventRoutes } from './routes.ts';
import { sendResultNoticesJob } from './send-result-notices.ts';
import { registerStaffEventRoutes } from './staff-routes.ts';

export const eventsFeature: Feature = {
  routes: [registerEventRoutes, registerStaffEventRoutes],
  jobs: [sendResultNoticesJob],
  staffQueues: [
    {
      name: 'eventResults',
      access: 'merchandiser',
      selectWaiting: ({ db, clock }) =>
        db
          .selectFrom('events')
          .select('id')
          .where('announcedAt', 'is', null)
          .where('applyUntil', '<=', clock.now()),
    },
  ],
};
