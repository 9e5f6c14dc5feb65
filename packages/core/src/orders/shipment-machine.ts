import { setup, transition } from 'xstate';
import type { OrderStatus } from '../contract/orders.ts';

export type ShipmentEvent = 'pay' | 'prepare' | 'ship' | 'deliver' | 'cancel' | 'return';

/**
 * The legal moves of a shipment, and so of its order. `cancel` and `return` also say when some units may be
 * cancelled or returned; the shipment itself moves when its last live unit goes.
 */
const shipmentMachine = setup({ types: { events: {} as { type: ShipmentEvent } } }).createMachine({
  id: 'shipment',
  initial: 'pending',
  states: {
    pending: { on: { pay: 'paid', cancel: 'cancelled' } },
    paid: { on: { prepare: 'preparing', cancel: 'cancelled' } },
    preparing: { on: { ship: 'shipped', cancel: 'cancelled' } },
    shipped: { on: { deliver: 'delivered' } },
    delivered: { on: { return: 'returned' } },
    cancelled: {},
    returned: {},
  },
});

/** Returns null where `event` is not allowed in `status`. */
export function getNextShipmentStatus(status: OrderStatus, event: ShipmentEvent): OrderStatus | null {
  const snapshot = shipmentMachine.resolveState({ value: status, context: {} });
  const [next] = transition(shipmentMachine, snapshot, { type: event });
  return next.value === status ? null : next.value;
}
