import type { Feature } from '../../platform/feature.ts';
import { registerBlockRoutes } from './block-routes.ts';
import { registerCommentRoutes } from './comment-routes.ts';
import { registerPostRoutes } from './post-routes.ts';

export const communityFeature: Feature = {
  routes: [registerPostRoutes, registerCommentRoutes, registerBlockRoutes],
};
