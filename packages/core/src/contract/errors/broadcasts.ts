export const broadcastErrorStatuses = {
  broadcastAlreadyStarted: 409,
  broadcastOverlap: 409,
  broadcastTooLong: 409,
  nothingToCopy: 409,
  tooManyAlarms: 409,
} as const;
