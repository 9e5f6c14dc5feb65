import type { Feature } from '../../platform/navigation';

declare module '../../platform/navigation/routes' {
  interface RouteParams {
    CouponProducts: { couponId: string };
  }
}

export const offersFeature: Feature = {
  screens: {
    CouponProducts: {
      path: 'coupons/:couponId/products',
      access: 'member',
      load: () => import('./coupon-products-screen'),
    },
  },
};
