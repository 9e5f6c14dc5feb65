import type { Feature } from '../../platform/navigation';

export const giftsFeature: Feature = {};
