import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Live: undefined;
  }
}

export const liveFeature: Feature = {};
