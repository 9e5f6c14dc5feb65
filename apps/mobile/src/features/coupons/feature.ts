import type { Feature } from '../../platform/navigation';

export const couponsFeature: Feature = {};
