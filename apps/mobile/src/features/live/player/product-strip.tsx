import { useEffect, useRef } from 'react';
import { useWindowDimensions, type ScrollViewInstance } from 'react-native';
import { Button } from '../../../ui/button';
import { Row, Stack } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Pressable } from '../../../ui/pressable';
import { Strip } from '../../../ui/strip';
import { Text } from '../../../ui/text';
import { useTheme } from '../../../ui/theme';
import { usePurchase } from '../../cart/use-purchase';
import type { ProductCardData } from '../../offers/queries';
import { useOfferStrings } from '../../offers/strings';
import { SalePrice } from '../sale-price';
import { useLiveStrings } from '../strings';

const MAX_CARD_WIDTH = 380;
/** Leaves the gutter and the edge of the next card in view. */
const CARD_MARGIN = 56;
/** In a narrower card, the price needs the picture's space. */
const MIN_WIDTH_WITH_PICTURE = 260;

interface StripCardProps {
  product: ProductCardData;
  isPinned: boolean;
  onOpen: () => void;
  onBuy: () => void;
}

function StripCard({ product, isPinned, onOpen, onBuy }: StripCardProps) {
  const t = useLiveStrings();
  const tOffers = useOfferStrings();
  const { textScale } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(windowWidth - CARD_MARGIN, MAX_CARD_WIDTH);
  const hasPicture = width >= MIN_WIDTH_WITH_PICTURE * textScale * fontScale;
  const buyLabel = product.isSoldOut ? tOffers('soldOut') : t('buy');
  return (
    <Row gap={8} padding={8} radius="medium" background="background" style={{ width }}>
      <Pressable role="link" onPress={onOpen} flex direction="row" gap={8}>
        {hasPicture && <Picture path={product.image} width={64} radius="small" />}
        <Stack flex>
          <Row wrap style={{ columnGap: 6 }}>
            {isPinned && (
              <Text variant="small" bold color="brand">
                {t('pinned')}
              </Text>
            )}
            {product.lowStock !== null && (
              <Text variant="small" bold color="warning">
                {tOffers('lowStock', { count: product.lowStock })}
              </Text>
            )}
          </Row>
          <Text variant="caption" numberOfLines={1}>
            {product.title}
          </Text>
          <SalePrice product={product} />
        </Stack>
      </Pressable>
      <Button
        size="small"
        label={buyLabel}
        aria-label={`${buyLabel}, ${product.title}`}
        disabled={product.isSoldOut}
        requiresNetwork
        onPress={onBuy}
      />
    </Row>
  );
}

interface ProductStripProps {
  streamId: string;
  products: ProductCardData[];
  pinnedProductId: string | null | undefined;
  onOpenProduct: (productId: string) => void;
}

/** The pinned product comes first. */
export function ProductStrip({ streamId, products, pinnedProductId, onOpenProduct }: ProductStripProps) {
  const t = useLiveStrings();
  const stripRef = useRef<ScrollViewInstance>(null);
  const { startPurchase, purchaseSheet } = usePurchase({ checkoutRoute: 'CheckoutSheet' });
  const isPinned = (product: ProductCardData) => product.id === pinnedProductId;
  useEffect(() => {
    stripRef.current?.scrollTo({ x: 0, animated: false });
  }, [pinnedProductId]);

  return (
    <Stack role="group" aria-label={t('products')}>
      <Strip ref={stripRef}>
        {[...products.filter(isPinned), ...products.filter((product) => !isPinned(product))].map(
          (product) => (
            <StripCard
              key={product.id}
              product={product}
              isPinned={isPinned(product)}
              onOpen={() => onOpenProduct(product.id)}
              onBuy={() => startPurchase('buy', product, { liveStreamId: streamId })}
            />
          ),
        )}
      </Strip>
      {purchaseSheet}
    </Stack>
  );
}
