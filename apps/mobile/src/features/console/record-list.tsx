import { QUEUES_TOPIC } from '@mall/core/contract/console';
import type { Page } from '@mall/core/contract/pagination';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { cursorPaging } from '../../platform/query';
import { useTopic } from '../../platform/socket';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/choice';
import { EmptyState } from '../../ui/empty-state';
import { SearchField } from '../../ui/form/search-field';
import { Row, Stack } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { Text } from '../../ui/text';
import { GUTTER } from '../../ui/tokens';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { ConsolePage } from './console-page';
import { ListDetail } from './list-detail';
import { FilterChip, getInitialFilterValue, type Filter, type FilterValues } from './list/filters';
import { RecordRow, TableHeader, type Column } from './list/record-row';
import { useSelection } from './list/use-selection';
import { useConsoleStrings } from './strings';
import { NEW_RECORD_ID, useConsole } from './use-console';

type ListQuery<Filters> = { cursor?: string; search?: string } & FilterValues<Filters>;

interface RecordListProps<Item, Filters> {
  queryKey: QueryKey;
  /** Shows a search field, and says what it searches. */
  searchLabel?: string;
  /** By the name of the query parameter. */
  filters?: Filters;
  fetchPage: (query: ListQuery<NoInfer<Filters>>) => Promise<Page<Item>>;
  /** The first is the title of a compact row. */
  columns: Column<Item>[];
  /** Returns a ConsolePage or a RecordForm. */
  renderDetail?: (id: string) => ReactNode;
  /** Adds a button that opens the detail with `NEW_RECORD_ID`. */
  createLabel?: string;
  /** Makes rows selectable. */
  renderBulkActions?: (items: Item[], clearSelection: () => void) => ReactNode;
  /** Refreshes the list whenever a queue changes. */
  isQueue?: boolean;
  emptyTitle?: string;
  actions?: ReactNode;
  /** Shown above the search field, such as a Notice. */
  header?: ReactNode;
}

export function RecordList<
  Item extends { id: string | number },
  const Filters extends Record<keyof Filters, Filter> = object,
>({
  queryKey,
  searchLabel,
  filters,
  fetchPage,
  columns,
  renderDetail,
  createLabel,
  renderBulkActions,
  isQueue,
  emptyTitle,
  actions,
  header,
}: RecordListProps<Item, Filters>) {
  const t = useConsoleStrings();
  const { isWide, recordId, initialSearch, openRecord } = useConsole();
  const filterEntries = Object.entries<Filter>(filters ?? {});
  const [searchText, setSearchText] = useState(initialSearch);
  const [filterValues, setFilterValues] = useState(
    Object.fromEntries(filterEntries.map(([name, filter]) => [name, getInitialFilterValue(filter)])),
  );
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const isListShown = isWide || recordId === undefined || !renderDetail;
  const isTable = isWide && recordId === undefined;

  const query = useInfiniteQuery({
    queryKey: [...queryKey, 'list', search, filterValues],
    queryFn: ({ pageParam }) =>
      fetchPage({ ...(filterValues as FilterValues<Filters>), search, cursor: pageParam }),
    enabled: isListShown,
    ...cursorPaging,
  });
  useTopic(isQueue && isListShown ? QUEUES_TOPIC : null, { onEvents: () => void query.refetch() });
  const selection = useSelection(query.data?.pages.flatMap((page) => page.items) ?? []);
  const createAction =
    createLabel === undefined ? undefined : { label: createLabel, onPress: () => openRecord(NEW_RECORD_ID) };

  function renderRow(item: Item) {
    const title = columns.map((column) => column.render(item)).find((content) => typeof content === 'string');
    return (
      <RecordRow
        item={item}
        columns={columns}
        isTable={isTable}
        isOpen={String(item.id) === recordId}
        onPress={renderDetail && (() => openRecord(String(item.id)))}
        checkbox={
          renderBulkActions && (
            <Checkbox
              hideLabel
              label={t('list.selectRow', { title: title ?? '' })}
              value={selection.isSelected(item)}
              onChange={(selected) => selection.setSelected(item, selected)}
            />
          )
        }
      />
    );
  }

  const selectAllCheckbox = renderBulkActions && (
    <Checkbox
      hideLabel={isTable}
      label={t('list.selectAll')}
      value={selection.areAllSelected}
      onChange={selection.setAllSelected}
    />
  );

  const list = (
    <ConsolePage
      scroll={false}
      actions={
        <>
          {actions}
          {createAction && <Button variant="text" size="small" icon={Plus} {...createAction} />}
        </>
      }
      bottomBar={
        selection.selectedItems.length > 0 && (
          <Row wrap gap={8}>
            <Text bold style={{ flexGrow: 1 }}>
              {t('list.selectedCount', { count: selection.selectedItems.length })}
            </Text>
            {renderBulkActions?.(selection.selectedItems, () => selection.setAllSelected(false))}
          </Row>
        )
      }
    >
      <Stack paddingX={GUTTER} gap={8} style={{ paddingBottom: 8 }}>
        {header}
        <Row wrap style={{ columnGap: 8, rowGap: 2 }}>
          {searchLabel !== undefined && (
            <Stack style={{ width: isTable ? 340 : '100%' }}>
              <SearchField label={searchLabel} value={searchText} onChange={setSearchText} />
            </Stack>
          )}
          {filterEntries.map(([name, filter]) => (
            <FilterChip
              key={name}
              filter={filter}
              value={filterValues[name]}
              onChange={(value) => setFilterValues({ ...filterValues, [name]: value })}
            />
          ))}
        </Row>
      </Stack>
      {isTable ? (
        <TableHeader columns={columns} checkbox={selectAllCheckbox} />
      ) : (
        <Stack paddingX={12}>{selectAllCheckbox}</Stack>
      )}
      <PagedList
        query={query}
        getKey={(item) => String(item.id)}
        renderItem={renderRow}
        estimatedRowHeight={isTable ? 53 : 76}
        bleed
        dividers
        empty={<EmptyState title={search ? t('list.noMatches') : (emptyTitle ?? t('list.empty'))} />}
      />
    </ConsolePage>
  );

  return <ListDetail list={list} renderDetail={renderDetail} />;
}
