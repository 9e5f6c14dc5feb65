import type { Feature } from '../../platform/navigation';

export const notificationsFeature: Feature = {};
