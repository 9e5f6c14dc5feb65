import { isClaimOpen, isClaimVoid } from '@mall/core/order-claims/claim-machine';
import { computeRefund } from '@mall/core/order-claims/compute-refund';
import { reviseRefund } from '@mall/core/order-claims/revise-refund';
import { difference, partition } from 'es-toolkit';
import type { TransactionContext } from '../../platform/context.ts';
import { notifyMember } from '../notifications/notify.ts';
import { getClaimTitle, getUnitKey, type Claim, type ClaimableOrder } from './claimable-order.ts';

// A refund is priced as if every earlier return will be completed, but an open one can still be withdrawn or rejected.

function listClaimedUnits(order: ClaimableOrder, claims: Claim[]) {
  const unitKeys = new Set(claims.flatMap((claim) => claim.units.map(getUnitKey)));
  return order.units.filter((unit) => unitKeys.has(getUnitKey(unit)));
}

/** Lists the open returns without which `claim` would not give back a deduction or a shipping fee. */
export function listPrerequisiteReturns(order: ClaimableOrder, claim: Claim): Claim[] {
  const credits = claim.adjustments.filter(({ amountWon }) => amountWon > 0);
  const creditSourceIds = new Set(credits.map(({ sourceId }) => sourceId));
  return order.claims
    .filter(
      ({ kind, status, position }) => kind === 'return' && isClaimOpen(status) && position < claim.position,
    )
    .filter(
      (earlier) =>
        earlier.adjustments.some(
          ({ sourceId, amountWon }) => amountWon < 0 && creditSourceIds.has(sourceId),
        ) || listClaimedUnits(order, [earlier]).some(({ shipmentId }) => creditSourceIds.has(shipmentId)),
    );
}

export function listAwaitingClaimIds(order: ClaimableOrder): string[] {
  return order.claims
    .filter((claim) => isClaimOpen(claim.status) && listPrerequisiteReturns(order, claim).length > 0)
    .map(({ id }) => id);
}

/** Stores and returns `claim` as it is priced after `precedingClaims`. */
async function reviseClaim(
  tx: TransactionContext,
  order: ClaimableOrder,
  claim: Claim,
  precedingClaims: Claim[],
): Promise<Claim> {
  const remainingOrder = {
    ...order,
    units: difference(order.units, listClaimedUnits(order, precedingClaims)),
    adjustments: precedingClaims.flatMap(({ adjustments }) => adjustments),
  };
  const recomputed = computeRefund(remainingOrder, { ...claim, units: listClaimedUnits(order, [claim]) });
  const refund = reviseRefund(claim.adjustments, recomputed);
  if (refund.adjustments.length === claim.adjustments.length) return claim;

  const { refundWon } = refund;
  const adjustments = refund.adjustments.map((adjustment) => ({ ...adjustment, claimId: claim.id }));
  await tx.db.updateTable('orderClaims').set({ refundWon }).where('id', '=', claim.id).execute();
  await tx.db.deleteFrom('orderClaimAdjustments').where('claimId', '=', claim.id).execute();
  if (adjustments.length > 0) await tx.db.insertInto('orderClaimAdjustments').values(adjustments).execute();
  const params = { title: getClaimTitle(claim), refundWon };
  await notifyMember(tx, order.userId, { message: 'refundRevised', id: order.id, params });
  return { ...claim, refundWon, adjustments };
}

/** Revises the unpaid refunds that were priced while `voidedClaim` was open. */
export async function reviseLaterClaims(
  tx: TransactionContext,
  order: ClaimableOrder,
  voidedClaim: Claim,
): Promise<void> {
  const [laterClaims, precedingClaims] = partition(
    order.claims.filter(
      ({ id, kind, status }) => id !== voidedClaim.id && kind !== 'exchange' && !isClaimVoid(status),
    ),
    ({ position, status }) => position > voidedClaim.position && isClaimOpen(status),
  );
  for (const claim of laterClaims) precedingClaims.push(await reviseClaim(tx, order, claim, precedingClaims));
}
