import type { Feature } from '../../platform/feature.ts';
import { alertConsultantsJob } from './consultants.ts';
import { registerChatRoutes } from './routes.ts';
import { registerStaffChatSettingsRoutes } from './staff-settings-routes.ts';
import { registerStaffThreadRoutes } from './staff-thread-routes.ts';
import { threadTopic } from './thread-topic.ts';

export const chatFeature: Feature = {
  routes: [registerChatRoutes, registerStaffThreadRoutes, registerStaffChatSettingsRoutes],
  jobs: [alertConsultantsJob],
  topics: [threadTopic],
  staffQueues: [
    {
      name: 'chats',
      access: 'staff',
      selectWaiting: ({ db }) => db.selectFrom('chatThreads').select('id').where('status', '=', 'waiting'),
    },
  ],
};
