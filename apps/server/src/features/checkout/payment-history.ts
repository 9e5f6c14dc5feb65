import { sql } from 'kysely';
import { requireFound } from '../../platform/api-error.ts';
import { batchLoads } from '../../platform/cluster/batch-loads.ts';
import type { Context } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import { anyOf, toOpaqueArray } from '../../platform/database/expressions.ts';

const historiesQuery = defineQuery(({ db }, { userIds }: Placeholders<{ userIds: string[] }>) =>
  db
    .selectFrom('users')
    .select((eb) => [
      'users.id',
      eb
        .selectFrom('orders')
        .select('paymentMethod')
        .whereRef('orders.userId', '=', 'users.id')
        .where('paidAt', 'is not', null)
        .where('total', '>', 0)
        .orderBy('orders.createdAt', 'desc')
        .limit(eb.lit(1))
        .as('lastMethod'),
      eb
        .selectFrom('paymentAttempts')
        .select('paymentAttempts.id')
        .whereRef('paymentAttempts.userId', '=', 'users.id')
        // A literal, so that a reusable plan can use the partial index of open attempts.
        .where('paymentAttempts.status', '=', sql.lit('unknown'))
        .limit(eb.lit(1))
        .as('unknownAttemptId'),
    ])
    .where('users.id', '=', anyOf(toOpaqueArray(userIds, 'uuid'))),
);

const loadHistories = batchLoads(async (context, userIds) => {
  const rows = await historiesQuery.execute(context, { userIds });
  return new Map(rows.map((row) => [row.id, row]));
});

/** The method that the member last paid with, and an attempt of theirs that has no outcome yet. */
export async function getPaymentHistory(context: Context, userId: string) {
  const histories = await loadHistories(context, [userId]);
  return requireFound(histories.get(userId), 'Member');
}
