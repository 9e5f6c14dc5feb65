import type { reviewErrorStatuses } from '@mall/core/contract/errors/reviews';
import type { ErrorStrings } from '../../platform/api';

export const reviewErrorStrings: ErrorStrings<typeof reviewErrorStatuses> = {
  ko: {
    alreadyReviewed: '이미 리뷰를 작성한 상품이에요.',
    notReviewable: '배송이 완료된 상품에만 리뷰를 쓸 수 있어요.',
  },
  en: {
    alreadyReviewed: 'You have already reviewed this item.',
    notReviewable: 'You can review an item once it is delivered.',
  },
};
