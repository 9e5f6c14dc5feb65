import { useFormat } from '../../ui/format';
import { KeyValue } from '../../ui/key-value';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePaymentStrings } from '../payments/strings';
import type { ProductOffer } from './queries';
import { useOfferStrings } from './strings';
import { useOfferText } from './use-offer-text';

function MaxBenefitBreakdown({ offer }: { offer: ProductOffer }) {
  const t = useOfferStrings();
  const translatePayment = usePaymentStrings();
  const format = useFormat();
  const { describeMaxBenefit } = useOfferText();
  const { price, extraPrice, couponId, couponDiscount, paymentMethod, cardDiscount } = offer.maxBenefit;
  const isCouponUnclaimed = offer.coupons.some(
    ({ id, claimState }) => id === couponId && claimState === 'claimable',
  );

  return (
    <Card background="surface">
      <Row
        accessible
        role="group"
        aria-label={describeMaxBenefit(offer)}
        wrap
        justify="space-between"
        style={{ columnGap: 8 }}
      >
        <Text bold color="brand">
          {t('maxBenefitPrice')}
        </Text>
        <Text variant="title" color="brand" tabular>
          {format.won(price)}
        </Text>
      </Row>
      <Divider />
      <KeyValue label={t('salePrice')} value={format.won(offer.salePrice)} />
      {extraPrice > 0 && <KeyValue label={t('optionPrice')} value={`+${format.won(extraPrice)}`} />}
      {couponDiscount > 0 && <KeyValue label={t('couponDiscount')} value={format.won(-couponDiscount)} />}
      {paymentMethod !== null && (
        <KeyValue
          label={t('cardDiscount', { method: translatePayment(`method.${paymentMethod}`) })}
          value={format.won(-cardDiscount)}
        />
      )}
      {isCouponUnclaimed && (
        <Text variant="small" color="textMuted">
          {t('couponClaimedAtPay')}
        </Text>
      )}
    </Card>
  );
}

/** Product Detail's prices: list, sale and maximum-benefit, with the breakdown. */
export function PriceBlock({ offer }: { offer: ProductOffer }) {
  const format = useFormat();
  const { describeSalePrice } = useOfferText();
  const isDiscounted = offer.discountPercent > 0;

  return (
    <Stack gap={12}>
      <Stack accessible role="group" aria-label={describeSalePrice(offer)}>
        {isDiscounted && (
          <Text color="textMuted" strike tabular>
            {format.won(offer.listPrice)}
          </Text>
        )}
        <Row wrap style={{ columnGap: 8 }}>
          {isDiscounted && (
            <Text variant="display" color="sale" tabular>
              {offer.discountPercent}%
            </Text>
          )}
          <Text variant="display" tabular>
            {format.won(offer.salePrice)}
          </Text>
        </Row>
      </Stack>
      <MaxBenefitBreakdown offer={offer} />
    </Stack>
  );
}
