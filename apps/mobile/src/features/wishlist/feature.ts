import type { Feature } from '../../platform/navigation';

export const wishlistFeature: Feature = {};
