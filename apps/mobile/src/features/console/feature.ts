import type { Feature } from '../../platform/navigation';

export const consoleFeature: Feature = {};
