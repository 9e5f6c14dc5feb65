import type { Feature } from '../../platform/navigation';

export const eventsFeature: Feature = {};
