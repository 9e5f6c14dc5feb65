export const cartErrorStatuses = {
  cartOptionRequired: 400,
  cartFull: 409,
  cartProductUnavailable: 409,
  cartProductSoldOut: 409,
  cartStockExceeded: 409,
  cartMemberLimitExceeded: 409,
  cartQuantityExceeded: 409,
} as const;
