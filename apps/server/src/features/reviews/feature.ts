import type { Feature } from '../../platform/feature.ts';
import { registerReviewMemberRoutes } from './member-routes.ts';
import { registerReviewRoutes } from './routes.ts';

export const reviewsFeature: Feature = { routes: [registerReviewRoutes, registerReviewMemberRoutes] };
