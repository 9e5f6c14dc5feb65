import type { Feature } from '../../platform/feature.ts';
import { registerCartRoutes } from './routes.ts';

export const cartFeature: Feature = { routes: [registerCartRoutes] };
