import { useAppNavigation } from '../../../platform/navigation';
import { Row, Stack } from '../../../ui/layout';
import { Pressable } from '../../../ui/pressable';
import { Stars } from '../../../ui/stars';
import { Text } from '../../../ui/text';
import { TOUCH_TARGET } from '../../../ui/tokens';
import { useCategoryName } from '../../catalog/use-category-name';
import { WishButton } from '../../wishlist/save-buttons';
import type { ProductDetail } from './queries';
import { ShareButton } from './share-button';
import { StockBadge } from './stock-badge';
import { useProductStrings } from './strings';

export function ProductHeading({ product: { offer, seller, category } }: { product: ProductDetail }) {
  const t = useProductStrings();
  const navigation = useAppNavigation();
  const getCategoryName = useCategoryName();

  return (
    <Stack gap={4}>
      {/* The negative margins align the icons, not their larger touch targets, with the gutters. */}
      <Row style={{ marginTop: -16, marginRight: -12, marginBottom: -8 }}>
        <Pressable
          role="link"
          flex
          justify="center"
          onPress={() => navigation.push('Category', { categoryId: category.id })}
          style={{ minHeight: TOUCH_TARGET }}
        >
          <Text variant="caption" color="textMuted">{`${seller.name}  |  ${getCategoryName(category)}`}</Text>
        </Pressable>
        <WishButton productId={offer.id} />
        <ShareButton offer={offer} />
      </Row>
      <Text variant="title" heading={2}>
        {offer.title}
      </Text>
      <Row wrap gap={8}>
        {offer.rating !== null && (
          <Pressable
            role="link"
            direction="row"
            gap={8}
            onPress={() => navigation.navigate('ProductReviews', { productId: offer.id })}
            style={{ minHeight: TOUCH_TARGET, marginVertical: -12 }}
          >
            <Stars value={offer.rating} />
            <Text variant="caption" color="textMuted" underline>
              {t('reviewCount', { count: offer.reviewCount })}
            </Text>
          </Pressable>
        )}
        <StockBadge isSoldOut={offer.isSoldOut} lowStock={offer.lowStock} />
      </Row>
    </Stack>
  );
}
