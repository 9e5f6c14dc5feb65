import type { ClaimKind, ClaimStatus } from '../contract/claim-states.ts';
import type { ClaimCause } from '../contract/order-claims.ts';
import type { OrderStatus } from '../contract/orders.ts';
import { getNextShipmentStatus } from '../orders/shipment-machine.ts';
import { CHANGE_OF_MIND_DAYS, FAULTY_GOODS_MONTHS } from '../returns/return-terms.ts';
import { addDays, getKstDay, getKstMonthStart, getKstParts, type Day } from '../time/kst.ts';
import { isClaimVoid } from './claim-machine.ts';

export const REFUND_DUE_BUSINESS_DAYS = 3;

/** The last KST day to ask for a return or an exchange. The day of delivery does not count. */
export function getLastReturnDay(deliveredAt: Date, cause: ClaimCause): Day {
  if (cause === 'changeOfMind') return addDays(getKstDay(deliveredAt), CHANGE_OF_MIND_DAYS);

  const monthStart = getKstDay(getKstMonthStart(deliveredAt, FAULTY_GOODS_MONTHS));
  const monthEnd = addDays(getKstDay(getKstMonthStart(deliveredAt, FAULTY_GOODS_MONTHS + 1)), -1);
  const sameDayOfMonth = addDays(monthStart, getKstParts(deliveredAt).day - 1);
  return sameDayOfMonth < monthEnd ? sameDayOfMonth : monthEnd;
}

export function isReturnWindowOpen(deliveredAt: Date, cause: ClaimCause, now: Date): boolean {
  return getKstDay(now) <= getLastReturnDay(deliveredAt, cause);
}

/** An unpaid order has nothing to refund, so it is cancelled through its payment attempt instead. */
export function isClaimKindAllowed(kind: ClaimKind, shipmentStatus: OrderStatus): boolean {
  const event = kind === 'cancellation' ? 'cancel' : 'return';
  return shipmentStatus !== 'pending' && getNextShipmentStatus(shipmentStatus, event) !== null;
}

/** Nobody inspects a cancellation, so only staff may put one down to the seller. */
export function listClaimCauses(kind: ClaimKind, { isStaff }: { isStaff: boolean }): ClaimCause[] {
  if (kind !== 'cancellation') return ['changeOfMind', 'faulty', 'notAsDescribed'];
  return isStaff ? ['changeOfMind', 'unavailable'] : ['changeOfMind'];
}

/** Whether the claim keeps its units from being claimed again. An exchange's replacement can be. */
export function isHoldingUnits({ kind, status }: { kind: ClaimKind; status: ClaimStatus }): boolean {
  return !isClaimVoid(status) && !(kind === 'exchange' && status === 'completed');
}

export function hasRefund({ kind, status }: { kind: ClaimKind; status: ClaimStatus }): boolean {
  return kind !== 'exchange' && !isClaimVoid(status);
}

/** The order has one address, so it is fixed once any shipment has gone to its seller. */
export function isAddressChangeable(shipments: readonly { status: OrderStatus }[]): boolean {
  const liveShipments = shipments.filter(({ status }) => status !== 'cancelled');
  return (
    liveShipments.length > 0 && liveShipments.every(({ status }) => status === 'pending' || status === 'paid')
  );
}
