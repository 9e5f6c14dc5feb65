import { useAppNavigation } from '../../platform/navigation';
import { Button } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { LineRow } from '../orders/line-row';
import { ReviewButton } from '../reviews/review-button';
import type { OrderLine, Shipment } from './order-lines';
import { useAfterSalesStrings } from './strings';
import { useBuyAgain } from './use-buy-again';

interface PurchasedLineProps {
  orderId: string;
  shipment: Shipment;
  line: OrderLine;
}

/** A line of the member's own order, with what they can do about it. */
export function PurchasedLine({ orderId, shipment, line }: PurchasedLineProps) {
  const t = useAfterSalesStrings();
  const navigation = useAppNavigation();
  const buyAgain = useBuyAgain();

  return (
    <Stack gap={12}>
      <Pressable role="link" onPress={() => navigation.push('Product', { productId: line.productId })}>
        <LineRow line={line} />
      </Pressable>
      {shipment.status !== 'pending' && shipment.status !== 'cancelled' && (
        <Row gap={8} align="stretch">
          {shipment.status === 'delivered' && <ReviewButton orderId={orderId} orderLineId={line.id} />}
          <Button
            flex
            variant="outline"
            size="small"
            label={t('buyAgain')}
            onPress={() => buyAgain([line])}
          />
        </Row>
      )}
    </Stack>
  );
}
