import type { Feature } from '../../platform/navigation';
import { orderErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Orders: undefined;
    OrderDetail: { orderId: string };
  }
}

export const ordersFeature: Feature = { errorStrings: orderErrorStrings };
