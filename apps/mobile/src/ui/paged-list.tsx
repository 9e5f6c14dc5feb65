import { LegendList } from '@legendapp/list/react-native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from './button';
import { Divider, Row, Stack } from './layout';
import { listKeyboardProps } from './list-keyboard-props';
import { QueryView, type QueryState } from './query-view';
import { RecycledRow } from './recycled-row';
import { SkeletonList } from './skeleton';
import { useUiStrings } from './strings';
import { useTheme } from './theme';
import { GUTTER, type Space } from './tokens';
import { usePullToRefresh } from './use-pull-to-refresh';

/** The part of a `useInfiniteQuery` result that a list needs. */
export interface PagedQuery<Item> extends QueryState<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  empty: ReactNode;
  /** Scrolls with the list, edge to edge, and stays visible in every state. */
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactNode;
  skeleton?: ReactNode;
  columns?: number;
  /** Vertical space between rows. */
  gap?: Space;
  dividers?: boolean;
  /** Removes the gutters beside the items. */
  bleed?: boolean;
  estimatedRowHeight?: number;
  /** Reuses the views of rows that scroll away. An item's local state would carry over to the next item. */
  recycleItems?: boolean;
}

function splitIntoRows<Item>(items: Item[], columns: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columns) }, (_, rowIndex) =>
    items.slice(rowIndex * columns, (rowIndex + 1) * columns),
  );
}

/** Each new page splits the items into new arrays. */
function areRowsEqual<Item>(previousRow: Item[], row: Item[]): boolean {
  return previousRow.length === row.length && previousRow.every((item, index) => item === row[index]);
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const t = useUiStrings();
  const { colors } = useTheme();
  return (
    <Stack align="center" justify="center" style={{ minHeight: 80 }}>
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.textMuted} />
      ) : (
        <Button
          variant="neutral"
          size="small"
          label={t(query.isFetchNextPageError ? 'retry' : 'loadMore')}
          requiresNetwork
          onPress={query.fetchNextPage}
        />
      )}
    </Stack>
  );
}

/** A virtualised list or grid over cursor pages, with its loading, error and empty states. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  empty,
  header,
  footer,
  columns = 1,
  skeleton = <SkeletonList columns={columns} />,
  gap = columns > 1 ? 24 : 0,
  dividers,
  bleed,
  estimatedRowHeight = columns > 1 ? 340 : 96,
  recycleItems = false,
}: PagedListProps<Item>) {
  const refreshProps = usePullToRefresh(query.refetch);
  const pages = query.data?.pages;
  const rows = useMemo(
    () => splitIntoRows(pages?.flatMap((page) => page.items) ?? [], columns),
    [pages, columns],
  );

  // Every new page reads the keys of all rows, so this builds no string.
  function getRowKey([firstItem]: Item[]) {
    return firstItem === undefined ? '' : getKey(firstItem);
  }

  function renderRow({ item: row, index: rowIndex }: { item: Item[]; index: number }) {
    return (
      <Stack paddingX={bleed ? 0 : GUTTER} gap={gap} style={{ paddingBottom: gap }}>
        {dividers && rowIndex > 0 && <Divider />}
        <Row align="stretch" gap={12}>
          {Array.from({ length: columns }, (_, columnIndex) => {
            const item = row[columnIndex];
            return (
              <Stack key={recycleItems || item === undefined ? columnIndex : getKey(item)} flex>
                {item !== undefined && renderItem(item)}
              </Stack>
            );
          })}
        </Row>
      </Stack>
    );
  }

  function renderRecycledRow(info: { item: Item[]; index: number }) {
    return (
      <RecycledRow rowKey={getRowKey(info.item)} rowIndex={info.index} estimatedHeight={estimatedRowHeight}>
        {renderRow(info)}
      </RecycledRow>
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchNextPageError) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <LegendList
      data={rows}
      renderItem={recycleItems ? renderRecycledRow : renderRow}
      keyExtractor={getRowKey}
      itemsAreEqual={areRowsEqual}
      // Rows are memoised, so state that `renderItem` closes over must invalidate them.
      extraData={renderItem}
      recycleItems={recycleItems}
      // A recycled row needs time to render before it scrolls into view.
      drawDistance={recycleItems ? estimatedRowHeight : undefined}
      estimatedItemSize={estimatedRowHeight}
      onEndReached={loadNextPage}
      // A page that arrives inside `drawDistance` would render its first rows in the same frame.
      onEndReachedThreshold={recycleItems ? 3 : 1}
      {...listKeyboardProps}
      style={{ flex: 1 }}
      {...refreshProps}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={{ paddingBottom: 24 }}>
          {rows.length === 0 && (
            <QueryView query={query} skeleton={skeleton}>
              {() => empty}
            </QueryView>
          )}
          {query.hasNextPage ? <NextPageStatus query={query} /> : footer}
        </View>
      }
    />
  );
}
