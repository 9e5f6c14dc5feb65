import type { Feature } from '../../platform/navigation';

export const checkoutFeature: Feature = {};
