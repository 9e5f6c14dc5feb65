import type { Feature } from '../../platform/navigation';
import { cartErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Cart: undefined;
  }
}

export const cartFeature: Feature = {
  screens: { Cart: { path: 'cart', access: 'guest', load: () => import('./cart-screen') } },
  overlays: [() => import('./cart-loader')],
  errorStrings: cartErrorStrings,
};
