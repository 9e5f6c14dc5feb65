export const wishlistErrorStatuses = {
  savedListFull: 409,
} as const;
