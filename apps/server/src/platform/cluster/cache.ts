import { chunk, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { batchLoads, type Loader } from './batch-loads.ts';
import { defineServerState } from './server-state.ts';

const KEYS_PER_MESSAGE = 100;

interface CacheOptions<Value> {
  name: string;
  /** Bounds staleness when a process dies between a commit and its invalidation. */
  ttlMs: number;
  maxEntries: number;
  /** Loads the misses of concurrent requests together. Set it only where one key cannot make `load` throw. */
  isBatched?: boolean;
  load: Loader<Map<string, Value>>;
}

const getInvalidations = defineServerState(() => ({ count: 0 }));

/** Grows whenever any cache of this process is invalidated. What was computed from the caches before that is stale. */
export function getInvalidationCount(context: Context): number {
  return getInvalidations(context).count;
}

/**
 * An in-memory cache that all processes invalidate together. Concurrent misses share one load.
 * A transaction bypasses it, so nothing is charged from a cached value and nothing uncommitted is cached.
 */
export function defineCache<Value>({ name, ttlMs, maxEntries, isBatched, load }: CacheOptions<Value>) {
  const loadMisses = isBatched ? batchLoads(load) : load;
  const channel = { name: `cache:${name}`, schema: z.array(z.string()).or(z.literal('all')) };

  const getEntries = defineServerState((bus) => {
    const entries = new LRUCache<string, Promise<Value | undefined>>({ max: maxEntries, ttl: ttlMs });
    function deleteEntries(keys: string[] | 'all') {
      getInvalidations({ bus }).count += 1;
      if (keys === 'all') entries.clear();
      else for (const key of keys) entries.delete(key);
    }
    bus.subscribe(channel, deleteEntries);
    bus.onReconnect(() => {
      deleteEntries('all');
    });
    return entries;
  });

  /** Returns the entry of each key, having started one load for those that had none. */
  function findOrLoadEntries(context: Context, keys: string[]): Promise<Value | undefined>[] {
    const entries = getEntries(context);
    const cachedEntries = keys.map((key) => entries.get(key));
    if (cachedEntries.every((entry) => entry !== undefined)) return cachedEntries;

    const missingKeys = uniq(keys.filter((_key, index) => !cachedEntries[index]));
    const loading = loadMisses(context, missingKeys).catch((error: unknown) => {
      for (const key of missingKeys) entries.delete(key);
      throw error;
    });
    function addEntry(key: string) {
      const entry = loading.then((loaded) => loaded.get(key));
      entries.set(key, entry);
      return entry;
    }
    return keys.map((key, index) => cachedEntries[index] ?? addEntry(key));
  }

  /** Returns the values in the order of `keys`, leaving out those that do not exist. */
  async function getMany(context: Context, keys: string[]): Promise<Value[]> {
    if (context.db.isTransaction) {
      const loaded = await load(context, keys);
      return keys.map((key) => loaded.get(key)).filter((value) => value !== undefined);
    }
    const values = await Promise.all(findOrLoadEntries(context, keys));
    return values.filter((value) => value !== undefined);
  }

  function get(context: Context, key: string): Promise<Value | undefined> {
    const entry = context.db.isTransaction ? undefined : getEntries(context).get(key);
    return entry ?? getMany(context, [key]).then(([value]) => value);
  }

  /** Takes effect when the open transaction commits. */
  function invalidate(context: Context, keys: string[] | 'all'): void {
    const messages = keys === 'all' ? [keys] : chunk(keys, KEYS_PER_MESSAGE);
    context.afterCommit(() => {
      for (const message of messages) context.bus.publish(channel, message);
    });
  }

  return { get, getMany, invalidate };
}

/** A cache of a single value, such as a whole small table. */
export function defineCachedValue<Value extends object>(options: {
  name: string;
  ttlMs: number;
  load: (context: Context) => Promise<Value>;
}) {
  const { name, ttlMs } = options;
  const load = async (context: Context) => new Map([[name, await options.load(context)]]);
  const cache = defineCache<Value>({ name, ttlMs, maxEntries: 1, load });

  async function get(context: Context): Promise<Value> {
    const value = await cache.get(context, name);
    if (value === undefined) throw new Error(`Cache ${name} loaded no value`);
    return value;
  }

  function invalidate(context: Context): void {
    cache.invalidate(context, 'all');
  }

  return { get, invalidate };
}
