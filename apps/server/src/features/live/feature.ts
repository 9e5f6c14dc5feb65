import type { Feature } from '../../platform/feature.ts';
import { announceMoveJob, releaseAlarmsJob } from './alarms.ts';
import { registerIngestRoutes } from './ingest-routes.ts';
import { saveRecordingJob } from './recordings.ts';
import { registerRoomRoutes } from './room-routes.ts';
import { liveTopic } from './room-topic.ts';
import { registerLiveRoutes } from './routes.ts';
import { registerStaffChatRoutes } from './staff-chat-routes.ts';
import { registerStaffHostRoutes } from './staff-host-routes.ts';
import { registerStaffStreamRoutes } from './staff-stream-routes.ts';

export const liveFeature: Feature = {
  routes: [
    registerLiveRoutes,
    registerRoomRoutes,
    registerIngestRoutes,
    registerStaffStreamRoutes,
    registerStaffHostRoutes,
    registerStaffChatRoutes,
  ],
  jobs: [releaseAlarmsJob, announceMoveJob, saveRecordingJob],
  topics: [liveTopic],
};
