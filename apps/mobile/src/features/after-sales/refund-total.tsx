import { sumAmounts } from '@mall/core/pricing/discounts';
import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import type { Order } from '../orders/queries';
import { useAfterSalesStrings } from './strings';

export function RefundTotal({ order }: { order: Order }) {
  const t = useAfterSalesStrings();
  const format = useFormat();
  const totalWon = sumAmounts(order.claims, ({ status, refundWon }) =>
    status === 'completed' ? refundWon : 0,
  );
  return totalWon > 0 ? (
    <KeyValue label={t('refund.total')} value={format.won(totalWon)} color="brand" />
  ) : null;
}
