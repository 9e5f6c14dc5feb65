import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import History from 'lucide-react-native/icons/history';
import { api } from '../../platform/api';
import { cursorPaging } from '../../platform/query';
import { Button } from '../../ui/button';
import { askConfirmation } from '../../ui/confirm';
import { Screen } from '../../ui/screen';
import { removeProductView, useRecentlyViewed } from './recently-viewed';
import { RemovableProductList } from './removable-product-list';
import { useWishlistStrings } from './strings';

export default function RecentlyViewedScreen() {
  const t = useWishlistStrings();
  const ids = useRecentlyViewed().productIds.join();
  const query = useInfiniteQuery({
    queryKey: ['offers', 'recently-viewed', ids],
    queryFn: ({ signal }) =>
      ids === ''
        ? { items: [], nextCursor: null }
        : api.get('/api/recently-viewed', { params: { query: { ids } }, signal }),
    placeholderData: keepPreviousData,
    ...cursorPaging,
  });

  async function confirmAndClear() {
    const isConfirmed = await askConfirmation({
      title: t('recentlyViewed.confirmClear'),
      confirmLabel: t('recentlyViewed.clear'),
      destructive: true,
    });
    if (isConfirmed) useRecentlyViewed.setState({ productIds: [] });
  }

  return (
    <Screen
      title={t('recentlyViewed.title')}
      scroll={false}
      actions={
        ids !== '' && (
          <Button variant="text" size="small" label={t('recentlyViewed.clear')} onPress={confirmAndClear} />
        )
      }
    >
      <RemovableProductList
        name="recentlyViewed"
        emptyIcon={History}
        query={query}
        onRemove={removeProductView}
      />
    </Screen>
  );
}
