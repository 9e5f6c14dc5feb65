import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Addresses: undefined;
  }
}

export const addressesFeature: Feature = {};
