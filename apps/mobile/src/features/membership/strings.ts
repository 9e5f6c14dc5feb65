import { defineStrings } from '../../platform/i18n';

export const useMembershipStrings = defineStrings('membership', {
  ko: {
    title: '등급 혜택',
    level: '{{level}} 등급',
    seeBenefits: '혜택 보기',
    toReach: '{{amount}} 더 구매하면 다음 달 {{level}} 등급이에요',
    promoted: '다음 달 {{level}} 등급 조건을 채웠어요',
    toKeep: '{{amount}} 더 구매하면 {{level}} 등급을 유지해요',
    highest: '다음 달에는 가장 높은 {{level}} 등급이에요',
    progress: '다음 등급까지',
    period: '산정 기간',
    paid: '구매 금액',
    expectedLevel: '다음 달 예상 등급',
    benefits: '등급별 매월 쿠폰',
    current: '내 등급',
    minimum: '6개월간 {{amount}} 이상 구매',
    everyMember: '가입하면 누구나',
    noCoupons: '지금은 이 등급에 드리는 쿠폰이 없어요.',
    rules:
      '등급은 매월 1일 0시에 직전 6개월의 결제 금액에서 환불 금액을 빼고 정해요. 그달의 쿠폰도 이때 쿠폰함에 넣어 드려요.',
  },
  en: {
    title: 'Membership',
    level: '{{level}} level',
    seeBenefits: 'Benefits',
    toReach: 'Spend {{amount}} more for {{level}} next month',
    promoted: "You've earned {{level}} for next month",
    toKeep: 'Spend {{amount}} more to keep {{level}}',
    highest: "You'll be {{level}}, our highest level, next month",
    progress: 'Progress to the next level',
    period: 'Period',
    paid: 'Purchases',
    expectedLevel: 'Expected next month',
    benefits: 'Monthly coupons by level',
    current: 'Your level',
    minimum: '{{amount}} or more in six months',
    everyMember: 'Every member',
    noCoupons: 'This level has no coupons right now.',
    rules:
      "Levels are set at midnight Korean time on the 1st, from your payments less refunds in the previous six months. That month's coupons then arrive in your wallet.",
  },
});
