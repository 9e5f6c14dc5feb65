import type { CashReceiptInput, CashReceiptQuery } from '@mall/core/contract/bank-transfers';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { anyOf } from '../../platform/database/expressions.ts';
import { fetchPage } from '../../platform/database/pagination.ts';
import { decryptText, encryptText } from '../../platform/encryption.ts';
import type { RecurringJob } from '../../platform/jobs/define-job.ts';
import { announceQueueChange } from '../console/queues.ts';
import { joinTransfers } from './read-transfers.ts';

const KEY_PURPOSE = 'cash-receipt';

const netAmountWon = sql<number>`(payment_attempts.amount_won - (
  select coalesce(sum(amount_won), 0) from refunds where attempt_id = payment_attempts.id
))`;

async function decryptIdentifier<Receipt extends { encryptedIdentifier: string }>(
  { settings }: Context,
  receipt: Receipt,
) {
  return { ...receipt, identifier: await decryptText(settings, KEY_PURPOSE, receipt.encryptedIdentifier) };
}

/** Replaces an earlier request, unless its receipt has been issued. */
export async function requestCashReceipt(
  context: Context,
  attemptId: string,
  { purpose, identifier }: CashReceiptInput,
): Promise<void> {
  const request = {
    purpose,
    encryptedIdentifier: await encryptText(context.settings, KEY_PURPOSE, identifier),
  };
  const saved = await context.db
    .insertInto('cashReceipts')
    .values({ ...request, attemptId, requestedAt: context.clock.now() })
    .onConflict((conflict) =>
      conflict.column('attemptId').doUpdateSet(request).where('cashReceipts.isIssued', '=', false),
    )
    .returning('attemptId')
    .executeTakeFirst();
  if (!saved) throw new ApiError('cashReceiptIssued', `The cash receipt of attempt ${attemptId} is issued`);
  announceQueueChange(context);
}

export async function findCashReceipt(context: Context, attemptId: string) {
  const receipt = await context.db
    .selectFrom('cashReceipts')
    .selectAll()
    .where('attemptId', '=', attemptId)
    .executeTakeFirst();
  return receipt ? decryptIdentifier(context, receipt) : null;
}

function selectCashReceipts(context: Context) {
  return joinTransfers(context)
    .innerJoin('cashReceipts', 'cashReceipts.attemptId', 'bankTransfers.attemptId')
    .select([
      'cashReceipts.attemptId as id',
      'purpose',
      'encryptedIdentifier',
      'requestedAt',
      netAmountWon.as('amountWon'),
    ]);
}

/** A request needs a receipt once its order is paid, unless all of it has been refunded. */
export function selectReceiptsToIssue(context: Context) {
  return selectCashReceipts(context)
    .where('isIssued', '=', false)
    .where('paymentAttempts.status', '=', 'paid')
    .where(netAmountWon, '>', 0);
}

/** Deletes the requests that can no longer need a receipt, which the queue would otherwise read past forever. */
export const deleteVoidReceiptRequestsJob: RecurringJob = {
  name: 'delete-void-receipt-requests',
  cron: '30 4 * * *',
  async run({ db }) {
    await db
      .deleteFrom('cashReceipts')
      .using('paymentAttempts')
      .whereRef('paymentAttempts.id', '=', 'attemptId')
      .where('isIssued', '=', false)
      .where((eb) => eb('status', 'in', ['cancelled', 'expired']).or(netAmountWon, '=', 0))
      .execute();
  },
};

/** Requests come oldest first, and issued receipts newest first. */
export async function listCashReceipts(context: Context, { status, ...pageQuery }: CashReceiptQuery) {
  const isIssued = status === 'issued';
  const query = isIssued
    ? selectCashReceipts(context).where('isIssued', '=', true)
    : selectReceiptsToIssue(context);
  const page = await fetchPage(
    query.select('cashReceipts.attemptId'),
    { requestedAt: instantSchema, 'cashReceipts.attemptId': idSchema },
    isIssued ? 'desc' : 'asc',
    pageQuery,
  );
  return { ...page, items: await Promise.all(page.items.map((row) => decryptIdentifier(context, row))) };
}

export async function markCashReceiptsIssued(context: Context, attemptIds: string[]): Promise<void> {
  await context.db
    .updateTable('cashReceipts')
    .set({ isIssued: true })
    .where('attemptId', '=', anyOf(attemptIds))
    .execute();
  announceQueueChange(context);
}
