import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { defineServerState } from './server-state.ts';

export type Loader<Value, Key = string> = (context: Context, keys: Key[]) => Promise<Map<Key, Value>>;

/** Merges the calls of one event-loop turn into one call of `load`. A transaction's call runs alone. */
export function batchLoads<Value, Key = string>(load: Loader<Value, Key>): Loader<Value, Key> {
  const getBatch = defineServerState<{ keys: Key[]; values?: Promise<Map<Key, Value>> }>(() => ({
    keys: [],
  }));

  return (context, keys) => {
    if (context.db.isTransaction) return load(context, keys);
    const batch = getBatch(context);
    batch.keys.push(...keys);
    batch.values ??= setImmediate().then(() => {
      batch.values = undefined;
      return load(context, batch.keys.splice(0));
    });
    return batch.values;
  };
}
