export const consoleErrorStatuses = {
  duplicateValue: 409,
  recordInUse: 409,
} as const;
