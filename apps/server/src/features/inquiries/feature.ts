import type { Feature } from '../../platform/feature.ts';

export const inquiriesFeature: Feature = {};
