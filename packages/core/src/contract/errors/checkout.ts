export const checkoutErrorStatuses = {
  /** `details.skuIds` names the lines. */
  linesSoldOut: 409,
  memberLimitExceeded: 409,
  quoteChanged: 409,
  orderTooLarge: 400,
  paymentMethodUnavailable: 409,
  orderNotPayable: 409,
  addressNotFound: 404,
} as const;
