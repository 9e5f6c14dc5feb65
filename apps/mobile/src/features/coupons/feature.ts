import type { Feature } from '../../platform/navigation';
import { couponErrorStrings } from './error-strings';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    CouponWallet: undefined;
  }
}

export const couponsFeature: Feature = {
  screens: { CouponWallet: { path: 'coupons', access: 'member', load: () => import('./wallet-screen') } },
  errorStrings: couponErrorStrings,
};
