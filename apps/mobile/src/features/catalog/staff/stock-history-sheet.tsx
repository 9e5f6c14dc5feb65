import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../../../platform/api';
import { cursorPaging } from '../../../platform/query';
import { EmptyState } from '../../../ui/empty-state';
import { useFormat } from '../../../ui/format';
import { ListRow } from '../../../ui/list-row';
import { PagedList } from '../../../ui/paged-list';
import { Sheet } from '../../../ui/sheet';
import { useCatalogEditorStrings } from './strings';

export function StockHistorySheet({ productId, onClose }: { productId: string; onClose: () => void }) {
  const t = useCatalogEditorStrings();
  const format = useFormat();
  const query = useInfiniteQuery({
    queryKey: ['staff', 'stock-adjustments', productId],
    queryFn: ({ pageParam, signal }) =>
      api.get('/api/staff/products/{id}/stock-adjustments', {
        params: { path: { id: productId }, query: { cursor: pageParam } },
        signal,
      }),
    ...cursorPaging,
  });

  return (
    <Sheet visible scroll={false} title={t('stock.history')} onClose={onClose}>
      <PagedList
        query={query}
        getKey={({ id }) => String(id)}
        dividers
        renderItem={({ optionLabel, reason, staffName, createdAt, delta, stockAfter }) => (
          <ListRow
            title={optionLabel === null ? reason : `${optionLabel} · ${reason}`}
            description={`${staffName} · ${format.dateTime(createdAt)}`}
            value={t('stock.result', {
              delta: `${delta > 0 ? '+' : ''}${format.number(delta)}`,
              stock: format.number(stockAfter),
            })}
          />
        )}
        empty={<EmptyState title={t('stock.noHistory')} />}
      />
    </Sheet>
  );
}
