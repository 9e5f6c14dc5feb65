import type { Feature } from '../../platform/navigation';

export const policiesFeature: Feature = {};
