import type { DepositResolution, UnmatchedDepositQuery } from '@mall/core/contract/bank-transfers';
import { idSchema, instantSchema } from '@mall/core/contract/fields';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { selectUserName } from '../accounts/select-user-name.ts';
import { announceQueueChange } from '../console/queues.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { notifyMember } from '../notifications/notify.ts';
import { appendLedgerEntry } from '../payments/ledger.ts';
import { orderNumber } from './read-transfers.ts';
import { decryptRefundAccount } from './refund-accounts.ts';
import { getPayoutDueDay } from './refund-queue.ts';

function selectUnmatchedDeposits({ db }: Context) {
  return db
    .selectFrom('deposits')
    .leftJoin('paymentAttempts', 'paymentAttempts.id', 'deposits.attemptId')
    .selectAll('deposits')
    .select((eb) => [
      'paymentAttempts.orderId',
      'paymentAttempts.userId',
      orderNumber.as('orderNumber'),
      selectUserName(eb.ref('paymentAttempts.userId')).as('buyerName'),
    ])
    .where('outcome', '<>', sql.lit('matched'));
}

export function selectOpenDeposits(context: Context) {
  return selectUnmatchedDeposits(context).where('resolution', 'is', null);
}

/** Open deposits come oldest first, and resolved ones newest first. */
export async function listUnmatchedDeposits(
  context: Context,
  { status, ...pageQuery }: UnmatchedDepositQuery,
) {
  const isOpen = status === 'open';
  const query = isOpen
    ? selectOpenDeposits(context)
    : selectUnmatchedDeposits(context).where('resolution', '=', status);
  const sortKey = { recordedAt: instantSchema, 'deposits.id': idSchema };
  const page = await fetchPage(query, sortKey, isOpen ? 'asc' : 'desc', pageQuery);
  const holidays = await getHolidays(context);
  return mapPage(page, (deposit) => ({ ...deposit, dueOn: getPayoutDueDay(deposit.recordedAt, holidays) }));
}

export async function getUnmatchedDeposit(context: Context, depositId: string) {
  const row = await selectUnmatchedDeposits(context)
    .leftJoin('bankTransfers', 'bankTransfers.attemptId', 'deposits.attemptId')
    .select('encryptedRefundAccount')
    .where('deposits.id', '=', depositId)
    .executeTakeFirst();
  const deposit = requireFound(row, 'Unmatched deposit');
  return {
    ...deposit,
    dueOn: getPayoutDueDay(deposit.recordedAt, await getHolidays(context)),
    refundAccount: await decryptRefundAccount(context, deposit.encryptedRefundAccount),
  };
}

/** Takes the deposit out of the queue. Safe to repeat with the same `resolution`. */
export function resolveDeposit(
  context: Context,
  depositId: string,
  resolution: DepositResolution,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const row = await selectUnmatchedDeposits(tx)
      .where('deposits.id', '=', depositId)
      .forUpdate('deposits')
      .executeTakeFirst();
    const deposit = requireFound(row, 'Unmatched deposit');
    if (deposit.resolution === resolution) return;
    if (deposit.resolution !== null) {
      throw new ApiError('depositResolved', `Deposit ${depositId} is already ${deposit.resolution}`);
    }

    await tx.db.updateTable('deposits').set({ resolution }).where('id', '=', depositId).execute();
    announceQueueChange(tx);
    if (resolution === 'dismissed') return;

    const { userId, orderId, amountWon } = deposit;
    await appendLedgerEntry(tx, { causeKey: `depositRefund:${depositId}`, kind: 'refund', amountWon });
    if (userId !== null && orderId !== null) {
      await notifyMember(tx, userId, { message: 'refundTransferred', id: orderId, params: { amountWon } });
    }
  });
}
