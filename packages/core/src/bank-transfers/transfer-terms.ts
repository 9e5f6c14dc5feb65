import { HOUR_MS, MINUTE_MS } from '../time/durations.ts';

export const ACCOUNT_REST_DAYS = 30;
export const MAX_OPEN_TRANSFERS = 3;
/** Each transfer takes a number out of the pool for a month, so ordering and cancelling in a loop would empty it. */
export const MAX_UNPAID_TRANSFERS_PER_DAY = 10;
/** Per member and featured product: one that airs or streams now or within a day. */
export const MAX_UNPAID_FEATURED_UNITS = 5;

export const STANDARD_HOLD = { durationMs: 24 * HOUR_MS, reminderLeadMs: 3 * HOUR_MS };
export const FEATURED_HOLD = { durationMs: HOUR_MS, reminderLeadMs: 20 * MINUTE_MS };
