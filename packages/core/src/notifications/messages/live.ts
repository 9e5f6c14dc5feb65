import type { MessageCatalog } from '../types.ts';

export const liveMessages = {
  liveStarted: {
    type: 'liveStart',
    ko: { title: '기다리던 라이브가 시작돼요', body: '{{title}}' },
    en: { title: 'Your live stream is starting', body: '{{title}}' },
  },
  liveMoved: {
    type: 'liveStart',
    ko: { title: '라이브 시간이 바뀌었어요', body: '{{title}} · {{startsAt}} 시작' },
    en: { title: 'Your live stream has moved', body: '{{title}} · starts {{startsAt}}' },
  },
  liveCancelled: {
    type: 'liveStart',
    ko: { title: '알림 신청한 라이브가 취소됐어요', body: '{{title}}' },
    en: { title: 'Your live stream was cancelled', body: '{{title}}' },
  },
} as const satisfies MessageCatalog;
