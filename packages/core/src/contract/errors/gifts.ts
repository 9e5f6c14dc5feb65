export const giftErrorStatuses = { giftNotOpen: 409 } as const;
