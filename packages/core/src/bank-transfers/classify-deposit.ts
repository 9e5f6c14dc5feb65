import type { DepositOutcome } from '../contract/bank-transfers.ts';
import type { AttemptStatus } from '../contract/payments.ts';
import { isAttemptOpen } from '../orders/order-status.ts';

interface Transfer {
  status: AttemptStatus;
  amountWon: number;
  dueAt: Date;
  hasMatchedDeposit: boolean;
}

/** Only the first deposit of the exact amount, made in time for an order that still waits, pays that order. */
export function classifyDeposit(
  deposit: { amountWon: number; depositedAt: Date },
  transfer: Transfer | undefined,
): DepositOutcome {
  if (!transfer) return 'unknownAccount';
  if (transfer.hasMatchedDeposit) return 'second';
  if (!isAttemptOpen(transfer.status) || deposit.depositedAt >= transfer.dueAt) return 'late';
  return deposit.amountWon === transfer.amountWon ? 'matched' : 'wrongAmount';
}
