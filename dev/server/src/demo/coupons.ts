import { getKstDayStart, getKstMonthStart } from '@mall/core/time/kst';
import { welcomeMember } from '@mall/server/features/accounts/sign-up';
import type { Context } from '@mall/server/platform/context';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { createCoupon, createHeldCoupon, type CouponOverrides } from '../fixtures/coupons.ts';
import { demoAccounts, findDemoAccount } from './accounts.ts';
import { listDemoProducts } from './catalog.ts';

const welcomeCoupons: CouponOverrides[] = [
  { name: '신규 가입 환영 쿠폰', appliesTo: 'cart', value: 5000, minOrder: 20_000 },
  { name: '신규 가입 상품 쿠폰', kind: 'percent', value: 10, maxDiscount: 10_000 },
];

const monthlyCoupons: CouponOverrides[] = [
  { name: '웰컴 등급 이달의 쿠폰', levelRequired: 'welcome', value: 2000, minOrder: 30_000 },
  { name: '실버 등급 이달의 쿠폰', levelRequired: 'silver', value: 3000, minOrder: 30_000 },
  { name: '골드 등급 이달의 쿠폰', levelRequired: 'gold', value: 5000, minOrder: 30_000 },
  {
    name: '골드 등급 상품 쿠폰',
    levelRequired: 'gold',
    appliesTo: 'line',
    kind: 'percent',
    value: 7,
    maxDiscount: 10_000,
  },
  { name: 'VIP 등급 이달의 쿠폰', levelRequired: 'vip', value: 10_000, minOrder: 50_000 },
  {
    name: 'VIP 등급 상품 쿠폰',
    levelRequired: 'vip',
    appliesTo: 'line',
    kind: 'percent',
    value: 12,
    maxDiscount: 30_000,
  },
];

const productCoupons: (CouponOverrides & { categories: string[] })[] = [
  { categories: ['가전·디지털'], name: '가전 특가 쿠폰', kind: 'percent', value: 7, maxDiscount: 30_000 },
  { categories: ['신선식품', '김치·간편식'], name: '장보기 쿠폰', value: 2000, minOrder: 20_000 },
  { categories: ['건강식품'], name: '건강 챙김 쿠폰', value: 5000, minOrder: 40_000 },
  { categories: ['뷰티'], name: '뷰티 위크 쿠폰', kind: 'percent', value: 15, maxDiscount: 10_000 },
  { categories: ['주방', '생활·침구'], name: '살림 장만 쿠폰', value: 5000, minOrder: 50_000 },
  {
    categories: ['주방', '스포츠·여행'],
    name: '선착순 깜짝 쿠폰',
    value: 8000,
    minOrder: 30_000,
    totalLimit: 500,
  },
  {
    categories: ['패션의류', '잡화·주얼리'],
    name: '우수 회원 패션 쿠폰',
    kind: 'percent',
    value: 20,
    maxDiscount: 30_000,
    levelRequired: 'gold',
  },
  {
    categories: ['패션의류', '잡화·주얼리'],
    name: '패션 쿠폰',
    kind: 'percent',
    value: 10,
    maxDiscount: 15_000,
    perUserLimit: 3,
  },
];

async function seedProductCoupons(context: Context): Promise<void> {
  const products = await listDemoProducts(context);
  const validTo = getKstMonthStart(context.clock.now(), 12);
  for (const { categories, ...coupon } of productCoupons) {
    const productScope = products
      .filter(({ categoryName }) => categories.includes(categoryName))
      .map(({ id }) => id);
    await createCoupon(context, { ...coupon, productScope, validTo });
  }
}

async function seedDemoWallet(context: Context): Promise<void> {
  const now = context.clock.now();
  const member = await findDemoAccount(context, 'member');

  await runTransaction(context, (tx) => welcomeMember(tx, member.id, demoAccounts[0].phone));
  await createHeldCoupon(context, member.id, {
    name: '출석 이벤트 쿠폰',
    value: 1000,
    validFrom: getKstDayStart(now, -20),
    validTo: getKstDayStart(now, -5),
  });
  await createHeldCoupon(context, member.id, {
    name: '주말 감사 쿠폰',
    appliesTo: 'cart',
    value: 10_000,
    minOrder: 100_000,
    validTo: getKstDayStart(now, 3),
  });
}

export async function seedCoupons(context: Context): Promise<void> {
  for (const coupon of welcomeCoupons) {
    await createCoupon(context, { source: 'welcome', validTo: null, validDays: 30, ...coupon });
  }
  for (const coupon of monthlyCoupons) {
    await createCoupon(context, { source: 'monthly', appliesTo: 'cart', validTo: null, ...coupon });
  }
  await seedProductCoupons(context);
  await seedDemoWallet(context);
}
