import type { ReactNode } from 'react';
import { ErrorState } from './error-state';
import { SkeletonList } from './skeleton';

/** The part of a react-query result that decides which state to show. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown instead of `children` when `isEmpty` holds, by default for an empty array. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Cached data takes precedence over an error, so screens stay readable offline. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  empty,
  isEmpty = isEmptyArray,
  children,
}: QueryViewProps<Data>) {
  if (query.data !== undefined)
    return empty !== undefined && isEmpty(query.data) ? empty : children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
