import type { ClaimSelection } from '@mall/core/contract/order-claims';
import { isClaimKindAllowed, isReturnWindowOpen } from '@mall/core/order-claims/claim-rules';
import { quoteRefund } from '@mall/core/order-claims/quote-refund';
import { sortBy } from 'es-toolkit';
import { ApiError } from '../../platform/api-error.ts';
import { resolveClaimUnits, type ClaimableOrder, type OrderUnit } from './claimable-order.ts';

function pickUnits(order: ClaimableOrder, lines: ClaimSelection['lines']): OrderUnit[] {
  return lines.flatMap(({ lineId, qty }) => {
    const units = order.units.filter((unit) => unit.orderLineId === lineId && unit.isClaimable);
    if (units.length < qty) {
      throw new ApiError(
        'unitsNotClaimable',
        `Line ${lineId} has ${units.length} claimable units, not ${qty}`,
      );
    }
    // Units that still have the ordered option go first, so that a second exchange does not take the first one's replacement.
    return sortBy(units, [({ heldSkuId, skuId }) => Number(heldSkuId !== skuId)]).slice(0, qty);
  });
}

/** Picks the units of `selection` and computes their refund. Throws where the rules do not allow the claim. */
export function priceClaim(order: ClaimableOrder, { kind, cause, lines }: ClaimSelection, now: Date) {
  const units = pickUnits(order, lines);
  const shipments = order.shipments.filter(({ id }) => units.some((unit) => unit.shipmentId === id));
  for (const { id, status, deliveredAt } of shipments) {
    if (!isClaimKindAllowed(kind, status)) {
      throw new ApiError('shipmentMoveNotAllowed', `Shipment ${id} is ${status}, which allows no ${kind}`);
    }
    if (deliveredAt && !isReturnWindowOpen(new Date(deliveredAt), cause, now)) {
      throw new ApiError('returnWindowClosed', `The window of shipment ${id} for cause ${cause} has closed`);
    }
  }
  return { units, shipments, refund: quoteRefund(resolveClaimUnits(order), { kind, cause, units }) };
}
