import type { Feature } from '../../platform/navigation';

export const deliveryFeature: Feature = {};
