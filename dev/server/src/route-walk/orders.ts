import { addDays, getKstDay } from '@mall/core/time/kst';
import { SAMPLE_ADDRESS } from '../fixtures/addresses.ts';
import { createGiftOrder } from '../fixtures/gifts.ts';
import { buildClaimSelection, createClaim } from '../fixtures/order-claims.ts';
import { buildOrderInput, createOrder } from '../fixtures/orders.ts';
import { REASON_BODY, type Walk } from './walk.ts';

const RETURN = { kind: 'return', cause: 'faulty' } as const;

async function walkCheckout({ context, member, line, asMember }: Walk) {
  await asMember('POST /api/checkout/quote', { body: { lines: [line] } });
  const { attempt } = await asMember('POST /api/orders', {
    body: await buildOrderInput(context, member, [line]),
  });
  await asMember('POST /api/payment-attempts/{id}/confirm', {
    params: attempt,
    body: { authorization: 'approve' },
  });
  await asMember('GET /api/orders');
  await asMember('GET /api/orders/{id}', { params: { id: attempt.orderId } });
}

async function walkCancellation({ context, member, line, asMember, asStaff }: Walk) {
  const order = await createOrder(context, member, [line]);
  await asMember('PUT /api/orders/{id}/address', {
    params: order,
    body: { ...SAMPLE_ADDRESS, addressDetail: '2층' },
  });
  await asStaff('PUT /api/staff/orders/{id}/address', {
    params: order,
    body: { ...SAMPLE_ADDRESS, ...REASON_BODY },
  });

  const selection = buildClaimSelection(order);
  const { refundWon } = await asMember('POST /api/orders/{id}/refund-preview', {
    params: order,
    body: selection,
  });
  await asMember('POST /api/orders/{id}/claims', {
    params: order,
    body: { ...selection, expectedRefundWon: refundWon },
  });
}

async function walkShipping({ context, member, line, asStaff }: Walk) {
  const order = await createOrder(context, member, [line]);
  const shipmentIds = order.shipments.map(({ id }) => id);
  for (const status of ['paid', 'preparing', 'shipped']) {
    await asStaff('GET /api/staff/shipments', { variant: status, query: { status } });
  }
  const searches = { number: order.number, name: member.name, seller: order.shipments[0]?.sellerName ?? '' };
  for (const [variant, search] of Object.entries(searches))
    await asStaff('GET /api/staff/shipments', { variant, query: { search } });

  await asStaff('POST /api/staff/shipments/prepare', { body: { shipmentIds } });
  await asStaff('POST /api/staff/shipments/ship', {
    body: { shipments: shipmentIds.map((id) => ({ id, carrier: 'cj', trackingNumber: '612345678901' })) },
  });
  await asStaff('POST /api/staff/shipments/deliver', { body: { shipmentIds } });
}

async function walkReturns({ context, member, line, asMember, asStaff }: Walk) {
  const order = await createOrder(context, member, [line], { status: 'delivered' });
  await asMember('GET /api/orders/{id}/exchange-options', { params: order });
  await asStaff('GET /api/staff/orders/{id}/exchange-options', { params: order });

  const requestReturn = () => createClaim(context, order, RETURN);
  await asMember('POST /api/order-claims/{id}/withdraw', { params: await requestReturn() });
  await asStaff('POST /api/staff/order-claims/{id}/withdraw', {
    params: await requestReturn(),
    body: REASON_BODY,
  });
  await asStaff('POST /api/staff/order-claims/{id}/reject', {
    params: await requestReturn(),
    body: REASON_BODY,
  });

  const selection = buildClaimSelection(order, RETURN);
  const { refundWon } = await asStaff('POST /api/staff/orders/{id}/refund-preview', {
    params: order,
    body: selection,
  });
  const claim = await asStaff('POST /api/staff/orders/{id}/claims', {
    params: order,
    body: { ...selection, ...REASON_BODY, expectedRefundWon: refundWon },
  });
  const queries = { open: {}, completed: { status: 'completed' }, number: { search: order.number } };
  for (const [variant, query] of Object.entries(queries))
    await asStaff('GET /api/staff/order-claims', { variant, query });
  await asStaff('POST /api/staff/order-claims/{id}/receive', { params: claim });
  await asStaff('POST /api/staff/order-claims/{id}/complete', {
    params: claim,
    body: { isResellable: true },
  });
}

async function walkOrderLookup({ context, member, line, asStaff }: Walk) {
  const order = await createOrder(context, member, [line]);
  const earlierDay = addDays(getKstDay(context.clock.now()), -200);
  const queries = {
    newest: {},
    number: { search: order.number },
    serial: { search: order.number.slice(-8) },
    name: { search: member.name },
    email: { search: member.email },
    phone: { search: member.phone },
    'phone suffix': { search: member.phone.slice(-4) },
    'status and day': { status: 'delivered', from: earlierDay, to: earlierDay },
  };
  for (const [variant, query] of Object.entries(queries))
    await asStaff('GET /api/staff/orders', { variant, query });
  await asStaff('GET /api/staff/orders/{id}', { params: order });
}

async function walkGifts({ context, member, line, asGuest, asMember }: Walk) {
  const order = await createGiftOrder(context, member, [line]);
  await asMember('GET /api/gifts/sent');
  await asMember('GET /api/gifts/received');
  await asMember('GET /api/orders/{id}/gift', { params: order });
  await asGuest('GET /api/gift-links/{code}', { params: order.gift });
  await asGuest('POST /api/gift-links/{code}/address', { params: order.gift, body: SAMPLE_ADDRESS });

  const declinedOrder = await createGiftOrder(context, member, [line]);
  await asGuest('POST /api/gift-links/{code}/decline', { params: declinedOrder.gift });
}

export async function walkOrders(walk: Walk): Promise<void> {
  await walkCheckout(walk);
  await walkCancellation(walk);
  await walkShipping(walk);
  await walkReturns(walk);
  await walkOrderLookup(walk);
  await walkGifts(walk);
}
