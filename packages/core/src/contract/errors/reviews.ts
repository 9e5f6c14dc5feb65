export const reviewErrorStatuses = {
  alreadyReviewed: 409,
  notReviewable: 409,
} as const;
