import { sumBy } from 'es-toolkit';
import type { Context } from '../../platform/context.ts';
import { findCashReceipt } from './cash-receipts.ts';
import { getOrderTransfer } from './read-transfers.ts';
import { decryptRefundAccount } from './refund-accounts.ts';
import { selectUnsentRefunds } from './refund-queue.ts';
import { selectOpenDeposits } from './unmatched-deposits.ts';

const VISIBLE_DIGIT_COUNT = 4;

/** The transfer as its buyer sees it. Of the numbers that they entered, only the last digits come back. */
export async function getMemberTransfer(context: Context, userId: string, orderId: string) {
  const transfer = await getOrderTransfer(context, userId, orderId);
  const [unsentRefunds, unmatchedDeposits, cashReceipt, refundAccount] = await Promise.all([
    selectUnsentRefunds(context).where('refunds.attemptId', '=', transfer.id).execute(),
    selectOpenDeposits(context)
      .where('deposits.attemptId', '=', transfer.id)
      .orderBy('depositedAt')
      .execute(),
    findCashReceipt(context, transfer.id),
    decryptRefundAccount(context, transfer.encryptedRefundAccount),
  ]);
  return {
    ...transfer,
    holderName: context.settings.MALL_COMPANY_NAME,
    owedWon: sumBy([...unsentRefunds, ...unmatchedDeposits], ({ amountWon }) => amountWon),
    unmatchedDeposits,
    refundAccount: refundAccount && {
      bankName: refundAccount.bankName,
      holderName: refundAccount.holderName,
      lastDigits: refundAccount.accountNumber.slice(-VISIBLE_DIGIT_COUNT),
    },
    cashReceipt: cashReceipt && {
      purpose: cashReceipt.purpose,
      isIssued: cashReceipt.isIssued,
      lastDigits: cashReceipt.identifier.slice(-VISIBLE_DIGIT_COUNT),
    },
  };
}
