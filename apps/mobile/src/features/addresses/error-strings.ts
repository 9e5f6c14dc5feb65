import type { addressErrorStatuses } from '@mall/core/contract/errors/addresses';
import type { ErrorStrings } from '../../platform/api';

export const addressErrorStrings: ErrorStrings<typeof addressErrorStatuses> = {
  ko: { addressBookFull: '배송지는 {{maxCount}}개까지 저장할 수 있어요. 쓰지 않는 배송지를 지워 주세요.' },
  en: { addressBookFull: "You can save up to {{maxCount}} addresses. Please delete one that you don't use." },
};
