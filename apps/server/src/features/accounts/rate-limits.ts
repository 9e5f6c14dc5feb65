import type { RateLimit } from '../../platform/http/rate-limit.ts';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

// A carrier puts thousands of phones behind one address, so the limits per address only stop floods.
// The strict limits are per number and per account.
export const rateLimits = {
  credentialsPerAddress: { name: 'credentials-address', maxRequests: 1200, windowSeconds: MINUTE_SECONDS },
  messagesPerAddress: { name: 'messages-address', maxRequests: 600, windowSeconds: HOUR_SECONDS },
  codesPerNumber: { name: 'codes-number', maxRequests: 5, windowSeconds: 15 * MINUTE_SECONDS },
  dailyCodesPerNumber: { name: 'daily-codes-number', maxRequests: 10, windowSeconds: DAY_SECONDS },
  signUpsPerNumber: { name: 'sign-ups-number', maxRequests: 10, windowSeconds: HOUR_SECONDS },
  signInsPerEmailAndAddress: {
    name: 'sign-ins-email-address',
    maxRequests: 10,
    windowSeconds: 15 * MINUTE_SECONDS,
  },
  // More than one address can use up, so a single guesser cannot lock the owner out.
  signInsPerEmail: { name: 'sign-ins-email', maxRequests: 60, windowSeconds: HOUR_SECONDS },
  resetMailsPerEmail: { name: 'reset-mails-email', maxRequests: 5, windowSeconds: HOUR_SECONDS },
  passwordChanges: { name: 'password-changes', maxRequests: 10, windowSeconds: HOUR_SECONDS },
  accountChanges: { name: 'account-changes', maxRequests: 60, windowSeconds: HOUR_SECONDS },
} satisfies Record<string, RateLimit>;
