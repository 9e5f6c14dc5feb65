export const eventErrorStatuses = {
  eventNotOpen: 409,
  eventLevelTooLow: 409,
  eventAlreadyApplied: 409,
  eventStillOpen: 409,
  eventAlreadyAnnounced: 409,
  eventCapacityExceeded: 409,
  eventHasEntries: 409,
  eventHasNoPicks: 409,
  eventStockShort: 409,
  eventCouponUnavailable: 409,
} as const;
