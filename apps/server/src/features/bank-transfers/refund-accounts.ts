import { refundAccountSchema, type RefundAccount } from '@mall/core/contract/bank-transfers';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import { decryptText, encryptText } from '../../platform/encryption.ts';
import { announceQueueChange } from '../console/queues.ts';

const KEY_PURPOSE = 'refund-account';

export async function setRefundAccount(
  context: Context,
  attemptId: string,
  { bankName, accountNumber, holderName }: RefundAccount,
): Promise<void> {
  const json = JSON.stringify({ bankName, accountNumber, holderName });
  const transfer = await context.db
    .updateTable('bankTransfers')
    .set({ encryptedRefundAccount: await encryptText(context.settings, KEY_PURPOSE, json) })
    .where('attemptId', '=', attemptId)
    .returning('attemptId')
    .executeTakeFirst();
  requireFound(transfer, 'Bank transfer');
  announceQueueChange(context);
}

export async function decryptRefundAccount(
  { settings }: Context,
  encryptedAccount: string | null,
): Promise<RefundAccount | null> {
  if (encryptedAccount === null) return null;
  return refundAccountSchema.parse(JSON.parse(await decryptText(settings, KEY_PURPOSE, encryptedAccount)));
}
