import type { Feature } from '../../platform/feature.ts';
import { insertDefaultPolicies } from './default-policies.ts';
import { registerPolicyRoutes } from './routes.ts';

export const policiesFeature: Feature = { routes: [registerPolicyRoutes], onStart: insertDefaultPolicies };
