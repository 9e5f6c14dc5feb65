import { Semaphore } from 'es-toolkit';

/** Lets at most `permitCount` tasks of this process run at a time for each key. The others wait in arrival order. */
export function createKeyedSemaphore(permitCount: number) {
  const semaphores = new Map<string, Semaphore>();

  async function acquirePermit(key: string): Promise<() => void> {
    const semaphore = semaphores.get(key) ?? new Semaphore(permitCount);
    semaphores.set(key, semaphore);
    await semaphore.acquire();
    return function releasePermit() {
      semaphore.release();
      if (semaphore.available === permitCount) semaphores.delete(key);
    };
  }

  /** Permits are acquired in key order, so tasks with overlapping `keys` cannot deadlock. */
  async function runTask<Result>(keys: readonly string[], task: () => Promise<Result>): Promise<Result> {
    using permits = new DisposableStack();
    for (const key of new Set(keys.toSorted())) permits.defer(await acquirePermit(key));
    return await task();
  }

  return { runTask };
}
