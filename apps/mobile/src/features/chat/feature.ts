import type { Feature } from '../../platform/navigation';

export const chatFeature: Feature = {};
