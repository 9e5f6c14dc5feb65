import type { MessageCatalog } from '../types.ts';

/** Alerts that the member asked for one by one, which are therefore not marketing. */
export const alertMessages = {
  broadcastStarted: {
    type: 'broadcastStart',
    ko: { title: '기다리던 방송이 시작됐어요', body: '{{title}}' },
    en: { title: 'Your broadcast is on air', body: '{{title}}' },
  },
  broadcastMoved: {
    type: 'broadcastStart',
    ko: { title: '방송 시간이 바뀌었어요', body: '{{title}} · {{startsAt}} 시작' },
    en: { title: 'Your broadcast has moved', body: '{{title}} · starts {{startsAt}}' },
  },
  broadcastCancelled: {
    type: 'broadcastStart',
    ko: { title: '알림 신청한 방송이 취소됐어요', body: '{{title}}' },
    en: { title: 'Your broadcast was cancelled', body: '{{title}}' },
  },
  productRestocked: {
    type: 'restock',
    ko: { title: '기다리던 상품이 다시 들어왔어요', body: '{{title}}' },
    en: { title: 'Back in stock', body: '{{title}}' },
  },
} as const satisfies MessageCatalog;
