import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { defineServerState } from './server-state.ts';

export type Loader<Result, Key = string> = (context: Context, keys: Key[]) => Promise<Result>;

/** An idle process passes these turns in microseconds. The busier it is, the more calls they collect. */
const TURNS_PER_BATCH = 4;

async function waitForCalls(): Promise<void> {
  for (let turnIndex = 0; turnIndex < TURNS_PER_BATCH; turnIndex += 1) await setImmediate();
}

/**
 * Merges the calls of a few event-loop turns into one call of `load`, whose result they share. It starts after the last
 * of them, so none gets older data than a query of its own would. A transaction's call runs alone.
 */
export function batchLoads<Result, Key = string>(load: Loader<Result, Key>): Loader<Result, Key> {
  const getBatch = defineServerState<{ keys: Key[]; result?: Promise<Result> }>(() => ({
    keys: [],
  }));

  return (context, keys) => {
    if (context.db.isTransaction) return load(context, keys);
    const batch = getBatch(context);
    batch.keys.push(...keys);
    batch.result ??= waitForCalls().then(() => {
      batch.result = undefined;
      return load(context, batch.keys.splice(0));
    });
    return batch.result;
  };
}
