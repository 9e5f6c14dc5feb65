import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { ClaimStatus } from '../contract/claim-states.ts';
import { createInputArbitrary } from '../pricing/arbitraries.ts';
import { sumAmounts } from '../pricing/discounts.ts';
import { buildCoupon, buildLine } from '../pricing/testing.ts';
import { hasRefund } from './claim-rules.ts';
import { excludeUnits, type RefundRequest } from './compute-refund.ts';
import { finalizeRefunds, quoteRefund, type RefundClaim } from './quote-refund.ts';
import { buildBoughtOrder } from './testing.ts';

interface Claim extends RefundClaim {
  shownWon: number;
  refundWon: number;
}

/** Opens and closes claims as the server does. A cancellation is completed at once, and a return stays open. */
function trackClaims(boughtOrder: ReturnType<typeof buildBoughtOrder>) {
  const claims: Claim[] = [];
  const order = { ...boughtOrder, claims };

  function openClaim({ kind, cause, units }: RefundRequest) {
    const { adjustments, refundWon } = quoteRefund(order, { kind, cause, units });
    const state = { status: kind === 'return' ? 'requested' : 'completed', position: claims.length } as const;
    if (refundWon >= 0)
      claims.push({ ...state, kind, cause, units, adjustments, refundWon, shownWon: refundWon });
    return refundWon;
  }

  function closeReturn(closedReturn: Claim, status: ClaimStatus) {
    closedReturn.status = status;
    for (const { claim, refund } of finalizeRefunds(order, closedReturn.position))
      Object.assign(claim, refund);
  }

  return { order, openClaim, closeReturn };
}

describe('45,000 + 5,000 + 1,000 with a cart coupon of 10,000 from 50,000', () => {
  function returnInTurn(skuIds: string[]) {
    const order = buildBoughtOrder({
      lines: [buildLine('A', 45_000), buildLine('B', 5000), buildLine('C', 1000)],
      coupons: [buildCoupon({ appliesTo: 'cart', value: 10_000, minOrder: 50_000 })],
    });
    const { openClaim } = trackClaims(order);
    return skuIds.map((skuId) => {
      const units = order.units.filter((unit) => unit.skuId === skuId);
      return openClaim({ kind: 'return', cause: 'changeOfMind', units });
    });
  }

  test('the second is accepted with a refund of 0 if an open return bears the deduction', () => {
    expect(returnInTurn(['A', 'B']).at(-1)).toBe(0);
  });

  test('the second is refused if the open return bears none', () => {
    expect(returnInTurn(['C', 'B']).at(-1)).toBeLessThan(0);
  });
});

describe('after any sequence of claims, completions, withdrawals and rejections', () => {
  const outcomeArbitrary = fc.constantFrom('completed', 'completed', 'withdrawn', 'rejected');
  const openingArbitrary = fc.record({
    kind: fc.constantFrom('return', 'return', 'cancellation'),
    cause: fc.constantFrom('changeOfMind', 'changeOfMind', 'faulty'),
    unitIndex: fc.nat(20),
    unitCount: fc.integer({ min: 1, max: 3 }),
  });
  const closingArbitrary = fc.record({ returnIndex: fc.nat(5), outcome: outcomeArbitrary });
  const historyArbitrary = fc.record({
    input: createInputArbitrary(4, 4),
    steps: fc.array(fc.oneof(openingArbitrary, openingArbitrary, closingArbitrary), {
      maxLength: 12,
      size: 'max',
    }),
    lastOutcome: outcomeArbitrary,
  });
  type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  /** Runs `steps`, and closes the returns that are still open with `lastOutcome`. */
  function runHistory({ input, steps, lastOutcome }: History) {
    const { order, openClaim, closeReturn } = trackClaims(buildBoughtOrder(input));
    const listOpenReturns = () => order.claims.filter(({ status }) => status === 'requested');
    for (const step of steps) {
      if ('outcome' in step) {
        const openReturns = listOpenReturns();
        const openReturn = openReturns[step.returnIndex % openReturns.length];
        if (openReturn) closeReturn(openReturn, step.outcome);
      } else {
        const claimedUnits = order.claims.filter(hasRefund).flatMap(({ units }) => units);
        const freeUnits = excludeUnits(order.units, claimedUnits);
        const units = freeUnits.slice(step.unitIndex % freeUnits.length).slice(0, step.unitCount);
        if (units.length > 0) openClaim({ ...step, units });
      }
    }
    for (const openReturn of listOpenReturns()) closeReturn(openReturn, lastOutcome);
    return { order, refundedClaims: order.claims.filter(hasRefund) };
  }

  function assertForEveryHistory(assertHistory: (history: History) => void) {
    return fc.assert(fc.property(historyArbitrary, assertHistory), { numRuns: 2000 });
  }

  test('no refund is less than was shown', async () => {
    await assertForEveryHistory((history) => {
      const { refundedClaims } = runHistory(history);
      expect(refundedClaims.filter(({ refundWon, shownWon }) => refundWon < shownWon)).toEqual([]);
    });
  });

  test('the refunds do not exceed the payment', async () => {
    await assertForEveryHistory((history) => {
      const { order, refundedClaims } = runHistory(history);
      expect(sumAmounts(refundedClaims, ({ refundWon }) => refundWon)).toBeLessThanOrEqual(order.paidWon);
    });
  });

  test('each refund is what it would be had only the completed claims been made, one at a time', async () => {
    await assertForEveryHistory((history) => {
      const { order: boughtOrder, refundedClaims } = runHistory(history);
      const { order, openClaim, closeReturn } = trackClaims(boughtOrder);
      for (const claim of refundedClaims) {
        const expectedWon = openClaim(claim);
        expect(claim.refundWon).toBe(Math.max(0, expectedWon));
        // Made alone, this claim would have been refused, so the later ones have no counterpart.
        if (expectedWon < 0) return;
        for (const openedClaim of order.claims.slice(-1)) closeReturn(openedClaim, 'completed');
      }
    });
  });
});
