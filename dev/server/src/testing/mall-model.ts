import { deepStrictEqual, ok, strictEqual } from 'node:assert/strict';
import { MAX_OPEN_TRANSFERS } from '@mall/core/bank-transfers/transfer-terms';
import type { ClaimCause } from '@mall/core/contract/order-claims';
import { addDuration, DAY_MS } from '@mall/core/time/durations';
import { countDaysBetween, getKstDay, type Day } from '@mall/core/time/kst';
import { createSession } from '@mall/server/platform/sessions/sessions';
import { sumBy } from 'es-toolkit';
import { makeDeposit } from '../fixtures/bank-transfers.ts';
import { createCardBenefit } from '../fixtures/card-benefits.ts';
import { createProduct } from '../fixtures/catalog.ts';
import { createCoupon, createHeldCoupon } from '../fixtures/coupons.ts';
import { buildOrderInput } from '../fixtures/orders.ts';
import { createUser } from '../fixtures/users.ts';
import { createAfterSalesClient } from './after-sales-client.ts';
import { createCheckoutClient } from './checkout-client.ts';
import type { TestServer } from './test-server.ts';

const INITIAL_STOCK = 1000;

const ATTEMPT_STATUSES = {
  approve: 'paid',
  loseReply: 'paid',
  decline: 'declined',
  transfer: 'awaitingDeposit',
} as const;

const SHIPMENT_STEPS = {
  paid: { event: 'prepare', nextStatus: 'preparing' },
  preparing: { event: 'ship', nextStatus: 'shipped' },
  shipped: { event: 'deliver', nextStatus: 'delivered' },
} as const;

type ClosingEvent = 'complete' | 'reject' | 'withdraw';

interface ModelOrder {
  id: string;
  attemptId: string;
  isTransfer: boolean;
  placedAt: Date;
  amountWon: number;
}

interface ModelShipment {
  id: string;
  status: 'paid' | 'preparing' | 'shipped' | 'delivered';
  movedOn: Day;
}

interface ModelLine {
  id: string;
  productId: string;
  order: ModelOrder;
  shipment: ModelShipment;
  claimableQty: number;
  /** The units that are not back in stock. */
  takenQty: number;
}

interface ModelClaim {
  id: string;
  kind: 'cancellation' | 'return';
  line: ModelLine;
  qty: number;
  refundWon: number;
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Three products in two delivery groups, with a line coupon, a cart coupon and a card benefit that have minimums. */
async function arrangeMall({ context }: TestServer) {
  const member = await createUser(context);
  const pan = await createProduct(context, { salePrice: 24_990, stock: INITIAL_STOCK });
  const lid = await createProduct(context, { salePrice: 7000, stock: INITIAL_STOCK, sellerId: pan.sellerId });
  const kettle = await createProduct(context, { salePrice: 41_300, stock: INITIAL_STOCK });
  await createCoupon(context, {
    productScope: [pan.id],
    kind: 'percent',
    value: 15,
    minOrder: 40_000,
    perUserLimit: 2,
  });
  await createHeldCoupon(context, member.id, { appliesTo: 'cart', value: 10_000, minOrder: 50_000 });
  await createCardBenefit(context, { minOrder: 60_000 });
  return { member, productIds: [pan.id, lid.id, kettle.id] };
}

/**
 * One member's dealings with the mall. Each action goes to the real server and to a small model, which predicts
 * whether it is accepted, the stock and the gateway's record. An `index` picks among whatever exists by then.
 */
export async function createMallModel(server: TestServer) {
  const { context, clock } = server;
  const checkout = createCheckoutClient(server);
  const afterSales = await createAfterSalesClient(server);
  const { member, productIds } = await arrangeMall(server);
  const orders: ModelOrder[] = [];
  const lines: ModelLine[] = [];
  const openClaims = new Set<ModelClaim>();
  const refundedClaims: ModelClaim[] = [];
  const unpaidOrders = new Set<ModelOrder>();
  const listTransferOrders = () => orders.filter((order) => order.isTransfer);
  const isRecent = (order: ModelOrder) => clock.now() < addDuration(order.placedAt, DAY_MS);
  const canOpenTransfer = () => listTransferOrders().filter(isRecent).length < MAX_OPEN_TRANSFERS;
  const getToday = () => getKstDay(clock.now());

  async function addOrder(orderId: string, isTransfer: boolean) {
    const { attemptId, total, shipments } = await afterSales.getOrder(member, orderId);
    const order = { id: orderId, attemptId, isTransfer, placedAt: clock.now(), amountWon: total };
    orders.push(order);
    if (isTransfer) unpaidOrders.add(order);
    for (const { id: shipmentId, lines: shipmentLines } of shipments) {
      const shipment: ModelShipment = { id: shipmentId, status: 'paid', movedOn: getToday() };
      for (const { id, productId, qty } of shipmentLines) {
        lines.push({ id, productId, order, shipment, claimableQty: isTransfer ? 0 : qty, takenQty: qty });
      }
    }
  }

  async function buyProducts(quantities: number[], payment: keyof typeof ATTEMPT_STATUSES) {
    const isTransfer = payment === 'transfer';
    if (isTransfer && !canOpenTransfer()) return;
    const orderLines = productIds
      .map((productId, index) => ({ productId, qty: quantities[index] ?? 0 }))
      .filter(({ qty }) => qty > 0);
    const input = await buildOrderInput(context, member, orderLines, {
      paymentMethod: isTransfer ? 'bankTransfer' : 'card',
    });
    const attempt = await checkout.payOrder(member, input, payment);
    strictEqual(attempt.status, ATTEMPT_STATUSES[payment]);
    if (payment !== 'decline') await addOrder(attempt.orderId, isTransfer);
  }

  function endTransfer(order: ModelOrder, { isPaid }: { isPaid: boolean }) {
    unpaidOrders.delete(order);
    for (const line of lines.filter((candidate) => candidate.order === order)) {
      if (isPaid) line.claimableQty = line.takenQty;
      else line.takenQty = 0;
    }
  }

  /** A wrong, late or second deposit pays for nothing. */
  async function depositMoney(index: number, surplusWon: number) {
    const order = pickItem(listTransferOrders(), index);
    if (!order) return;
    await makeDeposit(context, order.id, { amountWon: order.amountWon + surplusWon });
    if (surplusWon === 0 && unpaidOrders.has(order)) endTransfer(order, { isPaid: true });
  }

  async function cancelUnpaidOrder(index: number) {
    const order = pickItem([...unpaidOrders], index);
    if (!order) return;
    const response = await server.request('POST', `/api/orders/${order.id}/cancel-unpaid`, { as: member });
    strictEqual(response.statusCode, 204);
    endTransfer(order, { isPaid: false });
  }

  async function advanceShipment(index: number, stepCount: number) {
    const shipment = pickItem(
      lines.filter((line) => line.claimableQty > 0),
      index,
    )?.shipment;
    for (let step = 0; step < stepCount && shipment && shipment.status !== 'delivered'; step += 1) {
      const { event, nextStatus } = SHIPMENT_STEPS[shipment.status];
      strictEqual((await afterSales.moveShipments([shipment], event)).statusCode, 204);
      Object.assign(shipment, { status: nextStatus, movedOn: getToday() });
    }
  }

  function predictRefusal({ shipment }: ModelLine, cause: ClaimCause, refundWon: number) {
    if (shipment.status === 'shipped') return 'shipmentMoveNotAllowed';
    const isLate = shipment.status === 'delivered' && countDaysBetween(shipment.movedOn, getToday()) > 7;
    if (isLate && cause === 'changeOfMind') return 'returnWindowClosed';
    return refundWon < 0 ? 'deductionExceedsRefund' : undefined;
  }

  function recordRefund(claim: ModelClaim) {
    refundedClaims.push(claim);
    claim.line.takenQty -= claim.qty;
    openClaims.delete(claim);
  }

  /** Closing a return may raise the other refunds of its order, but never lower them. */
  async function readRevisedRefunds(order: ModelOrder) {
    const { claims: shownClaims } = await afterSales.getOrder(member, order.id);
    for (const { id, refundWon } of shownClaims) {
      const claim = [...openClaims, ...refundedClaims].find((candidate) => candidate.id === id);
      if (!claim) continue;
      ok(
        refundWon >= claim.refundWon,
        `The refund of claim ${id} fell from ${claim.refundWon} to ${refundWon}`,
      );
      claim.refundWon = refundWon;
    }
  }

  /** Returns the units if they are delivered, and otherwise cancels them. */
  async function claimUnits(index: number, maxQty: number, returnCause: ClaimCause) {
    const line = pickItem(
      lines.filter(({ claimableQty }) => claimableQty > 0),
      index,
    );
    if (!line) return;
    const qty = Math.min(maxQty, line.claimableQty);
    const kind = line.shipment.status === 'delivered' ? 'return' : 'cancellation';
    const cause = kind === 'return' ? returnCause : 'changeOfMind';
    const { id, code, refundWon } = await afterSales.sendClaim(member, line.order.id, {
      kind,
      cause,
      lines: [{ lineId: line.id, qty }],
    });
    strictEqual(code, predictRefusal(line, cause, refundWon));
    if (code) return;

    line.claimableQty -= qty;
    const claim: ModelClaim = { id, kind, line, qty, refundWon };
    openClaims.add(claim);
    if (line.shipment.status === 'paid') recordRefund(claim);
  }

  async function sendClaimEvent({ id, kind }: ModelClaim, event: ClosingEvent) {
    if (event === 'withdraw') return afterSales.withdrawClaim(member, id);
    if (kind === 'return') await afterSales.moveClaim(id, 'receive');
    return afterSales.moveClaim(id, event, event === 'reject' ? { reason: 'Used' } : { isResellable: true });
  }

  /** A cancellation can only be completed. */
  async function closeClaim(index: number, returnEvent: ClosingEvent) {
    const claim = pickItem([...openClaims], index);
    if (!claim) return;
    const event = claim.kind === 'return' ? returnEvent : 'complete';
    strictEqual((await sendClaimEvent(claim, event)).statusCode, 200);
    if (event === 'complete') {
      recordRefund(claim);
    } else {
      claim.line.claimableQty += claim.qty;
      openClaims.delete(claim);
    }
    await readRevisedRefunds(claim.line.order);
  }

  async function advanceClock(durationMs: number) {
    clock.advance(durationMs);
    await server.runDueJobs();
    for (const order of unpaidOrders) {
      if (!isRecent(order)) endTransfer(order, { isPaid: false });
    }
    for (const user of [member, afterSales.merchandiser])
      user.token = await createSession(context, user.id, 'Test device');
  }

  async function assertServerMatches() {
    await server.runQueuedJobs();
    for (const productId of productIds) {
      const takenQty = sumBy(lines, (line) => (line.productId === productId ? line.takenQty : 0));
      strictEqual(await checkout.getStock(productId), INITIAL_STOCK - takenQty);
    }
    const expectedCharges = orders
      .filter((order) => !order.isTransfer)
      .map(({ id, attemptId, amountWon }) => ({
        attemptId,
        amountWon,
        refundedWon: sumBy(refundedClaims, (claim) => (claim.line.order.id === id ? claim.refundWon : 0)),
      }));
    deepStrictEqual(new Set(await checkout.listCharges(member)), new Set(expectedCharges));
  }

  return {
    buyProducts,
    depositMoney,
    cancelUnpaidOrder,
    advanceShipment,
    claimUnits,
    closeClaim,
    advanceClock,
    assertServerMatches,
  };
}

export type MallModel = Awaited<ReturnType<typeof createMallModel>>;
