import type { Context, PaymentGateway } from '../../platform/context.ts';
import type { Payment, PaymentOutcome } from '../../platform/payment-gateway.ts';
import { announceQueueChange } from '../console/queues.ts';
import { notifyMembers } from '../notifications/notify.ts';
import { getTransfer } from './read-transfers.ts';
import { reserveTransfer } from './reserve-transfer.ts';

async function getOutcome(context: Context, payment: Payment): Promise<PaymentOutcome> {
  const { hasMatchedDeposit, dueAt } = await getTransfer(context, payment.id);
  return hasMatchedDeposit ? { status: 'paid' } : { status: 'awaitingDeposit', dueAt };
}

/** Payment into virtual accounts at `bankName`. It keeps its state in the mall's database and never calls the bank. */
export function createBankTransferGateway(bankName: string): PaymentGateway {
  return {
    reserve: (tx, payment) => reserveTransfer(tx, payment, bankName),
    createSession: (_context, payment) => Promise.resolve({ id: payment.id }),
    lookup: getOutcome,

    async confirm(context, payment, authorization) {
      const outcome = await getOutcome(context, payment);
      return authorization === null && outcome.status !== 'paid' ? { status: 'cancelled' } : outcome;
    },

    async refund(context, payment, { id, amountWon }) {
      const { encryptedRefundAccount } = await getTransfer(context, payment.id);
      if (encryptedRefundAccount === null) {
        await notifyMembers(
          context,
          [payment.userId],
          { message: 'refundAccountNeeded', id: payment.orderId, params: { amountWon } },
          `refundAccountNeeded:${id}`,
        );
      }
      announceQueueChange(context);
      return 'manual';
    },
  };
}
