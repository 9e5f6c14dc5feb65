import { createProduct, createSeller } from '@mall/dev-server/fixtures/catalog';
import { createHeldCoupon } from '@mall/dev-server/fixtures/coupons';
import { buildClaimSelection } from '@mall/dev-server/fixtures/order-claims';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { createClaimScenario } from '@mall/dev-server/testing/claim-scenario';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { auditBooks } from './audit/audit-books.ts';

const COUPON = { appliesTo: 'cart', value: 10_000, minOrder: 50_000 } as const;

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
const { listCharges } = createCheckoutClient(server);
const { arrangeOrder, getOrder, listRefunds, moveClaim, moveShipments, sendClaim, withdrawClaim } =
  await createClaimScenario(server);

afterEach(async () => {
  expect(await auditBooks(context)).toEqual([]);
});

async function completeReturn(claimId: string) {
  await moveClaim(claimId, 'receive');
  await moveClaim(claimId, 'complete', { isResellable: true });
}

function rejectReturn(claimId: string) {
  return moveClaim(claimId, 'reject', { reason: '사용 흔적이 있어요' });
}

describe('a return that follows an open return', () => {
  /** Requests a return of the first line, and then one of the second. */
  async function arrangeReturns(prices: number[]) {
    const { member, order, claimUnits, selectUnitOfLine } = await arrangeOrder(prices, {
      coupon: COUPON,
      status: 'delivered',
    });
    const earlier = await claimUnits({ kind: 'return', lines: selectUnitOfLine(0) });
    const later = await claimUnits({ kind: 'return', lines: selectUnitOfLine(1) });
    return { member, order, earlier, later };
  }

  test('is shown as provisional', async () => {
    const { member, order } = await arrangeReturns([15_000, 45_000]);
    expect((await getOrder(member, order.id)).claims).toMatchObject([
      { refundWon: 29_000, isProvisional: true },
      { refundWon: 2000, isProvisional: false },
    ]);
  });

  test('is paid as shown if the earlier one is rejected', async () => {
    const { order, earlier, later } = await arrangeReturns([15_000, 45_000]);
    await rejectReturn(earlier.id);
    await completeReturn(later.id);
    expect(await listRefunds(order.id)).toEqual([29_000]);
  });

  test("gives back the earlier one's deduction once that is completed", async () => {
    const { order, earlier, later } = await arrangeReturns([15_000, 45_000]);
    await completeReturn(earlier.id);
    await completeReturn(later.id);
    expect(await listRefunds(order.id)).toEqual([2000, 42_000]);
  });

  test('comes to the same total if it is paid first', async () => {
    const { order, earlier, later } = await arrangeReturns([15_000, 45_000]);
    await completeReturn(later.id);
    await completeReturn(earlier.id);
    expect(await listRefunds(order.id)).toEqual([29_000, 2000, 13_000]);
  });

  test('is raised after it was paid, when a withdrawal restores the minimum', async () => {
    const { member, order, earlier, later } = await arrangeReturns([30_000, 30_000, 40_000]);
    await completeReturn(later.id);
    await withdrawClaim(member, earlier.id);
    await server.runQueuedJobs();
    expect(await listRefunds(order.id)).toEqual([17_000, 7000]);
    expect(await listCharges(member)).toMatchObject([{ refundedWon: 24_000 }]);
  });

  test('does not count as sent until its increase is', async () => {
    const { member, order, earlier, later } = await arrangeReturns([30_000, 30_000, 40_000]);
    const getSentAt = async () => (await getOrder(member, order.id)).claims[0]?.refundSentAt;
    await completeReturn(later.id);
    await server.runQueuedJobs();
    await rejectReturn(earlier.id);
    expect(await getSentAt()).toBeNull();
    await server.runQueuedJobs();
    expect(await getSentAt()).toEqual(expect.any(String));
  });

  test('is raised with a notice to the member', async () => {
    const { member, earlier } = await arrangeReturns([15_000, 45_000]);
    await completeReturn(earlier.id);
    const notices = await db
      .selectFrom('notifications')
      .select('params')
      .where('userId', '=', member.id)
      .where('message', '=', 'refundRevised')
      .execute();
    expect(notices).toMatchObject([{ params: { refundWon: 42_000 } }]);
  });
});

describe("cancellations that follow another shipment's open return", () => {
  /** Two shipments of 2 × 14,000, each with a fee. The first is under return; the second is cancelled unit by unit. */
  async function arrangeCancellations() {
    const member = await createUser(context);
    await createHeldCoupon(context, member.id, COUPON);
    const lines = await Promise.all(
      range(2).map(async () => {
        const { id: sellerId } = await createSeller(context);
        return { productId: (await createProduct(context, { salePrice: 14_000, sellerId })).id, qty: 2 };
      }),
    );
    const order = await createOrder(context, member, lines);
    const delivered = { ...order, shipments: order.shipments.slice(0, 1) };
    for (const event of ['prepare', 'ship', 'deliver'] as const) {
      await moveShipments(delivered.shipments, event);
    }
    const returnSelection = buildClaimSelection(delivered, { kind: 'return', cause: 'faulty' });
    const openReturn = await sendClaim(member, order.id, returnSelection);

    const unitLines = buildClaimSelection(order)
      .lines.slice(1)
      .map((line) => ({ ...line, qty: 1 }));
    const unitSelection = buildClaimSelection(order, { lines: unitLines });
    await sendClaim(member, order.id, unitSelection);
    await sendClaim(member, order.id, unitSelection);
    return { order, openReturn };
  }

  test('are refunded at once', async () => {
    const { order } = await arrangeCancellations();
    expect(await listRefunds(order.id)).toEqual([4000, 4000]);
  });

  test('lose the coupon once and get their shipping fee back if the return is rejected', async () => {
    const { order, openReturn } = await arrangeCancellations();
    await rejectReturn(openReturn.id);
    expect(await listRefunds(order.id)).toEqual([4000, 4000, 13_000]);
  });
});
