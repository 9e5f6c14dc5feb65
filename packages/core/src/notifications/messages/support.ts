import type { MessageCatalog } from '../types.ts';

// A notification shows on the lock screen, so none quotes what was asked or answered.
export const supportMessages = {
  chatReplied: {
    type: 'chatReply',
    ko: { title: '상담원이 답장했어요', body: '채팅 상담에서 확인해 보세요.' },
    en: { title: 'A consultant replied', body: 'Open the chat to read it.' },
  },
  chatWaiting: {
    type: 'chatWaiting',
    ko: { title: '새 채팅 상담이 들어왔어요', body: '고객이 상담원을 기다리고 있어요.' },
    en: { title: 'New chat', body: 'A member is waiting for a consultant.' },
  },
  chatHandedOver: {
    type: 'chatWaiting',
    ko: { title: '채팅 상담을 넘겨받았어요', body: '이어서 상담해 주세요.' },
    en: { title: 'A chat was handed to you', body: 'Please continue with the member.' },
  },
  inquiryAnswered: {
    type: 'inquiryAnswer',
    ko: { title: '문의에 답변이 달렸어요', body: '문의 내역에서 확인해 보세요.' },
    en: { title: 'Your inquiry was answered', body: 'Open it to read the answer.' },
  },
} as const satisfies MessageCatalog;
