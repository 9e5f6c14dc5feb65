import { FAST_SHIP_CUTOFF_HOUR } from '@mall/core/delivery/delivery-date';
import { FREE_SHIPPING_MINIMUM_WON } from '@mall/core/pricing/delivery-groups';
import Truck from 'lucide-react-native/icons/truck';
import { useFormat } from '../../../ui/format';
import { Icon } from '../../../ui/icon';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { FastShipBadge } from '../../offers/delivery-estimate';
import type { ProductOffer } from '../../offers/queries';
import { useOfferText } from '../../offers/use-offer-text';
import { useProductStrings } from './strings';

export function DeliveryTerms({ offer }: { offer: ProductOffer }) {
  const t = useProductStrings();
  const format = useFormat();
  const { describeArrival, describeShippingFee } = useOfferText();
  if (offer.isSoldOut) return null;

  const isFast = offer.shippingType === 'fast';
  const notes = [
    offer.shippingFee > 0 && t('freeShippingRule', { amount: format.won(FREE_SHIPPING_MINIMUM_WON) }),
    offer.isPreorder && t('preorderRule'),
    isFast && !offer.isPreorder && t('fastShipRule', { hour: FAST_SHIP_CUTOFF_HOUR }),
    offer.perMemberLimit !== null && t('perMemberLimit', { count: offer.perMemberLimit }),
  ].filter((note) => note !== false);

  return (
    <Row align="flex-start" gap={12}>
      <Icon icon={Truck} color="textMuted" />
      <Stack flex gap={2}>
        <Row wrap style={{ columnGap: 8 }}>
          <Text bold>{describeArrival(offer.deliveryDate)}</Text>
          {isFast && <FastShipBadge />}
        </Row>
        <Text>{describeShippingFee(offer.shippingFee)}</Text>
        {notes.map((note) => (
          <Text key={note} variant="caption" color="textMuted">
            {note}
          </Text>
        ))}
      </Stack>
    </Row>
  );
}
