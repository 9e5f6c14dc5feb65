import { useState } from 'react';
import { SelectChip } from '../../ui/select-chip';
import { useCategories } from '../catalog/queries';
import { useCategoryName } from '../catalog/use-category-name';
import { ProductGrid } from '../offers/product-grid';
import { FilterBar } from './filter-bar';
import { NoProducts } from './no-products';
import { useProductList, type ListingOptions } from './queries';
import { useSearchStrings } from './strings';

const DEFAULT_SORT = 'relevance';

export function SearchResults({ query, onSearch }: { query: string; onSearch: (query: string) => void }) {
  const t = useSearchStrings();
  const getCategoryName = useCategoryName();
  const { data: categories = [] } = useCategories();
  const [options, setOptions] = useState<ListingOptions>({ sort: DEFAULT_SORT });
  const productsQuery = useProductList({ ...options, q: query });

  const correctedQuery = productsQuery.data?.pages[0]?.correctedQuery;
  const emptyStateProps = correctedQuery
    ? {
        message: t('wrongKeyboard'),
        action: { label: t('searchFor', { query: correctedQuery }), onPress: () => onSearch(correctedQuery) },
      }
    : { message: t('tryOtherWords') };

  return (
    <>
      <FilterBar options={options} onChange={setOptions} defaultSort={DEFAULT_SORT}>
        <SelectChip
          label={t('category')}
          options={[
            { value: undefined, label: t('allCategories') },
            ...categories.map((category) => ({ value: category.id, label: getCategoryName(category) })),
          ]}
          value={options.categoryId}
          onChange={(categoryId) => setOptions({ ...options, categoryId })}
        />
      </FilterBar>
      <ProductGrid
        // A new list starts at its top.
        key={JSON.stringify(options)}
        query={productsQuery}
        empty={<NoProducts options={options} onChange={setOptions} {...emptyStateProps} />}
      />
    </>
  );
}
