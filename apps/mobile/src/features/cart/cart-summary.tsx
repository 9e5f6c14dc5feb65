import type { Cart } from '@mall/core/contract/cart';
import { memo } from 'react';
import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Divider } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useCartStrings } from './strings';

export const CartSummary = memo(function CartSummary({ cart }: { cart: Cart }) {
  const t = useCartStrings();
  const format = useFormat();
  const discount = cart.listSubtotal - cart.subtotal;

  return (
    <Section title={t('summary')} gap={12}>
      <KeyValue label={t('listSubtotal')} value={format.won(cart.listSubtotal)} />
      {discount > 0 && <KeyValue label={t('productDiscount')} value={format.won(-discount)} color="sale" />}
      <KeyValue label={t('shippingFee')} value={format.won(cart.shippingFee)} />
      <Divider />
      <KeyValue strong label={t('total')} value={format.won(cart.total)} />
      <Text variant="caption" color="textMuted">
        {t('benefitsHint')}
      </Text>
    </Section>
  );
});
