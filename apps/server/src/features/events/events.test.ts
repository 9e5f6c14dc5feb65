import { addDuration, HOUR_MS } from '@mall/core/time/durations';
import { createAddress, SAMPLE_ADDRESS } from '@mall/dev-server/fixtures/addresses';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createCoupon } from '@mall/dev-server/fixtures/coupons';
import { closeApplications, createEvent } from '@mall/dev-server/fixtures/events';
import { createClaim } from '@mall/dev-server/fixtures/order-claims';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createAfterSalesClient } from '@mall/dev-server/testing/after-sales-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';
import { auditBooks } from '../after-sales/audit/audit-books.ts';
import { getOrder, type Order } from '../orders/read-orders.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
const merchandiser = await createUser(context, { role: 'merchandiser' });
const { moveClaim, moveShipments } = await createAfterSalesClient(server);

type Member = Awaited<ReturnType<typeof createUser>>;

function sendEntry(member: Member, event: { id: string }, body = {}) {
  return server.request('POST', `/api/events/${event.id}/entries`, { as: member, body });
}

async function createApplicants(event: { id: string }, count: number, body = {}) {
  const members = [];
  for (let index = 0; index < count; index += 1) {
    const member = await createUser(context);
    const address = await createAddress(context, member);
    await sendEntry(member, event, { addressId: address.id, ...body });
    members.push(member);
  }
  return members;
}

function sendAnnouncement(event: { id: string }, kind = 'draw') {
  return server.request('POST', `/api/staff/events/${event.id}/results`, {
    as: merchandiser,
    body: { kind },
  });
}

async function closeAndAnnounce(event: { id: string }, kind = 'draw') {
  await closeApplications(context, event);
  return sendAnnouncement(event, kind);
}

async function fetchEvent(event: { id: string }, member?: Member) {
  return (await server.request('GET', `/api/events/${event.id}`, { as: member })).json();
}

function readEntries(event: { id: string }) {
  return db
    .selectFrom('eventEntries')
    .selectAll()
    .where('eventId', '=', event.id)
    .orderBy('position')
    .execute();
}

function pickEntry(entry?: { id: string }) {
  return server.request('PUT', `/api/staff/event-entries/${String(entry?.id)}/pick`, {
    as: merchandiser,
    body: { isPicked: true },
  });
}

async function listCouponHolderIds(coupon: { id: string }) {
  const copies = await db
    .selectFrom('userCoupons')
    .select('userId')
    .where('couponId', '=', coupon.id)
    .execute();
  return copies.map((copy) => copy.userId);
}

describe('applying', () => {
  test('concurrent applications of one member make one entry', async () => {
    const event = await createEvent(context);
    const member = await createUser(context);
    const responses = await Promise.all([1, 2, 3].map(() => sendEntry(member, event)));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409, 409]);
    expect(await readEntries(event)).toHaveLength(1);
  });

  test('a level that is too low is shown and refused with the same reason', async () => {
    const event = await createEvent(context, { levelRequired: 'gold' });
    const member = await createUser(context, { level: 'silver' });
    expect((await fetchEvent(event, member)).refusal).toBe('eventLevelTooLow');
    expect((await sendEntry(member, event)).json().code).toBe('eventLevelTooLow');
  });

  test('the deadline itself is too late', async () => {
    const event = await createEvent(context, { applyUntil: context.clock.now() });
    expect((await sendEntry(await createUser(context), event)).json().code).toBe('eventNotOpen');
  });

  test('an event is hidden until it opens', async () => {
    const event = await createEvent(context, { opensAt: addDuration(context.clock.now(), HOUR_MS) });
    expect((await fetchEvent(event)).code).toBe('notFound');
  });

  test('a coupon on entry goes to each applicant', async () => {
    const coupon = await createCoupon(context, { source: 'event' });
    await createApplicants(await createEvent(context, { couponId: coupon.id, couponTiming: 'entry' }), 2);
    expect(await listCouponHolderIds(coupon)).toHaveLength(2);
  });

  test('an exhausted coupon on entry is named only to the member who got it', async () => {
    const coupon = await createCoupon(context, { source: 'event', totalLimit: 1 });
    const event = await createEvent(context, { couponId: coupon.id, couponTiming: 'entry' });
    const [firstApplicant, secondApplicant] = await createApplicants(event, 2);
    expect((await fetchEvent(event, firstApplicant)).couponName).toBe(coupon.name);
    expect((await fetchEvent(event, secondApplicant)).couponName).toBeNull();
    expect((await fetchEvent(event)).couponName).toBeNull();
  });

  test('a member lists only their own entries', async () => {
    const event = await createEvent(context);
    const [member] = await createApplicants(event, 2);
    const { items } = (await server.request('GET', '/api/event-entries', { as: member })).json();
    expect(items).toMatchObject([{ id: event.id, entryStatus: 'applied' }]);
  });
});

describe('results', () => {
  test('cannot be announced before the deadline', async () => {
    expect((await sendAnnouncement(await createEvent(context))).json().code).toBe('eventStillOpen');
  });

  test('concurrent draws select as many members as the capacity, once', async () => {
    const event = await createEvent(context, { capacity: 2 });
    await createApplicants(event, 5);
    const responses = await Promise.all([closeAndAnnounce(event), closeAndAnnounce(event)]);
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409]);
    expect((await fetchEvent(event)).winnerNames).toEqual(['김*샵', '김*샵']);
  });

  test('staff cannot pick beyond the capacity', async () => {
    const event = await createEvent(context, { capacity: 2 });
    await createApplicants(event, 3);
    const responses = await Promise.all((await readEntries(event)).map(pickEntry));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 204, 409]);
  });

  test('a coupon on selection goes only to the picked member', async () => {
    const coupon = await createCoupon(context, { source: 'event' });
    const event = await createEvent(context, { capacity: 2, couponId: coupon.id });
    await createApplicants(event, 3);
    const [, entry] = await readEntries(event);
    await pickEntry(entry);
    await closeAndAnnounce(event, 'selection');
    expect(await listCouponHolderIds(coupon)).toEqual([entry?.userId]);
  });

  test.for([{ totalLimit: 1 }, { validTo: context.clock.now() }])(
    'are not announced when a coupon with %j cannot go to every winner',
    async (terms) => {
      const coupon = await createCoupon(context, { source: 'event', ...terms });
      const event = await createEvent(context, { capacity: 2, couponId: coupon.id });
      await createApplicants(event, 2);
      expect((await closeAndAnnounce(event)).json().code).toBe('eventCouponUnavailable');
      expect(await readEntries(event)).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    },
  );

  test('every applicant is notified of their result', async () => {
    const event = await createEvent(context);
    await createApplicants(event, 3);
    await closeAndAnnounce(event);
    await server.runQueuedJobs();
    const notices = await db
      .selectFrom('notifications')
      .select('message')
      .where('targetId', '=', event.id)
      .execute();
    expect(notices.map((notice) => notice.message).sort()).toEqual([
      'eventNotSelected',
      'eventNotSelected',
      'eventSelected',
    ]);
  });
});

describe('an experience group', () => {
  async function createWinnerOrder() {
    const { id: productId } = await createProduct(context);
    const event = await createEvent(context, { productId });
    const [member] = await createApplicants(event, 1);
    await closeAndAnnounce(event);
    const order = await getOrder(context, member.id, (await fetchEvent(event, member)).orderId);
    return { member, order, productId };
  }

  async function deliverOrder({ shipments }: Order) {
    for (const step of ['prepare', 'ship', 'deliver'] as const) await moveShipments(shipments, step);
  }

  test("refuses another member's address", async () => {
    const event = await createEvent(context, { productId: (await createProduct(context)).id });
    const address = await createAddress(context, merchandiser);
    const response = await sendEntry(await createUser(context), event, { addressId: address.id });
    expect(response.json().fieldErrors).toMatchObject([{ path: 'addressId' }]);
  });

  test('gives a winner a paid order of 0 won for the option they chose', async () => {
    const product = await createProduct(context, { options: [{ label: 'S' }, { label: 'M' }] });
    const event = await createEvent(context, { productId: product.id });
    const [member] = await createApplicants(event, 1, { optionId: product.options[1]?.id });
    await closeAndAnnounce(event);

    const { orderId } = await fetchEvent(event, member);
    expect((await server.request('GET', `/api/orders/${orderId}`, { as: member })).json()).toMatchObject({
      status: 'paid',
      total: 0,
      address: SAMPLE_ADDRESS,
      shipments: [{ lines: [{ optionLabel: 'M', qty: 1 }] }],
    });
    expect(await auditBooks(context)).toEqual([]);
  });

  test("marks a winner's review as sponsored", async () => {
    const { member, order, productId } = await createWinnerOrder();
    await deliverOrder(order);
    await server.request('POST', `/api/review-lines/${order.shipments[0].lines[0].id}/review`, {
      as: member,
      body: { rating: 5, text: '체험단으로 받아 잘 써 보았어요.', photoIds: [] },
    });
    const response = await server.request('GET', `/api/products/${productId}/reviews`);
    expect(response.json().items).toMatchObject([{ text: '[협찬] 체험단으로 받아 잘 써 보았어요.' }]);
  });

  test('keeps the books balanced when a winner returns the product', async () => {
    const { member, order } = await createWinnerOrder();
    await deliverOrder(order);
    const claim = await createClaim(context, order, { kind: 'return' });
    await moveClaim(claim.id, 'receive');
    await moveClaim(claim.id, 'complete', { isResellable: true });
    expect((await getOrder(context, member.id, order.id)).status).toBe('returned');
    expect(await auditBooks(context)).toEqual([]);
  });

  test('keeps the books balanced when a winner cancels the order', async () => {
    const { member, order } = await createWinnerOrder();
    await createClaim(context, order);
    expect((await getOrder(context, member.id, order.id)).status).toBe('cancelled');
    expect(await auditBooks(context)).toEqual([]);
  });

  test('erases the addresses of its entries at the announcement', async () => {
    const event = await createEvent(context, { productId: (await createProduct(context)).id });
    await createApplicants(event, 2);
    await closeAndAnnounce(event);
    expect(await readEntries(event)).toMatchObject([{ address: null }, { address: null }]);
  });

  test('announces nothing when the stock does not cover the winners', async () => {
    const product = await createProduct(context, { stock: 1 });
    const event = await createEvent(context, { productId: product.id, capacity: 2 });
    await createApplicants(event, 2);
    expect((await closeAndAnnounce(event)).json().code).toBe('eventStockShort');
    expect(await readEntries(event)).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
  });
});

describe('editing', () => {
  async function sendEdit(event: { id: string }, changes: object) {
    const response = await server.request('PUT', `/api/staff/events/${event.id}`, {
      as: merchandiser,
      body: { ...event, ...changes },
    });
    return response.json();
  }

  test('a stale version is refused', async () => {
    const event = await createEvent(context);
    expect(await sendEdit(event, { title: 'First' })).toMatchObject({ title: 'First', version: 2 });
    expect((await sendEdit(event, { title: 'Second' })).code).toBe('versionConflict');
  });

  test('the prize cannot change after the first entry', async () => {
    const event = await createEvent(context);
    await createApplicants(event, 1);
    const coupon = await createCoupon(context, { source: 'event' });
    expect((await sendEdit(event, { couponId: coupon.id })).code).toBe('eventHasEntries');
  });
});
