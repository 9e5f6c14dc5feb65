import type { ComponentProps } from 'react';
import { PagedList } from '../../ui/paged-list';
import { ProductCard } from './product-card';
import type { ProductCardData } from './queries';

type ProductGridProps = Pick<
  ComponentProps<typeof PagedList<ProductCardData>>,
  'query' | 'empty' | 'header' | 'footer' | 'skeleton'
>;

function renderProduct(product: ProductCardData) {
  return <ProductCard product={product} />;
}

/** A virtualised two-column grid over cursor pages of product cards. */
export function ProductGrid(props: ProductGridProps) {
  return (
    <PagedList
      {...props}
      columns={2}
      estimatedRowHeight={400}
      recycleItems
      getKey={(product) => product.id}
      renderItem={renderProduct}
    />
  );
}
