export const addressErrorStatuses = {
  addressBookFull: 409,
} as const;
