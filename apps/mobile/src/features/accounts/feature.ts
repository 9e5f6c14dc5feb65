import type { Feature } from '../../platform/navigation';

export const accountsFeature: Feature = {};
