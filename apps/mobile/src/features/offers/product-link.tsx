import type { ComponentProps } from 'react';
import { useAppNavigation } from '../../platform/navigation';
import { Pressable } from '../../ui/pressable';
import type { ProductCardData, PurchaseSource } from './queries';

export interface ProductLinkProps {
  product: ProductCardData;
  source?: PurchaseSource;
  /** Replaces opening Product Detail. */
  onPress?: () => void;
}

/** Opens Product Detail. Its content is its accessible name, so voice control can address what it shows. */
export function ProductLink({
  product,
  source,
  onPress,
  ...props
}: ProductLinkProps & ComponentProps<typeof Pressable>) {
  const navigation = useAppNavigation();
  const openProduct = () => navigation.push('Product', { productId: product.id, ...source });
  return <Pressable role="link" onPress={onPress ?? openProduct} {...props} />;
}
