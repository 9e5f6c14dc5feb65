import type { couponErrorStatuses } from '@mall/core/contract/errors/coupons';
import type { ErrorStrings } from '../../platform/api';

export const couponErrorStrings: ErrorStrings<typeof couponErrorStatuses> = {
  ko: {
    couponAlreadyClaimed: '이미 받은 쿠폰이에요.',
    couponOutsideValidity: '지금은 받을 수 있는 기간이 아니에요.',
    couponLevelTooLow: '지금 등급으로는 받을 수 없는 쿠폰이에요.',
    couponExhausted: '준비한 쿠폰이 모두 나갔어요.',
    couponTermsLocked: '이미 받은 고객이 있어 할인 조건을 바꾸거나 대상 상품을 뺄 수 없어요.',
    couponLimitBelowIssued: '이미 발급한 {{claimedCount}}장보다 적게 정할 수 없어요.',
  },
  en: {
    couponAlreadyClaimed: 'Already claimed',
    couponOutsideValidity: "This coupon can't be claimed at this time.",
    couponLevelTooLow: 'This coupon needs a higher membership level.',
    couponExhausted: 'All of these coupons have been claimed.',
    couponTermsLocked:
      "Members already have this coupon, so its terms can't change and its products can't be removed.",
    couponLimitBelowIssued: "The limit can't be below the {{claimedCount}} already issued.",
  },
};
