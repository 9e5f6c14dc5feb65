import Zap from 'lucide-react-native/icons/zap';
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

export function DeliveryEstimate({
  product,
}: {
  product: Pick<ProductCardData, 'shippingType' | 'deliveryDate'>;
}) {
  const { describeArrival } = useOfferText();
  return (
    <Row wrap gap={4}>
      {product.shippingType === 'fast' && <FastShipBadge />}
      <Text variant="small">{describeArrival(product.deliveryDate)}</Text>
    </Row>
  );
}
