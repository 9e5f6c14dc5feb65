import { expect, test } from '@jest/globals';
import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { serializeCache } from './serialize-cache';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

function serializeClient(client: QueryClient) {
  return serializeCache({ timestamp: 0, buster: '', clientState: dehydrate(client) });
}

function restoreClient(client: QueryClient) {
  const restoredClient = createClient();
  hydrate(restoredClient, (JSON.parse(serializeClient(client)) as PersistedClient).clientState);
  return restoredClient;
}

function createClientAfterLongBrowse() {
  const client = createClient();
  client.setQueryData(['cart'], { lines: [] }, { updatedAt: 1 });
  for (let index = 1; index <= 2000; index++) {
    client.setQueryData(['products', index], { description: '가'.repeat(2000) }, { updatedAt: 1 + index });
  }
  return client;
}

test('the row stays under 1 MB after 2,000 products', () => {
  expect(new TextEncoder().encode(serializeClient(createClientAfterLongBrowse())).length).toBeLessThan(
    1_000_000,
  );
});

test('the newest products are kept', () => {
  const client = restoreClient(createClientAfterLongBrowse());
  expect(client.getQueryData(['products', 2000])).toBeDefined();
  expect(client.getQueryData(['products', 1])).toBeUndefined();
});

test('products do not evict an older cart', () => {
  expect(restoreClient(createClientAfterLongBrowse()).getQueryData(['cart'])).toEqual({ lines: [] });
});

test('a paged list keeps its first page', () => {
  const client = createClient();
  client.setQueryData(['orders'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });
  expect(restoreClient(client).getQueryData(['orders'])).toMatchObject({ pages: ['first'] });
});
