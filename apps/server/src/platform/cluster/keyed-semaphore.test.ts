import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createKeyedSemaphore } from './keyed-semaphore.ts';

/** Runs one task for each list of keys, and returns the most that ran at a time. */
async function measureConcurrency(permitCount: number, keyLists: string[][]): Promise<number> {
  const { runTask } = createKeyedSemaphore(permitCount);
  let runningCount = 0;
  async function countRunningTasks() {
    runningCount += 1;
    const observedCount = runningCount;
    await setImmediate();
    runningCount -= 1;
    return observedCount;
  }
  return Math.max(...(await Promise.all(keyLists.map((keys) => runTask(keys, countRunningTasks)))));
}

test('tasks of one key are limited to permitCount', async () => {
  expect(await measureConcurrency(2, [['a'], ['a'], ['a'], ['a'], ['a']])).toBe(2);
});

test('tasks of different keys do not wait for each other', async () => {
  expect(await measureConcurrency(1, [['a'], ['b'], ['c']])).toBe(3);
});

test('keys in opposite orders, or repeated, do not deadlock', async () => {
  expect(
    await measureConcurrency(1, [
      ['a', 'b'],
      ['b', 'a'],
      ['a', 'a'],
    ]),
  ).toBe(1);
});

test('a failed task releases its permit', async () => {
  const { runTask } = createKeyedSemaphore(1);
  await expect(runTask(['a'], () => Promise.reject(new Error('Failed')))).rejects.toThrow('Failed');

  expect(await runTask(['a'], () => Promise.resolve('done'))).toBe('done');
});
