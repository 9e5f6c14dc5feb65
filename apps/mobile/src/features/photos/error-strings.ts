import type { photoErrorStatuses } from '@mall/core/contract/errors/photos';
import type { ErrorStrings } from '../../platform/api';

export const photoErrorStrings: ErrorStrings<typeof photoErrorStatuses> = {
  ko: {
    photoUnavailable: '사용할 수 없는 사진이 있어요. 사진을 지우고 다시 첨부해 주세요.',
    photoTooLarge: '사진은 한 장에 5MB까지 올릴 수 있어요.',
  },
  en: {
    photoUnavailable: "A photo can't be used. Remove it and attach it again.",
    photoTooLarge: 'A photo can be up to 5 MB.',
  },
};
