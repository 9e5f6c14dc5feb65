import type { Feature } from '../../platform/feature.ts';
import { selectReportedIds } from './read-content.ts';
import { registerModerationRoutes } from './routes.ts';

export const moderationFeature: Feature = {
  routes: [registerModerationRoutes],
  staffQueues: [{ name: 'moderation', access: 'merchandiser', selectWaiting: selectReportedIds }],
};
