import type { Feature } from '../../platform/feature.ts';

export const consoleFeature: Feature = {};
