import type { Feature } from '../../platform/navigation';

export const bankTransfersFeature: Feature = {};
