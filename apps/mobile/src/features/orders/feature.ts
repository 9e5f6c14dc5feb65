import type { Feature } from '../../platform/navigation';
import { orderErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Orders: undefined;
    OrderDetail: { orderId: string };
  }
}

export const ordersFeature: Feature = {
  screens: {
    Orders: { path: 'orders', access: 'member', load: () => import('./orders-screen') },
    OrderDetail: { path: 'orders/:orderId', access: 'member', load: () => import('./order-detail-screen') },
  },
  errorStrings: orderErrorStrings,
};
