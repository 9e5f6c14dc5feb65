import { setup, transition } from 'xstate';
import type { ClaimStatus } from '../contract/claim-states.ts';

export type ClaimEvent = 'receive' | 'complete' | 'withdraw' | 'reject';

/** A return or an exchange starts at `requested`. A cancellation starts at `stopping` and cannot be undone. */
const claimMachine = setup({ types: { events: {} as { type: ClaimEvent } } }).createMachine({
  id: 'claim',
  initial: 'requested',
  states: {
    stopping: { on: { complete: 'completed' } },
    requested: { on: { receive: 'received', withdraw: 'withdrawn', reject: 'rejected' } },
    received: { on: { complete: 'completed', reject: 'rejected' } },
    completed: {},
    withdrawn: {},
    rejected: {},
  },
});

/** Returns null where `event` is not allowed in `status`. */
export function getNextClaimStatus(status: ClaimStatus, event: ClaimEvent): ClaimStatus | null {
  const snapshot = claimMachine.resolveState({ value: status, context: {} });
  const [next] = transition(claimMachine, snapshot, { type: event });
  return next.value === status ? null : next.value;
}

export function isClaimOpen(status: ClaimStatus): boolean {
  return status !== 'completed' && !isClaimVoid(status);
}

/** A void claim has no effect on its order. */
export function isClaimVoid(status: ClaimStatus): boolean {
  return status === 'withdrawn' || status === 'rejected';
}
