import { setImmediate } from 'node:timers/promises';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../database/transaction.ts';
import { batchLoads } from './batch-loads.ts';

const { context, close } = await startTestServer({ features: [] });
afterAll(close);

const loadKeys = batchLoads((_context, keys) => Promise.resolve(keys));

test('calls of successive event-loop turns share one load', async () => {
  const firstResult = loadKeys(context, ['a']);
  await setImmediate();
  await loadKeys(context, ['b']);
  expect(await firstResult).toEqual(['a', 'b']);
});

test('a call does not join a load that has already started', async () => {
  const started = Promise.withResolvers();
  const finished = Promise.withResolvers();
  const loadSlowly = batchLoads((_context, keys) => {
    started.resolve();
    return finished.promise.then(() => keys);
  });

  const firstResult = loadSlowly(context, ['a']);
  await started.promise;
  const secondResult = loadSlowly(context, ['b']);
  finished.resolve();

  expect(await Promise.all([firstResult, secondResult])).toEqual([['a'], ['b']]);
});

test("a transaction's call is not merged with others", async () => {
  const results = await runTransaction(context, (tx) =>
    Promise.all([loadKeys(context, ['a']), loadKeys(tx, ['b'])]),
  );
  expect(results).toEqual([['a'], ['b']]);
});
