import type { MessageCatalog } from '../types.ts';

export const orderMessages = {
  orderPaid: {
    type: 'orderStatus',
    ko: { title: '결제가 완료됐어요', body: '{{title}} · {{totalWon}}' },
    en: { title: 'Payment complete', body: '{{title}} · {{totalWon}}' },
  },
} as const satisfies MessageCatalog;
