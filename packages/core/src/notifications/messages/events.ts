import type { MessageCatalog } from '../types.ts';

export const eventMessages = {
  eventSelected: {
    type: 'eventResult',
    ko: { title: '당첨을 축하드려요', body: '{{title}}' },
    en: { title: 'You were selected', body: '{{title}}' },
  },
  eventNotSelected: {
    type: 'eventResult',
    ko: { title: '아쉽지만 이번에는 당첨되지 않았어요', body: '{{title}}' },
    en: { title: 'You were not selected this time', body: '{{title}}' },
  },
} as const satisfies MessageCatalog;
