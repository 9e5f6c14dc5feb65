export const afterSalesErrorStatuses = {
  unitsNotClaimable: 409,
  returnWindowClosed: 409,
  deductionExceedsRefund: 409,
  refundChanged: 409,
  replacementUnavailable: 409,
  claimMoveNotAllowed: 409,
  addressNotChangeable: 409,
  orderNotAwaitingDeposit: 409,
  shipmentHasNoAddress: 409,
} as const;
