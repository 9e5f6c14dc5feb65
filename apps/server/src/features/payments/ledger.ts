import { sql, type Insertable } from 'kysely';
import type { TransactionContext } from '../../platform/context.ts';
import { defineQuery, type Placeholders } from '../../platform/database/define-query.ts';
import type { LedgerEntries } from '../../platform/database/tables.generated.ts';

const insertEntryQuery = defineQuery(({ db }, entry: Placeholders<Insertable<LedgerEntries>>) =>
  db
    .insertInto('ledgerEntries')
    .values(entry)
    .onConflict((conflict) => conflict.column('causeKey').doNothing())
    .returning('id'),
);

/** Returns false, having recorded nothing, where `entry.causeKey` is already in the ledger. */
export async function appendLedgerEntry(
  tx: TransactionContext,
  entry: Omit<Insertable<LedgerEntries>, 'id' | 'createdAt'>,
): Promise<boolean> {
  const rows = await insertEntryQuery.execute(tx, { ...entry, createdAt: tx.clock.now() });
  return rows.length > 0;
}

/** Records money that arrived but paid no order. */
export async function recordUnmatchedDeposits(
  tx: TransactionContext,
  deposits: readonly { id: string; amountWon: number }[],
): Promise<void> {
  await sql`
    insert into ledger_entries (cause_key, kind, amount_won, created_at)
    select 'deposit:' || id, 'deposit', amount_won, ${tx.clock.now()}
    from unnest(${deposits.map(({ id }) => id)}::uuid[], ${deposits.map(({ amountWon }) => amountWon)}::int[])
      as given (id, amount_won)`.execute(tx.db);
}
