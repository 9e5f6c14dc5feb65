import { PRODUCT_SORTS, type ProductSort } from '@mall/core/search/listing-options';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Stack } from '../../ui/layout';
import { SelectChip } from '../../ui/select-chip';
import { Strip } from '../../ui/strip';
import type { ListingOptions } from './queries';
import { useSearchStrings } from './strings';

interface FilterBarProps {
  options: ListingOptions;
  onChange: (options: ListingOptions) => void;
  /** Relevance needs a query, so it is offered only as the default. */
  defaultSort: ProductSort;
  /** Further chips, placed after the sort chip. */
  children?: ReactNode;
}

export function FilterBar({ options, onChange, defaultSort, children }: FilterBarProps) {
  const t = useSearchStrings();
  const { fastShip = false, onAir = false } = options;
  const otherSorts = PRODUCT_SORTS.filter((sort) => sort !== defaultSort && sort !== 'relevance');

  return (
    <Stack paddingY={4}>
      <Strip>
        <SelectChip
          label={t('sortBy')}
          options={[defaultSort, ...otherSorts].map((sort) => ({ value: sort, label: t(`sort.${sort}`) }))}
          value={options.sort}
          onChange={(sort) => onChange({ ...options, sort })}
        />
        <Chip
          label={t('fastShip')}
          selected={fastShip}
          onPress={() => onChange({ ...options, fastShip: !fastShip })}
        />
        <Chip label={t('onAir')} selected={onAir} onPress={() => onChange({ ...options, onAir: !onAir })} />
        {children}
      </Strip>
    </Stack>
  );
}
