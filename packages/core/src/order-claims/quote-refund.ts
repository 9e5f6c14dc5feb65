// A refund depends on the claims before it, but an open return can still be withdrawn or rejected. So a refund that
// follows one is provisional: it is the lowest that any outcome gives, and can only rise when the return closes.
import type { ClaimKind, ClaimStatus } from '../contract/claim-states.ts';
import type { Refund, RefundAdjustment } from '../contract/order-claims.ts';
import { sumAmounts } from '../pricing/discounts.ts';
import { isClaimOpen } from './claim-machine.ts';
import { hasRefund } from './claim-rules.ts';
import { computeRefund, excludeUnits, type RefundableOrder, type RefundRequest } from './compute-refund.ts';

interface ClaimState {
  kind: ClaimKind;
  status: ClaimStatus;
  /** Ascends in the order that an order's claims were made. */
  position: number;
}

export interface RefundClaim extends ClaimState, RefundRequest {
  adjustments: readonly RefundAdjustment[];
}

/** An order with all the units that were bought, and its claims, oldest first. */
export interface ClaimedOrder<Claim extends RefundClaim = RefundClaim> extends Pick<
  RefundableOrder,
  'units' | 'shipments' | 'discounts'
> {
  claims: readonly Claim[];
}

/** Infinity where no return is open. */
function getFirstOpenReturnPosition(claims: readonly ClaimState[]): number {
  const openReturns = claims.filter(({ kind, status }) => kind === 'return' && isClaimOpen(status));
  return Math.min(...openReturns.map(({ position }) => position));
}

export function isRefundProvisional(claim: ClaimState, claims: readonly ClaimState[]): boolean {
  return hasRefund(claim) && claim.position > getFirstOpenReturnPosition(claims);
}

function applyClaims(
  order: RefundableOrder,
  claims: readonly Pick<RefundClaim, 'units' | 'adjustments'>[],
): RefundableOrder {
  const claimedUnits = claims.flatMap(({ units }) => units);
  return {
    ...order,
    units: excludeUnits(order.units, claimedUnits),
    adjustments: [...order.adjustments, ...claims.flatMap(({ adjustments }) => adjustments)],
  };
}

/** Returns what the claims before `position` leave of the order, and the claims with a refund from there on. */
function splitAtPosition<Claim extends RefundClaim>(order: ClaimedOrder<Claim>, position: number) {
  const claims = order.claims.filter(hasRefund);
  const earlierClaims = claims.filter((claim) => claim.position < position);
  return {
    settledOrder: applyClaims({ ...order, adjustments: [] }, earlierClaims),
    laterClaims: claims.slice(earlierClaims.length),
  };
}

/** Reduces the deductions of `refund` until it is not negative. */
function capDeductions(refund: Refund): Refund {
  const adjustments = refund.adjustments.filter(({ amountWon }) => amountWon > 0);
  let refundWon = refund.goodsWon + sumAmounts(adjustments, ({ amountWon }) => amountWon);
  for (const deduction of refund.adjustments.filter(({ amountWon }) => amountWon < 0)) {
    const deductedWon = Math.min(-deduction.amountWon, refundWon);
    if (deductedWon > 0) adjustments.push({ ...deduction, amountWon: -deductedWon });
    refundWon -= deductedWon;
  }
  return { ...refund, adjustments, refundWon };
}

/** Prices each of `claims` as if those before it are completed. They were accepted, so none can be refused. */
function repriceClaims<Claim extends RefundClaim>(order: RefundableOrder, claims: readonly Claim[]) {
  let remainingOrder = order;
  const revisions: { claim: Claim; refund: Refund }[] = [];
  for (const claim of claims) {
    const refund = capDeductions(computeRefund(remainingOrder, claim));
    revisions.push({ claim, refund });
    remainingOrder = applyClaims(remainingOrder, [{ units: claim.units, adjustments: refund.adjustments }]);
  }
  return { revisions, remainingOrder };
}

/** The refund of a new claim. It is negative only if it would be even with every open return completed. */
export function quoteRefund(order: ClaimedOrder, request: RefundRequest): Refund {
  const { settledOrder, laterClaims } = splitAtPosition(order, getFirstOpenReturnPosition(order.claims));
  const unsettledUnits = laterClaims.flatMap(({ units }) => units);
  const lowestRefund = computeRefund(settledOrder, request, unsettledUnits);
  if (lowestRefund.refundWon >= 0) return lowestRefund;

  const expectedRefund = computeRefund(repriceClaims(settledOrder, laterClaims).remainingOrder, request);
  return expectedRefund.refundWon < 0 ? expectedRefund : capDeductions(lowestRefund);
}

/** The final refund of each claim that was provisional until the return at `closedPosition` closed. */
export function finalizeRefunds<Claim extends RefundClaim>(
  order: ClaimedOrder<Claim>,
  closedPosition: number,
) {
  const { settledOrder, laterClaims } = splitAtPosition(order, closedPosition + 1);
  const openPosition = getFirstOpenReturnPosition(order.claims);
  const finalClaims = laterClaims.filter(({ position }) => position <= openPosition);
  return repriceClaims(settledOrder, finalClaims).revisions;
}
