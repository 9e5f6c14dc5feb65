import type { inquiryErrorStatuses } from '@mall/core/contract/errors/inquiries';
import type { ErrorStrings } from '../../platform/api';

export const inquiryErrorStrings: ErrorStrings<typeof inquiryErrorStatuses> = {
  ko: {
    inquiryAlreadyAnswered: '답변이 달린 문의는 삭제할 수 없어요.',
    inquiryFull: '이 문의에는 더 쓸 수 없어요. 새 문의를 남겨 주세요.',
  },
  en: {
    inquiryAlreadyAnswered: "An answered inquiry can't be deleted.",
    inquiryFull: 'This inquiry is full. Please start a new one.',
  },
};
