import type { consoleErrorStatuses } from '@mall/core/contract/errors/console';
import type { ErrorStrings } from '../../platform/api';

export const consoleErrorStrings: ErrorStrings<typeof consoleErrorStatuses> = {
  ko: {
    duplicateValue: '이미 쓰고 있는 값이에요. 다른 값을 입력해 주세요.',
    recordInUse: '다른 곳에서 쓰고 있어 삭제할 수 없어요.',
  },
  en: {
    duplicateValue: 'This is already taken. Enter a different one.',
    recordInUse: "This is in use, so it can't be deleted.",
  },
};
