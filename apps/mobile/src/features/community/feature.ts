import type { Feature } from '../../platform/navigation';

export const communityFeature: Feature = {};
