export const orderErrorStatuses = {
  orderBusy: 409,
  shipmentMoveNotAllowed: 409,
} as const;
