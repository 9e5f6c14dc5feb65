import type { AttemptStatus } from '@mall/core/contract/payments';
import { Notice } from '../../ui/notice';
import { usePaymentStrings } from './strings';

/** Draws nothing unless the attempt has failed. */
export function PaymentFailureNotice({ status }: { status: AttemptStatus }) {
  const t = usePaymentStrings();
  if (status === 'unknown' || status === 'awaitingDeposit' || status === 'paid') return null;
  return <Notice tone="warning" message={t(`failure.${status}`)} />;
}
