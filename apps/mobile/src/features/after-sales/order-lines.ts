import type { ClaimKind } from '@mall/core/contract/claim-states';
import { isClaimKindAllowed, isHoldingUnits, isReturnWindowOpen } from '@mall/core/order-claims/claim-rules';
import { sumAmounts } from '@mall/core/pricing/discounts';
import { getServerNow } from '../../platform/api';
import type { Order } from '../orders/queries';

export type Shipment = Order['shipments'][number];
export type OrderLine = Shipment['lines'][number];
export type Claim = Order['claims'][number];
export type ClaimableLine = OrderLine & { shipment: Shipment };

function subtractClaimedUnits(lines: OrderLine[], claims: Claim[]): OrderLine[] {
  const claimLines = claims.flatMap((claim) => claim.lines);
  return lines
    .map((line) => {
      const claimedQty = sumAmounts(claimLines, ({ lineId, qty }) => (lineId === line.id ? qty : 0));
      return { ...line, qty: line.qty - claimedQty };
    })
    .filter((line) => line.qty > 0);
}

/** The shipment's lines without their cancelled and returned units. */
export function listLiveLines(order: Order, shipment: Shipment): OrderLine[] {
  const removingClaims = order.claims.filter(
    ({ kind, status }) => kind === 'cancellation' || (kind === 'return' && status === 'completed'),
  );
  return subtractClaimedUnits(shipment.lines, removingClaims);
}

/** Each `qty` is the most that a claim of `kind` can take now. */
export function listClaimableLines(order: Order, kind: ClaimKind): ClaimableLine[] {
  const holdingClaims = order.claims.filter(isHoldingUnits);
  return order.shipments
    .filter(({ status }) => isClaimKindAllowed(kind, status))
    .filter(
      ({ deliveredAt }) =>
        !deliveredAt || isReturnWindowOpen(new Date(deliveredAt), 'faulty', getServerNow()),
    )
    .flatMap((shipment) =>
      subtractClaimedUnits(shipment.lines, holdingClaims).map((line) => ({ ...line, shipment })),
    );
}

export function hasClaimableLines(order: Order, kind: ClaimKind): boolean {
  return listClaimableLines(order, kind).length > 0;
}
