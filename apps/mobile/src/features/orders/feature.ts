import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Orders: undefined;
    OrderDetail: { orderId: string };
  }
}

export const ordersFeature: Feature = {};
