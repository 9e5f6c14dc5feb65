import type { Feature } from '../../platform/feature.ts';
import { registerSessionRoutes } from './session-routes.ts';

export const accountsFeature: Feature = { routes: [registerSessionRoutes] };
