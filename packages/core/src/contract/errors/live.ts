export const liveErrorStatuses = {
  bannedWord: 400,
  streamUrlRequired: 400,
  containsStreamKey: 400,
  chatMuted: 403,
  streamNotLive: 409,
  streamAlreadyStarted: 409,
  streamStillLive: 409,
  slowMode: 429,
} as const;
