import { useState } from 'react';
import { Button } from '../../ui/button';
import { useFormat } from '../../ui/format';
import { Divider, Row, Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { SellerSheet } from '../catalog/seller-sheet';
import { LineRow } from '../orders/line-row';
import { useOrderStrings } from '../orders/strings';
import type { Quote } from './queries';
import { useCheckoutStrings } from './strings';

interface QuantityProps {
  disabled: boolean;
  /** Without it, quantities are fixed. */
  onChangeQuantity?: (skuId: string, qty: number) => void;
}

function DeliveryGroup({
  group,
  disabled,
  onChangeQuantity,
}: QuantityProps & { group: Quote['groups'][number] }) {
  const t = useCheckoutStrings();
  const tOrder = useOrderStrings();
  const format = useFormat();
  const [isSellerShown, setIsSellerShown] = useState(false);
  const shipping =
    group.shippingFee > 0 ? t('shippingFee', { fee: format.won(group.shippingFee) }) : t('freeShipping');

  return (
    <Stack gap={12}>
      <Row wrap justify="space-between">
        <Stack shrink gap={2}>
          <Text bold color="brand">
            {tOrder('arrives', { day: format.relativeDay(group.deliveryDate) })}
          </Text>
          <Text variant="caption" color="textMuted">
            {group.sellerName} · {shipping}
          </Text>
        </Stack>
        <Button
          variant="text"
          size="small"
          label={t('sellerDetails')}
          onPress={() => setIsSellerShown(true)}
        />
      </Row>
      {group.lines.map((line) => (
        <LineRow
          key={line.skuId}
          line={line}
          quantityControl={
            onChangeQuantity && (
              <Stepper
                value={line.qty}
                max={line.maxQty}
                disabled={disabled}
                onChange={(qty) => onChangeQuantity(line.skuId, qty)}
              />
            )
          }
        >
          {line.preorderStartsAt !== null && (
            <Text variant="caption" color="brand">
              {t('preorder', {
                day: format.relativeDay(line.preorderStartsAt),
                time: format.time24(line.preorderStartsAt),
              })}
            </Text>
          )}
        </LineRow>
      ))}
      {isSellerShown && <SellerSheet sellerId={group.sellerId} onClose={() => setIsSellerShown(false)} />}
    </Stack>
  );
}

export function ItemsSection({ groups, ...quantityProps }: QuantityProps & { groups: Quote['groups'] }) {
  const t = useCheckoutStrings();
  return (
    <Section title={t('items')} gap={16}>
      {groups.map((group, index) => (
        <Stack key={group.key} gap={12}>
          {index > 0 && <Divider />}
          <DeliveryGroup group={group} {...quantityProps} />
        </Stack>
      ))}
    </Section>
  );
}
