import type { Feature } from '../../platform/navigation';

export const membershipFeature: Feature = {};
