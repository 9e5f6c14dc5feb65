import { idSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context, TransactionContext } from '../../platform/context.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { getAttempt } from './attempts.ts';
import { submitRefund } from './gateway-calls.ts';
import { appendLedgerEntry } from './ledger.ts';

interface RefundRequest {
  /** Names the cause, such as `claim:<id>`, so that repeating it refunds nothing more. */
  causeKey: string;
  orderId: string;
  attemptId: string;
  amountWon: number;
}

export async function markRefundSent({ db, clock }: Context, refundId: string): Promise<void> {
  await db
    .updateTable('refunds')
    .set({ sentAt: clock.now() })
    .where('id', '=', refundId)
    .where('sentAt', 'is', null)
    .execute();
}

/** A retry after a timeout sends the same refund id, so the gateway refunds once. */
export const sendRefundJob = defineJob({
  name: 'send-refund',
  schema: z.object({ refundId: idSchema }),
  async run(context, { refundId }) {
    const refund = await context.db
      .selectFrom('refunds')
      .select(['id', 'attemptId', 'amountWon'])
      .where('id', '=', refundId)
      .where('sentAt', 'is', null)
      .executeTakeFirst();
    if (!refund) return;

    const result = await submitRefund(context, await getAttempt(context, refund.attemptId), refund);
    if (result === 'sent') await markRefundSent(context, refundId);
  },
});

async function getAttemptBalance({ db }: Context, attemptId: string): Promise<number> {
  const { balanceWon } = await db
    .selectFrom('ledgerEntries')
    .select(sql<number>`sum(case when kind = 'refund' then -amount_won else amount_won end)`.as('balanceWon'))
    .where('attemptId', '=', attemptId)
    .where('kind', '<>', 'deduction')
    .executeTakeFirstOrThrow();
  return balanceWon;
}

/** Records a refund as owed and has it sent after the commit. The caller holds the member's lock. */
export async function requestRefund(tx: TransactionContext, request: RefundRequest): Promise<void> {
  const { causeKey, attemptId, amountWon } = request;
  if (amountWon === 0) return;
  const isNew = await appendLedgerEntry(tx, { ...request, kind: 'refund' });
  if (!isNew) return;
  if ((await getAttemptBalance(tx, attemptId)) < 0) {
    throw new Error(`Refund ${causeKey} of ${amountWon} won exceeds what is left of attempt ${attemptId}`);
  }

  const refund = await tx.db
    .insertInto('refunds')
    .values({ causeKey, attemptId, amountWon, requestedAt: tx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await sendRefundJob.enqueue(tx, { refundId: refund.id });
}
