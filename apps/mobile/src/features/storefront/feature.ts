import type { Feature } from '../../platform/navigation';

export const storefrontFeature: Feature = {};
