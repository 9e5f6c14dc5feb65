import type { MessageCatalog } from '../types.ts';

export const couponMessages = {
  welcomeCouponsIssued: {
    type: 'coupon',
    ko: { title: '가입을 환영해요', body: '웰컴 쿠폰을 쿠폰함에 넣어 드렸어요.' },
    en: { title: 'Welcome to OnShop', body: 'Your welcome coupons are in your wallet.' },
  },
  monthlyCouponsIssued: {
    type: 'coupon',
    isMarketing: true,
    ko: { title: '이달의 등급 쿠폰이 도착했어요', body: '쿠폰함에서 확인해 보세요.' },
    en: { title: 'This month’s coupons are here', body: 'See them in your wallet.' },
  },
} as const satisfies MessageCatalog;
