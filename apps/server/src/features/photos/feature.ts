import type { Feature } from '../../platform/feature.ts';
import { purgeUnattachedPhotosJob } from './photo-files.ts';
import { registerPhotoRoutes } from './routes.ts';

export const photosFeature: Feature = {
  routes: [registerPhotoRoutes],
  recurringJobs: [purgeUnattachedPhotosJob],
};
