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
  }
}

const parseBoolean = (text: string) => text === 'true';
const parse = { fromCart: parseBoolean, isGift: parseBoolean };

export const checkoutFeature: Feature = {
  screens: {
    Checkout: {
      path: 'checkout/:lines',
      parse,
      access: 'member',
      load: () => import('./checkout-screen'),
    },
    CheckoutSheet: {
      path: 'quick-checkout/:lines',
      parse,
      access: 'member',
      presentation: 'transparentModal',
      load: () => import('./checkout-sheet-screen'),
    },
  },
  errorStrings: checkoutErrorStrings,
};
