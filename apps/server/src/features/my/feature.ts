import type { Feature } from '../../platform/feature.ts';

export const myFeature: Feature = {};
