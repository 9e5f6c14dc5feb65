import Star from 'lucide-react-native/icons/star';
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

function SalePrice({ product, compact }: ProductFactsProps) {
  const format = useFormat();
  const isDiscounted = product.discountPercent > 0;
  return (
    <>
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
    </>
  );
}

function MaxBenefitPrice({ product }: ProductFactsProps) {
  const t = useOfferStrings();
  const format = useFormat();
  const { describeConditions } = useOfferText();
  return (
    <>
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
    </>
  );
}

function Rating({ rating, reviewCount }: { rating: number; reviewCount: number }) {
  const format = useFormat();
  return (
    <Row gap={2}>
      <Icon icon={Star} size={13} color="star" filled />
      <Text variant="small" color="textMuted">{`${rating.toFixed(1)} (${format.number(reviewCount)})`}</Text>
    </Row>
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
      {!compact && !product.isSoldOut && <DeliveryEstimate product={product} />}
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
