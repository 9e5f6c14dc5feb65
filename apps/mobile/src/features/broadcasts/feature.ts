import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Tv: undefined;
  }
}

export const broadcastsFeature: Feature = {};
