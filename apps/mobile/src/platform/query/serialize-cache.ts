import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = PersistedClient['clientState']['queries'][number];

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so the stored row stays under 600 KB. */
const MAX_CACHE_LENGTH = 200_000;
/** Without a limit per resource, a long browse of products would evict the cart and the schedule. */
const MAX_RESOURCE_LENGTH = MAX_CACHE_LENGTH / 3;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** Keeps only the first page of a list, and drops the error of a failed refetch. */
function trimQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isInfiniteData(data)
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Serializes the newest queries that fit. A query's resource is the first element of its key. */
export function serializeCache(cache: PersistedClient): string {
  const newestFirst = cache.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);

  const queries: StoredQuery[] = [];
  const lengthByResource = new Map<unknown, number>();
  let cacheLength = 0;
  for (const query of newestFirst) {
    const queryLength = JSON.stringify(query).length;
    const resourceLength = (lengthByResource.get(query.queryKey[0]) ?? 0) + queryLength;
    if (resourceLength > MAX_RESOURCE_LENGTH || cacheLength + queryLength > MAX_CACHE_LENGTH) continue;
    lengthByResource.set(query.queryKey[0], resourceLength);
    cacheLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}
