import type { Feature } from '../../platform/navigation';
import { addressErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Addresses: undefined;
  }
}

export const addressesFeature: Feature = {
  screens: { Addresses: { path: 'addresses', access: 'member', load: () => import('./addresses-screen') } },
  errorStrings: addressErrorStrings,
};
