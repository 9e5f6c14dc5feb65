import type { Feature } from '../../platform/navigation';

export const offersFeature: Feature = {};
