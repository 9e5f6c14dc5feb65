import type { Feature } from '../../platform/navigation';

export const addressesFeature: Feature = {};
