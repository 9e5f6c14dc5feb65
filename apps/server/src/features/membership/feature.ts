import type { Feature } from '../../platform/feature.ts';
import { reviewMembersJob } from './review-members.ts';
import { registerMembershipRoutes } from './routes.ts';

export const membershipFeature: Feature = {
  routes: [registerMembershipRoutes],
  recurringJobs: [reviewMembersJob],
};
