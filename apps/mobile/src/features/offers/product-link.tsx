import type { ComponentProps } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { Pressable } from '../../ui/pressable';
import type { ProductCardData, PurchaseSource } from './queries';
import { useOfferText } from './use-offer-text';

export interface ProductLinkProps {
  product: ProductCardData;
  source?: PurchaseSource;
  /** Replaces opening Product Detail. */
  onPress?: () => void;
}

/** Opens Product Detail. A screen reader reads it as one phrase rather than as separate figures. */
export function ProductLink({
  product,
  source,
  onPress,
  ...props
}: ProductLinkProps & ComponentProps<typeof Pressable>) {
  const navigation = useAppNavigation();
  const { describeProduct } = useOfferText();
  const openProduct = () => navigation.push('Product', { productId: product.id, ...source });
  return (
    <Pressable
      role="link"
      aria-label={describeProduct(product)}
      onPress={onPress ?? openProduct}
      {...props}
    />
  );
}
