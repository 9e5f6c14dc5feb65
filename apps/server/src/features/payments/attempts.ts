import { addDuration, MINUTE_MS, SECOND_MS } from '@mall/core/time/durations';
import { sql, type Selectable } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { defineQuery, defineRawQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf, toOpaqueArray } from '../../platform/database/expressions.ts';
import { selectLockedMember } from '../../platform/database/lock-member.ts';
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

const attemptsQuery = defineQuery(({ db }, { attemptIds }: Placeholders<{ attemptIds: string[] }>) =>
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
    .where('id', '=', anyOf(toOpaqueArray(attemptIds, 'uuid'))),
);

const loadAttemptBatch = batchLoads(async (context, attemptIds) => {
  const attempts = await attemptsQuery.execute(context, { attemptIds });
  return new Map(attempts.map((attempt) => [attempt.id, attempt]));
});

export async function getAttempt(context: Context, attemptId: string): Promise<Attempt> {
  const attemptsById = await loadAttemptBatch(context, [attemptId]);
  return requireFound(attemptsById.get(attemptId), 'Payment attempt');
}

interface StateChange extends AttemptState {
  attemptId: string;
  userId: string;
  previousStatus: Attempt['status'];
  now: Date;
}

// The update compares with the locked row's id, so the member is locked before the attempt.
const updateStateQuery = defineRawQuery(
  (change: Placeholders<StateChange>, database) => sql<{ id: string }>`
    with member as ${selectLockedMember(database, change.userId)},
    updated as (
      update payment_attempts
      set status = ${change.status}, expires_at = ${change.expiresAt}, next_lookup_at = ${change.nextLookupAt}
      where id = ${change.attemptId} and status = ${change.previousStatus} and user_id = (select id from member)
      returning *
    ), recorded as (
      insert into ledger_entries (cause_key, kind, amount_won, order_id, attempt_id, created_at)
      select 'payment:' || id, case method when 'bankTransfer' then 'deposit' else 'charge' end::ledger_entry_kind,
        amount_won, order_id, id, ${change.now}
      from updated where status in ('paid', 'reversed') and amount_won > 0
      on conflict (cause_key) do nothing
    )
    select id from updated`,
);

/**
 * Locks the member, stores `state` and, if it means that money came in, records that in the ledger: one round trip.
 * Returns false, having changed nothing, where the stored status is no longer that of `attempt`.
 */
export async function updateAttemptState(
  tx: TransactionContext,
  attempt: Attempt,
  state: AttemptState,
): Promise<boolean> {
  const rows = await updateStateQuery.execute(tx, {
    ...state,
    attemptId: attempt.id,
    userId: attempt.userId,
    previousStatus: attempt.status,
    now: tx.clock.now(),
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
