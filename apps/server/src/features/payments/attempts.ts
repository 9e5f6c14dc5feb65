import { addDuration, MINUTE_MS, SECOND_MS } from '@mall/core/time/durations';
import type { Selectable } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import type { PaymentAttempts } from '../../platform/database/tables.generated.ts';

/** How long the shopper has for the gateway's step, and so how long an abandoned payment holds stock. */
const SESSION_DURATION_MS = 10 * MINUTE_MS;
/** Most attempts are confirmed sooner, and never need a lookup. */
const FIRST_LOOKUP_DELAY_MS = 15 * SECOND_MS;

export type Attempt = Selectable<PaymentAttempts>;
export type AttemptState = Pick<Attempt, 'status' | 'expiresAt' | 'nextLookupAt'>;

const insertAttemptQuery = defineQuery(({ db }, attempt: Placeholders<Attempt>) =>
  db.insertInto('paymentAttempts').values(attempt),
);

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
  await insertAttemptQuery.execute(tx, attempt);
  return attempt;
}

const attemptQuery = defineQuery(({ db }, { attemptId }: Placeholders<{ attemptId: string }>) =>
  db
    .selectFrom('paymentAttempts')
    .select([
      'id',
      'orderId',
      'userId',
      'method',
      'amountWon',
      'status',
      'createdAt',
      'expiresAt',
      'nextLookupAt',
    ])
    .where('id', '=', attemptId),
);

export async function getAttempt(context: Context, attemptId: string): Promise<Attempt> {
  return requireFound(await attemptQuery.executeTakeFirst(context, { attemptId }), 'Payment attempt');
}

type StateChange = AttemptState & { attemptId: string; previousStatus: Attempt['status'] };

const updateStateQuery = defineQuery(
  ({ db }, { attemptId, previousStatus, ...state }: Placeholders<StateChange>) =>
    db
      .updateTable('paymentAttempts')
      .set(state)
      .where('id', '=', attemptId)
      .where('status', '=', previousStatus)
      .returning('id'),
);

/** Returns false, having changed nothing, where the stored status is no longer that of `attempt`. */
export async function updateAttemptState(
  context: Context,
  attempt: Attempt,
  state: AttemptState,
): Promise<boolean> {
  const rows = await updateStateQuery.execute(context, {
    ...state,
    attemptId: attempt.id,
    previousStatus: attempt.status,
  });
  return rows.length > 0;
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
