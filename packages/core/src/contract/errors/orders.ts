export const orderErrorStatuses = {
  shipmentMoveNotAllowed: 409,
} as const;
