import type { OrderAmounts } from '@mall/core/contract/orders';
import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Divider, Stack } from '../../ui/layout';
import { useOrderStrings } from './strings';

export function AmountBreakdown({ amounts }: { amounts: OrderAmounts }) {
  const t = useOrderStrings();
  const format = useFormat();
  const { subtotal, couponDiscount, cardDiscount, shippingFee, total } = amounts;
  return (
    <Stack gap={12}>
      <KeyValue label={t('subtotal')} value={format.won(subtotal)} />
      {couponDiscount > 0 && (
        <KeyValue label={t('couponDiscount')} value={format.won(-couponDiscount)} color="sale" />
      )}
      {cardDiscount > 0 && (
        <KeyValue label={t('cardDiscount')} value={format.won(-cardDiscount)} color="sale" />
      )}
      <KeyValue label={t('shippingFee')} value={shippingFee > 0 ? format.won(shippingFee) : t('free')} />
      <Divider />
      <KeyValue strong label={t('total')} value={format.won(total)} />
    </Stack>
  );
}
