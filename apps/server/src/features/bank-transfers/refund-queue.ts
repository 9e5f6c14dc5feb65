import { idSchema, instantSchema } from '@mall/core/contract/fields';
import type { PageQuery } from '@mall/core/contract/pagination';
import { addBusinessDays } from '@mall/core/delivery/delivery-date';
import { REFUND_DUE_BUSINESS_DAYS } from '@mall/core/order-claims/claim-rules';
import { getKstDay, type Day } from '@mall/core/time/kst';
import { sql } from 'kysely';
import { ApiError, requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { fetchPage, mapPage } from '../../platform/database/pagination.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { announceQueueChange } from '../console/queues.ts';
import { getHolidays } from '../delivery/holidays.ts';
import { notifyMembers } from '../notifications/notify.ts';
import { markRefundSent } from '../payments/refunds.ts';
import { findCashReceipt } from './cash-receipts.ts';
import { joinTransfers } from './read-transfers.ts';
import { decryptRefundAccount } from './refund-accounts.ts';

export function getPayoutDueDay(owedSince: Date, holidays: ReadonlySet<Day>): Day {
  return addBusinessDays(getKstDay(owedSince), REFUND_DUE_BUSINESS_DAYS, holidays);
}

function selectRefunds(context: Context) {
  return joinTransfers(context)
    .innerJoin('refunds', 'refunds.attemptId', 'bankTransfers.attemptId')
    .select([
      'refunds.id',
      'refunds.attemptId',
      'refunds.amountWon',
      'requestedAt',
      'sentAt',
      sql<boolean>`encrypted_refund_account is not null`.as('hasAccount'),
      // A return's period starts when the goods are back, which is before its refund is requested.
      sql<Day | null>`(
        select due_on from order_claims
        where order_id = payment_attempts.order_id and 'claim:' || id = refunds.cause_key
      )`.as('claimDueOn'),
    ]);
}

function addDueDay<Refund extends { claimDueOn: Day | null; requestedAt: Date }>(
  refund: Refund,
  holidays: ReadonlySet<Day>,
) {
  return { ...refund, dueOn: refund.claimDueOn ?? getPayoutDueDay(refund.requestedAt, holidays) };
}

export function selectUnsentRefunds(context: Context) {
  return selectRefunds(context).where('sentAt', 'is', null);
}

/** Oldest first. */
export async function listUnsentRefunds(context: Context, pageQuery: PageQuery) {
  const query = selectUnsentRefunds(context);
  const page = await fetchPage(
    query,
    { requestedAt: instantSchema, 'refunds.id': idSchema },
    'asc',
    pageQuery,
  );
  const holidays = await getHolidays(context);
  return mapPage(page, (refund) => addDueDay(refund, holidays));
}

async function getRefund(context: Context, refundId: string) {
  const refund = await selectRefunds(context)
    .select('encryptedRefundAccount')
    .where('refunds.id', '=', refundId)
    .executeTakeFirst();
  return requireFound(refund, 'Refund');
}

export async function getRefundDetail(context: Context, refundId: string) {
  const refund = await getRefund(context, refundId);
  const cashReceipt = await findCashReceipt(context, refund.attemptId);
  return {
    ...addDueDay(refund, await getHolidays(context)),
    refundAccount: await decryptRefundAccount(context, refund.encryptedRefundAccount),
    isCashReceiptIssued: cashReceipt?.isIssued ?? false,
  };
}

/** Records that staff have transferred the money. Safe to repeat. */
export function confirmRefundSent(context: Context, refundId: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { hasAccount, userId, orderId, amountWon } = await getRefund(tx, refundId);
    if (!hasAccount) throw new ApiError('refundAccountMissing', `Refund ${refundId} has no refund account`);
    await markRefundSent(tx, refundId);
    await notifyMembers(
      tx,
      [userId],
      { message: 'refundTransferred', id: orderId, params: { amountWon } },
      `refundTransferred:${refundId}`,
    );
    announceQueueChange(tx);
  });
}
