import type { wishlistErrorStatuses } from '@mall/core/contract/errors/wishlist';
import type { ErrorStrings } from '../../platform/api';

export const wishlistErrorStrings: ErrorStrings<typeof wishlistErrorStatuses> = {
  ko: { savedListFull: '{{limit}}개까지 담을 수 있어요. 목록을 정리해 주세요.' },
  en: { savedListFull: 'This list holds up to {{limit}} products. Remove one first.' },
};
