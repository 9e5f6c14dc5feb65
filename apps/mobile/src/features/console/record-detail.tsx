import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { QueryView } from '../../ui/query-view';
import { ConsolePage } from './console-page';

export interface RecordSource<Item> {
  id: string;
  queryKey: QueryKey;
  load: (id: string) => Promise<Item>;
}

/** Loads one record, showing a page with a skeleton or an error until `children` can draw its own. */
export function RecordDetail<Item>({
  id,
  queryKey,
  load,
  children,
}: RecordSource<Item> & { children: (record: Item) => ReactNode }) {
  // Nothing is cached, so that staff never start from a stale record.
  const query = useQuery({ queryKey: [...queryKey, 'record', id], queryFn: () => load(id), gcTime: 0 });
  if (query.data !== undefined) return children(query.data);
  return (
    <ConsolePage padded={false}>
      <QueryView query={query}>{children}</QueryView>
    </ConsolePage>
  );
}
