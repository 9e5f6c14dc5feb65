import type { Feature } from '../../platform/navigation';
import { checkoutErrorStrings } from './error-strings';

interface CheckoutParams {
  /** From `encodeCheckoutLines`. */
  lines: string;
  /** Payment then removes these lines from the cart. */
  fromCart?: boolean;
  isGift?: boolean;
  /** A pending order to pay again. */
  orderId?: string;
}

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    Checkout: CheckoutParams;
    /** The same checkout as a sheet, over a screen that keeps playing video. */
    CheckoutSheet: CheckoutParams;
    OrderComplete: { orderId: string };
  }
}

export const checkoutFeature: Feature = { errorStrings: checkoutErrorStrings };
