import type { Feature } from '../../platform/navigation';

export const diagnosticsFeature: Feature = {};
