import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useIsOnline } from '../../platform/api';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Divider, Row, Stack } from '../../ui/layout';
import { Picture } from '../../ui/picture';
import { Pressable } from '../../ui/pressable';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { DeliveryEstimate } from '../offers/delivery-estimate';
import { useProductOffer, type ProductOffer } from '../offers/queries';
import { useOfferStrings } from '../offers/strings';
import { useCartStrings } from './strings';

export type PurchaseAction = 'cart' | 'buy' | 'gift';

/** With a whole offer, the sheet opens without waiting for the server. */
export type PurchasableProduct = ProductOffer | Pick<ProductOffer, 'id' | 'hasOptions'>;

interface OptionButtonProps {
  option: ProductOffer['options'][number];
  subtotal: number;
  disabled: boolean;
  onPress: () => void;
}

function OptionButton({ option, subtotal, ...pressableProps }: OptionButtonProps) {
  const t = useOfferStrings();
  const format = useFormat();
  return (
    <Pressable
      {...pressableProps}
      direction="row"
      gap={8}
      paddingX={16}
      paddingY={8}
      border="border"
      radius="medium"
      style={{ minHeight: 56 }}
    >
      <Stack flex>
        <Text>{option.label}</Text>
        {option.lowStock !== null && (
          <Text variant="small" color="warning">
            {t('lowStock', { count: option.lowStock })}
          </Text>
        )}
      </Stack>
      <Text bold tabular>
        {option.isSoldOut ? t('soldOut') : format.won(subtotal)}
      </Text>
      {!option.isSoldOut && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Pressable>
  );
}

interface OptionChooserProps {
  offer: ProductOffer;
  action: PurchaseAction;
  onChoose: (optionId: string, qty: number) => void;
}

/** The quantity comes first, because tapping an option completes the choice. */
function OptionChooser({ offer, action, onChoose }: OptionChooserProps) {
  const t = useCartStrings();
  const isOnline = useIsOnline();
  const [qty, setQty] = useState(1);
  const { perMemberLimit } = offer;

  return (
    <>
      <Row gap={12}>
        <Picture path={offer.image} width={56} />
        <Stack flex gap={4}>
          <Text numberOfLines={2}>{offer.title}</Text>
          <DeliveryEstimate shippingType={offer.shippingType} deliveryDate={offer.deliveryDate} />
        </Stack>
      </Row>
      <Row gap={8}>
        <Stack flex>
          <Text bold>{t('quantity')}</Text>
          {perMemberLimit !== null && (
            <Text variant="small" color="textMuted">
              {t('problem.memberLimitExceeded', { perMemberLimit })}
            </Text>
          )}
        </Stack>
        <Stepper value={qty} max={offer.maxQty} onChange={setQty} />
      </Row>
      <Divider />
      <Stack gap={8}>
        <Text variant="caption" color="textMuted">
          {t(`optionHint.${action}`)}
        </Text>
        {offer.options.map((option) => (
          <OptionButton
            key={option.id}
            option={option}
            subtotal={(offer.salePrice + option.extraPrice) * qty}
            disabled={!isOnline || qty > option.maxQty}
            onPress={() => onChoose(option.id, qty)}
          />
        ))}
      </Stack>
    </>
  );
}

interface PurchaseSheetProps extends Omit<OptionChooserProps, 'offer'> {
  product: PurchasableProduct;
  broadcastId?: string;
  onClose: () => void;
}

export function PurchaseSheet({ product, broadcastId, onClose, ...chooserProps }: PurchaseSheetProps) {
  const t = useCartStrings();
  const offerQuery = useProductOffer(product.id, broadcastId, 'options' in product ? product : undefined);
  return (
    <Sheet visible title={t('chooseOption')} onClose={onClose}>
      <QueryView query={offerQuery}>{(offer) => <OptionChooser offer={offer} {...chooserProps} />}</QueryView>
    </Sheet>
  );
}
