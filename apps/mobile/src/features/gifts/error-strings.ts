import type { giftErrorStatuses } from '@mall/core/contract/errors/gifts';
import type { ErrorStrings } from '../../platform/api';

export const giftErrorStrings: ErrorStrings<typeof giftErrorStatuses> = {
  ko: { giftNotOpen: '이미 배송지가 입력됐거나 취소된 선물이에요.' },
  en: { giftNotOpen: 'This gift already has an address, or has been cancelled.' },
};
