import { consentKindSchema, type ConsentKind, type MarketingConsents } from '@mall/core/contract/accounts';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { lockMember } from '../../platform/database/lock-member.ts';
import { runTransaction } from '../../platform/database/transaction.ts';

type ConsentAnswers = Partial<Record<ConsentKind, boolean>>;

function filterKinds(answers: ConsentAnswers, isGranted: boolean): ConsentKind[] {
  return consentKindSchema.options.filter((kind) => answers[kind] === isGranted);
}

/** A consent that is already in force keeps its original date. */
export async function grantConsents(
  tx: TransactionContext,
  userId: string,
  answers: ConsentAnswers,
): Promise<void> {
  const grantedAt = tx.clock.now();
  const consents = filterKinds(answers, true).map((kind) => ({ userId, kind, grantedAt }));
  if (consents.length === 0) return;
  await tx.db
    .insertInto('consents')
    .values(consents)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function setMarketingConsents(
  context: Context,
  userId: string,
  answers: MarketingConsents,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockMember(tx, userId);
    await grantConsents(tx, userId, answers);
    await tx.db
      .updateTable('consents')
      .set({ withdrawnAt: tx.clock.now() })
      .where('userId', '=', userId)
      .where('kind', '=', anyOf(filterKinds(answers, false)))
      .where('withdrawnAt', 'is', null)
      .execute();
  });
}
