import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { defineServerState } from './server-state.ts';

export type Loader<Value> = (context: Context, keys: string[]) => Promise<Map<string, Value>>;

/** Merges the calls of one event-loop turn into one call of `load`. Not for use inside a transaction. */
export function batchLoads<Value>(load: Loader<Value>): Loader<Value> {
  const getBatch = defineServerState<{ keys: string[]; values?: Promise<Map<string, Value>> }>(() => ({
    keys: [],
  }));

  return (context, keys) => {
    const batch = getBatch(context);
    batch.keys.push(...keys);
    batch.values ??= setImmediate().then(() => {
      batch.values = undefined;
      return load(context, batch.keys.splice(0));
    });
    return batch.values;
  };
}
