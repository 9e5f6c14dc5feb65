import type { Feature } from '../../platform/navigation';

export const catalogFeature: Feature = {};
