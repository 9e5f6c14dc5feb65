export const commonErrorStatuses = {
  invalidInput: 400,
  invalidImage: 400,
  unauthenticated: 401,
  forbidden: 403,
  notFound: 404,
  idempotencyKeyReused: 409,
  versionConflict: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  overloaded: 503,
} as const;
