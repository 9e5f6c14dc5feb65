import type { Feature } from '../../platform/navigation';

export const privacyFeature: Feature = {};
