import type { Feature } from '../../platform/feature.ts';
import { registerAccountRoutes } from './account-routes.ts';
import { purgeExpiredCodesJob } from './purge-expired-codes.ts';
import { registerRecoveryRoutes } from './recovery-routes.ts';
import { sendResetMailJob } from './reset-password.ts';
import { registerSessionRoutes } from './session-routes.ts';
import { registerSignUpRoutes } from './sign-up-routes.ts';
import { registerStaffMemberRoutes } from './staff-routes.ts';

export const accountsFeature: Feature = {
  routes: [
    registerSignUpRoutes,
    registerSessionRoutes,
    registerRecoveryRoutes,
    registerAccountRoutes,
    registerStaffMemberRoutes,
  ],
  jobs: [sendResetMailJob],
  recurringJobs: [purgeExpiredCodesJob],
};
