import type { MessageCatalog } from '../types.ts';

export const orderMessages = {
  orderPaid: {
    type: 'orderStatus',
    ko: { title: '결제가 완료됐어요', body: '{{title}} · {{totalWon}}' },
    en: { title: 'Payment complete', body: '{{title}} · {{totalWon}}' },
  },
  paymentReversed: {
    type: 'orderStatus',
    ko: {
      title: '늦게 승인된 결제를 환불해요',
      body: '결제 시간이 지난 뒤 승인된 {{amountWon}}을 전액 돌려드려요.',
    },
    en: {
      title: 'A late payment is being refunded',
      body: '{{amountWon}} was approved too late, and is refunded in full.',
    },
  },
  unpaidOrderCancelled: {
    type: 'orderStatus',
    ko: { title: '입금 전 주문이 취소됐어요', body: '{{title}}' },
    en: { title: 'Your unpaid order was cancelled', body: '{{title}}' },
  },
} as const satisfies MessageCatalog;
