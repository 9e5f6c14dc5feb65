import { addDuration, MINUTE_MS, SECOND_MS } from '@mall/core/time/durations';
import type { Selectable } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import type { PaymentAttempts } from '../../platform/database/tables.generated.ts';

/** How long the shopper has for the gateway's step, and so how long an abandoned payment holds stock. */
const SESSION_DURATION_MS = 10 * MINUTE_MS;
/** Most attempts are confirmed sooner, and never need a lookup. */
const FIRST_LOOKUP_DELAY_MS = 15 * SECOND_MS;

export type Attempt = Selectable<PaymentAttempts>;
export type AttemptState = Pick<Attempt, 'status' | 'expiresAt' | 'nextLookupAt'>;

export async function openAttempt(
  tx: TransactionContext,
  fields: Pick<Attempt, 'id' | 'orderId' | 'userId' | 'method' | 'amountWon'>,
): Promise<Attempt> {
  const now = tx.clock.now();
  const attempt: Attempt = {
    ...fields,
    status: 'unknown',
    createdAt: now,
    expiresAt: addDuration(now, SESSION_DURATION_MS),
    nextLookupAt: addDuration(now, FIRST_LOOKUP_DELAY_MS),
  };
  await tx.db.insertInto('paymentAttempts').values(attempt).execute();
  return attempt;
}

export async function getAttempt({ db }: Context, attemptId: string): Promise<Attempt> {
  const attempt = await db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('id', '=', attemptId)
    .executeTakeFirst();
  return requireFound(attempt, 'Payment attempt');
}

/** Returns false, having changed nothing, where the stored status is no longer that of `attempt`. */
export async function updateAttemptState(
  { db }: Context,
  attempt: Attempt,
  state: AttemptState,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('paymentAttempts')
    .set(state)
    .where('id', '=', attempt.id)
    .where('status', '=', attempt.status)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export function listAttemptsDueForLookup({ db, clock }: Context, limit: number): Promise<Attempt[]> {
  return db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('nextLookupAt', '<=', clock.now())
    .orderBy('nextLookupAt')
    .limit(limit)
    .execute();
}
