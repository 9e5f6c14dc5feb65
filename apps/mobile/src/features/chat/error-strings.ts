import type { chatErrorStatuses } from '@mall/core/contract/errors/chat';
import type { ErrorStrings } from '../../platform/api';

export const chatErrorStrings: ErrorStrings<typeof chatErrorStatuses> = {
  ko: {
    threadAlreadyTaken: '다른 상담원이 먼저 상담을 시작했어요.',
    threadNotAssigned: '내가 맡은 상담에만 답장할 수 있어요.',
    threadClosed: '이미 종료된 상담이에요.',
  },
  en: {
    threadAlreadyTaken: 'Another consultant took this chat first.',
    threadNotAssigned: 'You can reply only in a chat that you have taken.',
    threadClosed: 'This chat has already ended.',
  },
};
