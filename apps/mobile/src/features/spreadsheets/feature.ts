import type { Feature } from '../../platform/navigation';

export const spreadsheetsFeature: Feature = {};
