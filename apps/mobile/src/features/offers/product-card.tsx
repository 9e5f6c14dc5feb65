import { memo } from 'react';
import { ProductFacts } from './product-facts';
import { ProductLink, type ProductLinkProps } from './product-link';
import { ProductPicture } from './product-picture';

const GRID_COLUMN_WIDTH = 180;

interface ProductCardProps extends ProductLinkProps {
  /** For a strip. By default the card fills its column. */
  width?: number;
}

export const ProductCard = memo(function ProductCard({ width, ...linkProps }: ProductCardProps) {
  return (
    <ProductLink {...linkProps} gap={8} style={{ width }}>
      <ProductPicture product={linkProps.product} width={width ?? GRID_COLUMN_WIDTH} fluid />
      <ProductFacts product={linkProps.product} />
    </ProductLink>
  );
});
