import { defineStrings } from '../../../platform/i18n';

export const useCardBenefitStrings = defineStrings('cardBenefitEditor', {
  ko: {
    create: '결제 혜택 등록',
    benefit: '혜택',
    method: '결제 수단',
    percent: '할인율',
    maxDiscount: '최대 할인 금액',
    minOrder: '최소 주문 금액',
    validTo: '종료',
    validToHint: '혜택은 저장하는 즉시 시작돼요.',
    notOffered: '쇼핑몰에 연결되지 않은 결제 수단이라 고객에게 보이지 않아요.',
  },
  en: {
    create: 'New card benefit',
    benefit: 'Benefit',
    method: 'Payment method',
    percent: 'Discount rate',
    maxDiscount: 'Maximum discount',
    minOrder: 'Minimum order',
    validTo: 'Ends',
    validToHint: 'The benefit starts as soon as you save it.',
    notOffered: "The mall doesn't offer this payment method, so shoppers don't see the benefit.",
  },
});
