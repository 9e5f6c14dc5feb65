import type { OrderStatus } from '../contract/orders.ts';
import type { AttemptStatus } from '../contract/payments.ts';

export const STATUSES_UNDER_WAY = ['paid', 'preparing', 'shipped'] as const;

const STATUSES_BY_PRECEDENCE: OrderStatus[] = [
  'pending',
  'paid',
  'preparing',
  'shipped',
  'delivered',
  'returned',
];

/** That of the least advanced live shipment. With none left, the order is returned if any of it was, else cancelled. */
export function getOrderStatus(shipmentStatuses: readonly OrderStatus[]): OrderStatus {
  return STATUSES_BY_PRECEDENCE.find((status) => shipmentStatuses.includes(status)) ?? 'cancelled';
}

/** An open attempt may still be paid, so its order holds stock and coupons. */
export function isAttemptOpen(status: AttemptStatus): boolean {
  return status === 'unknown' || status === 'awaitingDeposit';
}
