import type { Expression } from 'kysely';
import type { TransactionContext } from '../context.ts';
import { defineQuery, type Database, type Placeholders } from './define-query.ts';

/** `lockMember` as a subquery, for a statement that saves its round trip. */
export function selectLockedMember({ db }: Database, userId: Expression<string>) {
  return db
    .selectFrom('users')
    .select(['id', 'level', 'deletionRequestedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate();
}

const lockedMemberQuery = defineQuery((database, { userId }: Placeholders<{ userId: string }>) =>
  selectLockedMember(database, userId),
);

/**
 * Serialises one member's writes, so that per-member limits can be counted.
 * Every transaction locks in the same order, which rules out deadlocks: member, order, coupons, stock.
 */
export function lockMember(tx: TransactionContext, userId: string) {
  return lockedMemberQuery.executeTakeFirstOrThrow(tx, { userId });
}
