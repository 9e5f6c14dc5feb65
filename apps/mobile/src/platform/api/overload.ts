import { getOverloadRetryDelayMs } from '@mall/core/overload-retry';
import { create } from 'zustand';

const useOverloadStore = create(() => ({ waitingRequestCount: 0 }));

function adjustWaitingRequestCount(delta: number) {
  useOverloadStore.setState((state) => ({ waitingRequestCount: state.waitingRequestCount + delta }));
}

export function isOverloaded(response: Response): boolean {
  return response.status === 503 && response.headers.has('retry-after');
}

export async function waitForRetry(response: Response): Promise<void> {
  const delayMs = getOverloadRetryDelayMs(Number(response.headers.get('retry-after')));
  adjustWaitingRequestCount(1);
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  adjustWaitingRequestCount(-1);
}

/** True while a request that the server turned away is waiting to be sent again. */
export function useIsWaitingForServer(): boolean {
  return useOverloadStore((state) => state.waitingRequestCount > 0);
}
