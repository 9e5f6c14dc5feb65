import { defineStrings } from '../../platform/i18n';

export const usePaymentStrings = defineStrings('payments', {
  ko: {
    method: { applePay: 'Apple Pay', card: '카드', bankTransfer: '무통장 입금' },
    failure: {
      declined: '결제가 거절됐어요. 결제된 금액은 없어요. 다른 카드나 결제 수단으로 시도해 주세요.',
      cancelled: '결제를 취소했어요. 결제된 금액은 없어요.',
      expired: '결제를 마치지 못했어요. 결제된 금액은 없어요. 다시 시도해 주세요.',
      reversed: '결제 시간이 지난 뒤 승인되어 전액 환불해 드려요. 다시 결제해 주세요.',
    },
  },
  en: {
    method: { applePay: 'Apple Pay', card: 'Card', bankTransfer: 'Bank transfer' },
    failure: {
      declined: 'Payment declined. Nothing was charged. Please try another card or method.',
      cancelled: 'Payment cancelled. Nothing was charged.',
      expired: "The payment wasn't completed. Nothing was charged. Please try again.",
      reversed: 'The payment was approved too late, so it is refunded in full. Please pay again.',
    },
  },
});
