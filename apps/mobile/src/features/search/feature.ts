import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface TabParams {
    Search: undefined;
  }
}

export const searchFeature: Feature = {};
