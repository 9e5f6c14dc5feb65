import { requestCashReceipt } from '@mall/server/features/bank-transfers/cash-receipts';
import { setRefundAccount } from '@mall/server/features/bank-transfers/refund-accounts';
import { cancelWholeOrder } from '@mall/server/features/order-claims/cancel-whole-order';
import type { Context } from '@mall/server/platform/context';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { createTransferOrder, makeDeposit } from '../fixtures/bank-transfers.ts';
import { createUser } from '../fixtures/users.ts';
import { listPurchasableLines } from './orders.ts';

/** A made-up buyer puts one item in each of the staff's bank transfer queues. */
export async function seedBankTransfers(context: Context): Promise<void> {
  const buyer = await createUser(context, {
    name: '최말순',
    email: 'transfer@example.com',
    phone: '01000000042',
  });
  const lines = (await listPurchasableLines(context)).slice(0, 1);

  const paid = await createTransferOrder(context, buyer, lines);
  await makeDeposit(context, paid.id);
  await requestCashReceipt(context, paid.attemptId, {
    purpose: 'incomeDeduction',
    identifier: '01000000042',
  });

  const cancelled = await createTransferOrder(context, buyer, lines);
  await makeDeposit(context, cancelled.id);
  await runTransaction(context, (tx) => cancelWholeOrder(tx, cancelled.id));
  await setRefundAccount(context, cancelled.attemptId, {
    bankName: '테스트은행',
    accountNumber: '000123456789',
    holderName: buyer.name,
  });

  const underpaid = await createTransferOrder(context, buyer, lines);
  await makeDeposit(context, underpaid.id, { amountWon: underpaid.total - 900 });
}
