import type { Feature } from '../../platform/navigation';

export const photosFeature: Feature = {};
