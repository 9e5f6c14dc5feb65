import { randomUUID } from 'node:crypto';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { runTransaction } from '../database/transaction.ts';
import { defineCache, defineCachedValue } from './cache.ts';

const server = await startTestServer({ features: [] });
afterAll(server.close);

function createPriceCache() {
  const load = vi.fn().mockResolvedValueOnce({ price: 1 }).mockResolvedValue({ price: 2 });
  return { load, cache: defineCachedValue({ name: randomUUID(), ttlMs: 3_600_000, load }) };
}

test('concurrent misses share one load', async () => {
  const { load, cache } = createPriceCache();
  await Promise.all([cache.get(server.context), cache.get(server.context)]);
  expect(load).toHaveBeenCalledOnce();
});

test('a batched cache loads concurrent misses of different keys together', async () => {
  const load = vi.fn((_context, keys: string[]) =>
    Promise.resolve(new Map(keys.map((key) => [key, key.toUpperCase()]))),
  );
  const cache = defineCache({ name: randomUUID(), ttlMs: 3_600_000, maxEntries: 10, isBatched: true, load });

  const values = await Promise.all([cache.get(server.context, 'a'), cache.get(server.context, 'b')]);
  await cache.get(server.context, 'c');

  expect(values).toEqual(['A', 'B']);
  expect(load.mock.calls.map(([, keys]) => keys)).toEqual([['a', 'b'], ['c']]);
});

test('a transaction bypasses the cache', async () => {
  const { cache } = createPriceCache();
  await cache.get(server.context);
  expect(await runTransaction(server.context, cache.get)).toEqual({ price: 2 });
});

test('an invalidation reaches another server', async () => {
  const { cache } = createPriceCache();
  const replica = await server.startReplica();
  await cache.get(replica.context);
  cache.invalidate(server.context);
  await expect.poll(() => cache.get(replica.context)).toEqual({ price: 2 });
});

test('a failed load is not cached', async () => {
  const { load, cache } = createPriceCache();
  load.mockReset().mockRejectedValueOnce(new Error('Connection lost')).mockResolvedValue({ price: 2 });
  await expect(cache.get(server.context)).rejects.toThrow('Connection lost');
  expect(await cache.get(server.context)).toEqual({ price: 2 });
});
