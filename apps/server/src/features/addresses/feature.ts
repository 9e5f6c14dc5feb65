import type { Feature } from '../../platform/feature.ts';
import { registerAddressRoutes } from './routes.ts';

export const addressesFeature: Feature = { routes: [registerAddressRoutes] };
