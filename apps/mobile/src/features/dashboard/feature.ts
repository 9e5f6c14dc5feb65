import type { Feature } from '../../platform/navigation';

export const dashboardFeature: Feature = {};
