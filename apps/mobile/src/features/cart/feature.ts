import type { Feature } from '../../platform/navigation';

export const cartFeature: Feature = {};
