import type { Feature } from '../../platform/navigation';

export const afterSalesFeature: Feature = {};
