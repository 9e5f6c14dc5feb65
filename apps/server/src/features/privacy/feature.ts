import type { Feature } from '../../platform/feature.ts';
import { anonymizeMembersJob } from './anonymize-members.ts';
import { purgeRetainedRecordsJob } from './purge-retained-records.ts';
import { registerPrivacyRoutes } from './routes.ts';

export const privacyFeature: Feature = {
  routes: [registerPrivacyRoutes],
  recurringJobs: [anonymizeMembersJob, purgeRetainedRecordsJob],
};
