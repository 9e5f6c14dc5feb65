import { expect, test } from 'vitest';
import { orderStatusSchema } from '../contract/orders.ts';
import { decodeCheckoutLines, encodeCheckoutLines } from './checkout-params.ts';
import { getOrderStatus } from './order-status.ts';
import { getShipmentDeliveryDate } from './shipment-date.ts';
import { getNextShipmentStatus } from './shipment-machine.ts';

test.each([
  ['pay', ['pending'], 'paid'],
  ['prepare', ['paid'], 'preparing'],
  ['ship', ['preparing'], 'shipped'],
  ['deliver', ['shipped'], 'delivered'],
  ['cancel', ['pending', 'paid', 'preparing'], 'cancelled'],
  ['return', ['delivered'], 'returned'],
] as const)('%s moves a shipment only from %j, to %s', (event, sources, target) => {
  const moves = orderStatusSchema.options.map((status) => [status, getNextShipmentStatus(status, event)]);
  expect(moves.filter(([, nextStatus]) => nextStatus)).toEqual(sources.map((source) => [source, target]));
});

test.each([
  [['delivered', 'preparing'], 'preparing'],
  [['cancelled', 'shipped'], 'shipped'],
  [['returned', 'delivered'], 'delivered'],
  [['cancelled', 'returned'], 'returned'],
  [['cancelled', 'cancelled'], 'cancelled'],
] as const)('an order with shipments %j is %s', (shipmentStatuses, expectedStatus) => {
  expect(getOrderStatus(shipmentStatuses)).toBe(expectedStatus);
});

const monday = new Date('2027-01-11T10:00:00+09:00');
const thursday = new Date('2027-01-14T10:00:00+09:00');
const fastLine = { shippingType: 'fast' as const, leadDays: 2, preorderStartsAt: null };

test('a shipment arrives with its slowest line', () => {
  expect(
    getShipmentDeliveryDate([fastLine, { ...fastLine, preorderStartsAt: thursday }], monday, new Set()),
  ).toBe('2027-01-15');
});

test('a pre-order that is paid after its broadcast counts from the payment', () => {
  expect(getShipmentDeliveryDate([{ ...fastLine, preorderStartsAt: monday }], thursday, new Set())).toBe(
    '2027-01-15',
  );
});

test('checkout lines survive a link', () => {
  const lines = [
    { productId: 'p-1', optionId: null, qty: 2, broadcastId: null, liveStreamId: 'l-1' },
    { productId: 'p-2', optionId: 'o-1', qty: 99, broadcastId: 'b-1', liveStreamId: null },
  ];
  expect(decodeCheckoutLines(encodeCheckoutLines(lines))).toEqual(lines);
});
