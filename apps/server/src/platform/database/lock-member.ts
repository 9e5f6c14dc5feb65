import type { TransactionContext } from '../context.ts';

/**
 * Serialises one member's writes, so that per-member limits can be counted.
 * Every transaction locks in the same order, which rules out deadlocks: member, order, coupons, stock.
 */
export async function lockMember(tx: TransactionContext, userId: string) {
  return tx.db
    .selectFrom('users')
    .select(['id', 'level', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}
