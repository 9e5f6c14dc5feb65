import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { DeliveryEstimate } from './delivery-estimate';
import type { ProductCardData } from './queries';
import { useOfferStrings } from './strings';
import { useOfferText } from './use-offer-text';

interface ProductFactsProps {
  product: ProductCardData;
  /** Keeps one line of the title, the sale price and the shipping fee. */
  compact?: boolean;
}

/** Screen readers read `label` in place of `children`. React Native would drop the label of a collapsed view. */
function LabelledGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Stack role="group" aria-label={label} collapsable={false}>
      {children}
    </Stack>
  );
}

function SalePrice({ product, compact }: ProductFactsProps) {
  const format = useFormat();
  const { describeSalePrice } = useOfferText();
  const isDiscounted = product.discountPercent > 0;
  return (
    <LabelledGroup label={describeSalePrice(product)}>
      {isDiscounted && !compact && (
        <Text variant="small" color="textMuted" strike tabular>
          {format.won(product.listPrice)}
        </Text>
      )}
      <Row wrap style={styles.inline}>
        {isDiscounted && (
          <Text variant="subtitle" color="sale" tabular>
            {product.discountPercent}%
          </Text>
        )}
        <Text variant="subtitle" tabular>
          {format.won(product.salePrice)}
        </Text>
      </Row>
    </LabelledGroup>
  );
}

function MaxBenefitPrice({ product }: ProductFactsProps) {
  const t = useOfferStrings();
  const format = useFormat();
  const { describeConditions, describeMaxBenefit } = useOfferText();
  return (
    <LabelledGroup label={describeMaxBenefit(product)}>
      <Row wrap align="baseline" style={styles.inline}>
        <Text bold color="brand" tabular>
          {format.won(product.maxBenefit.price)}
        </Text>
        <Text variant="small" bold color="brand">
          {t('maxBenefitShort')}
        </Text>
      </Row>
      <Text variant="small" color="textMuted">
        {describeConditions(product)}
      </Text>
    </LabelledGroup>
  );
}

function Rating({ rating, reviewCount }: { rating: number; reviewCount: number }) {
  const t = useOfferStrings();
  const format = useFormat();
  return (
    <LabelledGroup label={t('spokenRating', { rating, count: reviewCount })}>
      <Row gap={2}>
        <Icon icon={Star} size={13} color="star" filled />
        <Text
          variant="small"
          color="textMuted"
        >{`${rating.toFixed(1)} (${format.number(reviewCount)})`}</Text>
      </Row>
    </LabelledGroup>
  );
}

/** The text of a product card or row. */
export function ProductFacts({ product, compact }: ProductFactsProps) {
  const { describeShippingFee } = useOfferText();
  return (
    <Stack gap={4}>
      <Text numberOfLines={compact ? 1 : 2}>{product.title}</Text>
      <Stack>
        <SalePrice product={product} compact={compact} />
        {!compact && <MaxBenefitPrice product={product} />}
      </Stack>
      {!compact && !product.isSoldOut && (
        <DeliveryEstimate shippingType={product.shippingType} deliveryDate={product.deliveryDate} />
      )}
      <Row wrap style={styles.inline}>
        <Text variant="small" color="textMuted">
          {describeShippingFee(product.shippingFee)}
        </Text>
        {!compact && product.rating !== null && (
          <Rating rating={product.rating} reviewCount={product.reviewCount} />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ inline: { columnGap: 6 } });
