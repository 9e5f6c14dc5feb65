import { encodeCheckoutLines } from '@mall/core/orders/checkout-params';
import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { LineRow } from '../orders/line-row';
import type { OrderLine, Shipment } from './order-lines';
import { useAfterSalesStrings } from './strings';

/** A line of the member's own order, with what they can do about it. */
export function PurchasedLine({ line, shipment }: { line: OrderLine; shipment: Shipment }) {
  const t = useAfterSalesStrings();
  const navigation = useAppNavigation();
  const { productId, optionId, qty } = line;

  function buyAgain() {
    navigation.push('Checkout', { lines: encodeCheckoutLines([{ productId, optionId, qty }]) });
  }

  return (
    <Stack gap={12}>
      <Pressable role="link" onPress={() => navigation.push('Product', { productId })}>
        <LineRow line={line} />
      </Pressable>
      {shipment.status !== 'pending' && (
        <Row gap={8} align="stretch">
          <Button flex variant="outline" size="small" label={t('buyAgain')} onPress={buyAgain} />
        </Row>
      )}
    </Stack>
  );
}
