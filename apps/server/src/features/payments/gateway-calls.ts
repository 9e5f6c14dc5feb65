import type { PaymentSession } from '@mall/core/contract/checkout';
import { SECOND_MS } from '@mall/core/time/durations';
import type { Context, PaymentGateway, TransactionContext } from '../../platform/context.ts';
import type { LookupOutcome, Payment } from '../../platform/payment-gateway.ts';
import type { Attempt } from './attempts.ts';

// A confirmation and the lookup after it together stay under the 60 s that the app waits for a write.
const CONFIRM_TIMEOUT_MS = 25 * SECOND_MS;
const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;

function resolveGateway(
  { payments }: Context,
  attempt: Attempt,
): { gateway: PaymentGateway; payment: Payment } {
  const { id, orderId, userId, method, amountWon, expiresAt } = attempt;
  const gateway = method && payments[method];
  if (!method || !gateway) throw new Error(`No gateway serves the method of attempt ${id}`);
  return { gateway, payment: { id, orderId, userId, method, amountWon, expiresAt } };
}

/** Never call this inside a transaction: a slow gateway would hold its locks and its connection. */
async function callGateway<Result>(
  context: Context,
  attempt: Attempt,
  call: (gateway: PaymentGateway, payment: Payment) => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const { gateway, payment } = resolveGateway(context, attempt);
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(() => {
    timeout.reject(new Error(`The gateway did not answer within ${timeoutMs} ms`));
  }, timeoutMs);
  try {
    return await Promise.race([call(gateway, payment), timeout.promise]);
  } finally {
    clearTimeout(timer);
  }
}

function logFailure({ logger }: Context, attempt: Attempt, error: unknown): void {
  logger.warn({ err: error, attemptId: attempt.id }, 'Gateway call failed');
}

export async function reservePayment(tx: TransactionContext, attempt: Attempt): Promise<void> {
  const { gateway, payment } = resolveGateway(tx, attempt);
  await gateway.reserve?.(tx, payment);
}

/** Returns null where the gateway fails. */
export async function createPaymentSession(
  context: Context,
  attempt: Attempt,
): Promise<PaymentSession | null> {
  try {
    return await callGateway(context, attempt, async (gateway, payment) => {
      const { id } = await gateway.createSession(context, payment);
      return { id, method: payment.method, amountWon: payment.amountWon };
    });
  } catch (error) {
    logFailure(context, attempt, error);
    return null;
  }
}

export async function lookUpOutcome(context: Context, attempt: Attempt): Promise<LookupOutcome> {
  try {
    return await callGateway(context, attempt, (gateway, payment) => gateway.lookup(context, payment));
  } catch (error) {
    logFailure(context, attempt, error);
    return { status: 'unknown' };
  }
}

/** A failed call may still have charged, so a lookup follows it. */
export async function confirmAuthorization(
  context: Context,
  attempt: Attempt,
  authorization: string | null,
): Promise<LookupOutcome> {
  try {
    return await callGateway(
      context,
      attempt,
      (gateway, payment) => gateway.confirm(context, payment, authorization),
      CONFIRM_TIMEOUT_MS,
    );
  } catch (error) {
    logFailure(context, attempt, error);
    return lookUpOutcome(context, attempt);
  }
}

export function submitRefund(context: Context, attempt: Attempt, refund: { id: string; amountWon: number }) {
  return callGateway(context, attempt, (gateway, payment) => gateway.refund(context, payment, refund));
}
