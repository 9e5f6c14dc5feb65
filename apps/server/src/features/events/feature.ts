import type { Feature } from '../../platform/feature.ts';
import { registerEventEditor } from './event-editor.ts';
import { registerResultRoutes } from './result-routes.ts';
import { registerEventRoutes } from './routes.ts';
import { sendResultNoticesJob } from './send-result-notices.ts';

export const eventsFeature: Feature = {
  routes: [registerEventRoutes, registerEventEditor, registerResultRoutes],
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
