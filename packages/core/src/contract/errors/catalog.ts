export const catalogErrorStatuses = {
  stockBelowZero: 409,
} as const;
