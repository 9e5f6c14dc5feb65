export const chatErrorStatuses = {
  threadAlreadyTaken: 409,
  threadNotAssigned: 409,
  threadClosed: 409,
} as const;
