import X from 'lucide-react-native/icons/x';
import { openTab } from '../../platform/navigation';
import { EmptyState } from '../../ui/empty-state';
import type { IconComponent } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Stack } from '../../ui/layout';
import { PagedList, type PagedQuery } from '../../ui/paged-list';
import { ProductRow } from '../offers/product-row';
import type { ProductCardData } from '../offers/queries';
import { useWishlistStrings } from './strings';

interface RemovableProductListProps {
  name: 'wishlist' | 'restockAlerts' | 'recentlyViewed';
  emptyIcon: IconComponent;
  query: PagedQuery<ProductCardData>;
  onRemove: (productId: string) => void;
}

export function RemovableProductList({ name, emptyIcon, query, onRemove }: RemovableProductListProps) {
  const t = useWishlistStrings();

  function renderProduct(product: ProductCardData) {
    return (
      <ProductRow
        product={product}
        trailing={
          <Stack style={{ alignSelf: 'flex-start', marginHorizontal: -8 }}>
            <IconButton
              icon={X}
              size={20}
              color="textMuted"
              label={t('remove', { title: product.title })}
              onPress={() => onRemove(product.id)}
            />
          </Stack>
        }
      />
    );
  }

  return (
    <PagedList
      query={query}
      dividers
      gap={16}
      estimatedRowHeight={220}
      getKey={(product) => product.id}
      renderItem={renderProduct}
      empty={
        <EmptyState
          icon={emptyIcon}
          title={t(`${name}.empty`)}
          message={t(`${name}.emptyHint`)}
          action={{ label: t('browse'), onPress: () => openTab('Home') }}
        />
      }
    />
  );
}
