import { useState } from 'react';
import type { ScreenProps } from '../../platform/navigation';
import { Screen } from '../../ui/screen';
import { CartButton } from '../cart/cart-button';
import { useCategories } from '../catalog/queries';
import { useCategoryName } from '../catalog/use-category-name';
import { ProductGrid } from '../offers/product-grid';
import { FilterBar } from '../search/filter-bar';
import { NoProducts } from '../search/no-products';
import { useProductList, type ListingOptions } from '../search/queries';
import { SearchButton } from '../search/search-button';
import { useSearchStrings } from '../search/strings';

const DEFAULT_SORT = 'discount';

export default function CategoryScreen({ route }: ScreenProps<'Category'>) {
  const { categoryId } = route.params;
  const t = useSearchStrings();
  const getCategoryName = useCategoryName();
  const category = useCategories().data?.find(({ id }) => id === categoryId);
  const [options, setOptions] = useState<ListingOptions>({ sort: DEFAULT_SORT });
  const productsQuery = useProductList({ ...options, categoryId });

  return (
    <Screen
      title={category ? getCategoryName(category) : t('category')}
      scroll={false}
      actions={
        <>
          <SearchButton />
          <CartButton />
        </>
      }
    >
      <FilterBar options={options} onChange={setOptions} defaultSort={DEFAULT_SORT} />
      <ProductGrid
        // A new list starts at its top.
        key={JSON.stringify(options)}
        query={productsQuery}
        empty={<NoProducts options={options} onChange={setOptions} />}
      />
    </Screen>
  );
}
