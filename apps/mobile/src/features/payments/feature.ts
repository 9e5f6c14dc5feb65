import type { Feature } from '../../platform/navigation';

export const paymentsFeature: Feature = {};
