import type { Cart } from '@mall/core/contract/cart';
import { memo } from 'react';
import { Badge } from '../../ui/badge';
import { useFormat } from '../../ui/format';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { FastShipBadge } from '../offers/delivery-estimate';
import { useOfferText } from '../offers/use-offer-text';
import { CartLineRow, type CartActions } from './cart-line-row';
import { SelectAllCheckbox } from './select-all-checkbox';
import { useCartStrings } from './strings';

type Group = Cart['groups'][number];

function GroupShipping({ group }: { group: Group }) {
  const t = useCartStrings();
  const format = useFormat();
  const { describeShippingFee } = useOfferText();
  const { subtotal, shippingFee, amountToFreeShipping } = group;
  const hint = t('addForFreeShipping', { amount: format.won(amountToFreeShipping) });

  return (
    <Card background="surface" padding={12}>
      <Row wrap justify="space-between" style={{ columnGap: 8 }}>
        <Text variant="caption" bold color={shippingFee === 0 ? 'brand' : 'text'}>
          {describeShippingFee(shippingFee)}
        </Text>
        <Text variant="caption" color="textMuted" tabular>
          {t('groupSubtotal', { amount: format.won(subtotal) })}
        </Text>
      </Row>
      {amountToFreeShipping > 0 && (
        <>
          <ProgressBar label={hint} value={subtotal / (subtotal + amountToFreeShipping)} />
          <Text variant="caption" color="brand">
            {hint}
          </Text>
        </>
      )}
    </Card>
  );
}

export const CartGroup = memo(function CartGroup({ group, ...actions }: CartActions & { group: Group }) {
  const t = useCartStrings();
  const hasQuote = group.subtotal + group.shippingFee > 0;

  return (
    <Stack role="group" aria-label={group.sellerName}>
      <Divider band />
      <Stack paddingX={4} paddingY={8}>
        <Row>
          <SelectAllCheckbox
            hideLabel
            label={t('selectGroup', { name: group.sellerName })}
            lines={group.lines}
            onEdit={actions.onEdit}
          />
          <Row flex wrap gap={8}>
            <Text variant="subtitle" heading={2}>
              {group.sellerName}
            </Text>
            {group.shippingType === 'fast' ? <FastShipBadge /> : <Badge label={t('standardShipping')} />}
          </Row>
        </Row>
        {group.lines.map((line) => (
          <CartLineRow key={line.id} line={line} {...actions} />
        ))}
        {hasQuote && (
          <Stack paddingX={12} paddingY={8}>
            <GroupShipping group={group} />
          </Stack>
        )}
      </Stack>
    </Stack>
  );
});
