import type { Context, TransactionContext } from '../context.ts';

/** Hands `work` a context whose `db` is the transaction, so nothing that it calls takes a second connection. */
export async function runTransaction<Result>(
  context: Context,
  work: (tx: TransactionContext) => Promise<Result>,
): Promise<Result> {
  const effects: (() => void)[] = [];
  const afterCommit = (effect: () => void) => {
    effects.push(effect);
  };
  const result = await context.db.transaction().execute((db) => work({ ...context, db, afterCommit }));
  for (const effect of effects) effect();
  return result;
}
