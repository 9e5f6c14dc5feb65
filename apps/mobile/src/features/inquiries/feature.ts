import type { Feature } from '../../platform/navigation';

export const inquiriesFeature: Feature = {};
