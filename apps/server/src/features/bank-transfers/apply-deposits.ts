import { idSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { defineJob } from '../../platform/jobs/define-job.ts';
import { settleAttempt } from '../checkout/settle-attempt.ts';
import { notifyMembers } from '../notifications/notify.ts';

/**
 * Pays the order of each matched deposit, and tells the buyer about any other. Safe to repeat.
 * An order that was cancelled after its deposit was matched is refunded like any late approval.
 */
export async function applyDeposits(context: Context, depositIds: string[]): Promise<void> {
  const rows = await context.db
    .selectFrom('deposits')
    .innerJoin('paymentAttempts', 'paymentAttempts.id', 'deposits.attemptId')
    .selectAll('paymentAttempts')
    .select(['deposits.id as depositId', 'deposits.amountWon as depositedWon', 'outcome'])
    .where('deposits.id', '=', anyOf(depositIds))
    .execute();

  for (const { depositId, depositedWon, outcome, ...attempt } of rows) {
    if (outcome === 'matched') {
      await settleAttempt(context, attempt, { status: 'paid' });
    } else {
      await notifyMembers(
        context,
        [attempt.userId],
        { message: 'depositUnmatched', id: attempt.orderId, params: { amountWon: depositedWon } },
        `depositUnmatched:${depositId}`,
      );
    }
  }
}

export const applyDepositsJob = defineJob({
  name: 'apply-deposits',
  schema: z.object({ depositIds: z.array(idSchema) }),
  run: (context, { depositIds }) => applyDeposits(context, depositIds),
});
