export const accountErrorStatuses = {
  wrongCredentials: 401,
  wrongPassword: 400,
  wrongCode: 400,
  codeExpired: 400,
  verificationExpired: 400,
  resetLinkExpired: 400,
  accountBeingDeleted: 403,
  emailTaken: 409,
  phoneTaken: 409,
  lastMerchandiser: 409,
  smsUnavailable: 503,
} as const;
