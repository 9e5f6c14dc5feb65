import type { Feature } from '../../platform/navigation';

export const settingsFeature: Feature = {};
