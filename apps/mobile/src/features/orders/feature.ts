import type { Feature } from '../../platform/navigation';
import { orderErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Orders: undefined;
  }
}

export const ordersFeature: Feature = {
  screens: {
    Orders: { path: 'orders', access: 'member', load: () => import('./orders-screen') },
  },
  errorStrings: orderErrorStrings,
};
