export const bankTransferErrorStatuses = {
  accountPoolEmpty: 409,
  /** These three give `details.limit`. */
  tooManyOpenTransfers: 409,
  tooManyUnpaidTransfers: 409,
  tooManyUnpaidUnits: 409,
  refundAccountMissing: 409,
  cashReceiptIssued: 409,
  depositResolved: 409,
} as const;
