import Ticket from 'lucide-react-native/icons/ticket';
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
  consoleSections: [
    {
      name: 'coupons',
      group: 'marketing',
      roles: ['merchandiser'],
      icon: Ticket,
      title: { ko: '쿠폰', en: 'Coupons' },
      logActions: {
        createCoupon: { ko: '쿠폰 등록', en: 'Create coupon' },
        updateCoupon: { ko: '쿠폰 수정', en: 'Edit coupon' },
        deleteCoupon: { ko: '쿠폰 삭제', en: 'Delete coupon' },
      },
      load: () => import('./staff/coupons-section'),
    },
  ],
};
