export const couponErrorStatuses = {
  couponAlreadyClaimed: 409,
  couponOutsideValidity: 409,
  couponLevelTooLow: 409,
  couponExhausted: 409,
  couponTermsLocked: 409,
  couponLimitBelowIssued: 409,
} as const;
