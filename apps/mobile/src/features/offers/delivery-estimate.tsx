import Zap from 'lucide-react-native/icons/zap';
import { memo } from 'react';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ProductCardData } from './queries';
import { useOfferStrings } from './strings';
import { useOfferText } from './use-offer-text';

export function FastShipBadge() {
  const t = useOfferStrings();
  return <Badge tone="brand" icon={Zap} label={t('fastShip')} />;
}

/** Memoised, because a recycled card's next product often has the same estimate. */
export const DeliveryEstimate = memo(function DeliveryEstimate({
  shippingType,
  deliveryDate,
}: Pick<ProductCardData, 'shippingType' | 'deliveryDate'>) {
  const { describeArrival } = useOfferText();
  return (
    <Row wrap gap={4}>
      {shippingType === 'fast' && <FastShipBadge />}
      <Text variant="small">{describeArrival(deliveryDate)}</Text>
    </Row>
  );
});
