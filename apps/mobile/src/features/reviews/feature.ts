import type { Feature } from '../../platform/navigation';

export const reviewsFeature: Feature = {};
