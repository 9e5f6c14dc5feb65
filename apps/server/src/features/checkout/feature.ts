import type { Feature } from '../../platform/feature.ts';

export const checkoutFeature: Feature = {};
