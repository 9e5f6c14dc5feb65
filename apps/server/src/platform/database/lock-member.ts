import type { TransactionContext } from '../context.ts';
import { defineQuery, type Placeholders } from './define-query.ts';

const lockedMemberQuery = defineQuery(({ db }, { userId }: Placeholders<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['id', 'level', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate(),
);

/**
 * Serialises one member's writes, so that per-member limits can be counted.
 * Every transaction locks in the same order, which rules out deadlocks: member, order, coupons, stock.
 */
export function lockMember(tx: TransactionContext, userId: string) {
  return lockedMemberQuery.executeTakeFirstOrThrow(tx, { userId });
}
