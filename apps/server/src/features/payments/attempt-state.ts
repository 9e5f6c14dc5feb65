import { isAttemptOpen } from '@mall/core/orders/order-status';
import { addDuration, DAY_MS, SECOND_MS } from '@mall/core/time/durations';
import type { LookupOutcome } from '../../platform/payment-gateway.ts';
import type { AttemptState } from './attempts.ts';

const LOOKUP_INTERVAL_MS = 30 * SECOND_MS;
/** How long after its expiry an attempt is still checked for an approval that must be refunded. */
const LATE_APPROVAL_WINDOW_MS = DAY_MS;

/** The interval doubles with each lookup. Only an answer from the gateway ends them, not its silence. */
function getExpiredState(expiresAt: Date, outcome: LookupOutcome, now: Date): AttemptState {
  const overdueMs = now.getTime() - expiresAt.getTime();
  const isFinal = overdueMs >= LATE_APPROVAL_WINDOW_MS && outcome.status !== 'unknown';
  const nextLookupAt = isFinal ? null : addDuration(now, Math.max(overdueMs, LOOKUP_INTERVAL_MS));
  return { status: 'expired', expiresAt, nextLookupAt };
}

function resolveOpenAttempt(
  { status, expiresAt }: AttemptState,
  outcome: LookupOutcome,
  now: Date,
): AttemptState {
  const unresolvedState = { status, expiresAt, nextLookupAt: addDuration(now, LOOKUP_INTERVAL_MS) };
  switch (outcome.status) {
    case 'paid':
    case 'declined':
    case 'cancelled':
      return { status: outcome.status, expiresAt, nextLookupAt: null };
    case 'awaitingDeposit':
      if (now >= outcome.dueAt) return getExpiredState(outcome.dueAt, outcome, now);
      return { status: 'awaitingDeposit', expiresAt: outcome.dueAt, nextLookupAt: outcome.dueAt };
    case 'notFound':
      // While the session lasts, the shopper may still be in the gateway's step.
      return now >= expiresAt ? getExpiredState(expiresAt, outcome, now) : unresolvedState;
    case 'unknown':
      return unresolvedState;
  }
}

/** Decides what an answer from the gateway means for an attempt. Answers may be repeated, late or out of order. */
export function getNextAttemptState(attempt: AttemptState, outcome: LookupOutcome, now: Date): AttemptState {
  const { status, expiresAt } = attempt;
  if (isAttemptOpen(status)) return resolveOpenAttempt(attempt, outcome, now);
  if (status !== 'paid' && outcome.status === 'paid')
    return { status: 'reversed', expiresAt, nextLookupAt: null };
  if (status === 'expired') return getExpiredState(expiresAt, outcome, now);
  return { status, expiresAt, nextLookupAt: null };
}
