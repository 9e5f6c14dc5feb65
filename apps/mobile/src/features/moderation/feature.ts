import type { Feature } from '../../platform/navigation';

export const moderationFeature: Feature = {};
