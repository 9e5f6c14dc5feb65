import type { ClaimKind } from '@mall/core/contract/claim-states';
import { isClaimKindAllowed, isHoldingUnits, isReturnWindowOpen } from '@mall/core/order-claims/claim-rules';
import { listHeldLines } from '@mall/core/order-claims/held-lines';
import { sumAmounts } from '@mall/core/pricing/discounts';
import { getServerNow } from '../../platform/api';
import type { Order } from '../orders/queries';

export type Shipment = Order['shipments'][number];
export type OrderLine = Shipment['lines'][number];
export type Claim = Order['claims'][number];
export type ClaimableLine = OrderLine & { shipment: Shipment };

/** The shipment's lines after exchanges, without their cancelled and returned units. */
export function listLiveLines(order: Order, shipment: Shipment): OrderLine[] {
  return shipment.lines.flatMap((line) =>
    listHeldLines(
      line,
      order.claims,
      ({ kind, status }) => kind === 'cancellation' || (kind === 'return' && status === 'completed'),
    ),
  );
}

/** A claim names a line and not an option, so a partly exchanged line is one choice with every label. */
function getUnclaimedLine(order: Order, line: OrderLine): OrderLine {
  const heldLines = listHeldLines(line, order.claims, isHoldingUnits);
  return {
    ...line,
    optionLabel: line.optionLabel && heldLines.map(({ optionLabel }) => optionLabel).join(', '),
    qty: sumAmounts(heldLines, ({ qty }) => qty),
  };
}

/** Each `qty` is the most that a claim of `kind` can take now. */
export function listClaimableLines(order: Order, kind: ClaimKind): ClaimableLine[] {
  return order.shipments
    .filter(({ status }) => isClaimKindAllowed(kind, status))
    .filter(
      ({ deliveredAt }) =>
        !deliveredAt || isReturnWindowOpen(new Date(deliveredAt), 'faulty', getServerNow()),
    )
    .flatMap((shipment) => shipment.lines.map((line) => ({ ...getUnclaimedLine(order, line), shipment })))
    .filter(({ qty }) => qty > 0);
}

export function hasClaimableLines(order: Order, kind: ClaimKind): boolean {
  return listClaimableLines(order, kind).length > 0;
}
