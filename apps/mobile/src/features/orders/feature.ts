import type { Feature } from '../../platform/navigation';

export const ordersFeature: Feature = {};
