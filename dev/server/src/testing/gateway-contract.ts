import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { addDuration, MINUTE_MS } from '@mall/core/time/durations';
import type { Context, PaymentGateway } from '@mall/server/platform/context';
import type { Payment } from '@mall/server/platform/payment-gateway';

const AMOUNT_WON = 12_345;

/** A card gateway, and the two things that only its sandbox can do. */
export interface GatewayHarness {
  context: Context;
  gateway: PaymentGateway;
  /** Acts as the shopper in the payment step, and returns the authorization. */
  authorizeSession: (session: { id: string }, decision: 'approve' | 'decline') => Promise<string>;
  /** Charges less refunds, from the gateway's own records. */
  getBalanceWon: (payment: Payment) => Promise<number>;
}

async function openPayment(harness: GatewayHarness, decision: 'approve' | 'decline' | 'close') {
  const { context, gateway } = harness;
  const payment: Payment = {
    id: randomUUID(),
    orderId: randomUUID(),
    userId: randomUUID(),
    method: 'card',
    amountWon: AMOUNT_WON,
    expiresAt: addDuration(context.clock.now(), 10 * MINUTE_MS),
  };
  const session = await gateway.createSession(context, payment);
  const authorization = decision === 'close' ? null : await harness.authorizeSession(session, decision);
  return {
    session,
    createSession: () => gateway.createSession(context, payment),
    confirmPayment: async (overrides?: Partial<Payment>) =>
      (await gateway.confirm(context, { ...payment, ...overrides }, authorization)).status,
    lookUpStatus: async () => (await gateway.lookup(context, payment)).status,
    sendRefund: (amountWon: number, id = randomUUID()) => gateway.refund(context, payment, { id, amountWon }),
    getBalanceWon: () => harness.getBalanceWon(payment),
  };
}

async function openPaidPayment(harness: GatewayHarness) {
  const payment = await openPayment(harness, 'approve');
  assert.equal(await payment.confirmPayment(), 'paid');
  return payment;
}

/** What checkout relies on from every card gateway, as test functions by title. */
export const gatewayContract: Record<string, (harness: GatewayHarness) => Promise<void>> = {
  async 'a repeated createSession returns the same session'(harness) {
    const { session, createSession } = await openPayment(harness, 'close');
    assert.deepEqual(await createSession(), session);
  },
  async 'lookup of a payment that nobody approved is notFound'(harness) {
    const { lookUpStatus } = await openPayment(harness, 'close');
    assert.equal(await lookUpStatus(), 'notFound');
  },
  async 'lookup of an approved payment is paid'(harness) {
    const { lookUpStatus } = await openPaidPayment(harness);
    assert.equal(await lookUpStatus(), 'paid');
  },
  async 'concurrent and repeated confirmations charge amountWon once'(harness) {
    const { confirmPayment, getBalanceWon } = await openPayment(harness, 'approve');
    await Promise.allSettled([confirmPayment(), confirmPayment()]);
    assert.equal(await confirmPayment(), 'paid');
    assert.equal(await getBalanceWon(), AMOUNT_WON);
  },
  async 'a declined authorization charges nothing'(harness) {
    const { confirmPayment, getBalanceWon } = await openPayment(harness, 'decline');
    assert.equal(await confirmPayment(), 'declined');
    assert.equal(await getBalanceWon(), 0);
  },
  async 'a null authorization cancels'(harness) {
    const { confirmPayment, getBalanceWon } = await openPayment(harness, 'close');
    assert.equal(await confirmPayment(), 'cancelled');
    assert.equal(await getBalanceWon(), 0);
  },
  async 'a confirmation from expiresAt on charges nothing'(harness) {
    const { confirmPayment, getBalanceWon } = await openPayment(harness, 'approve');
    assert.notEqual(await confirmPayment({ expiresAt: harness.context.clock.now() }), 'paid');
    assert.equal(await getBalanceWon(), 0);
  },
  async 'a repeated refund id refunds once'(harness) {
    const { sendRefund, getBalanceWon } = await openPaidPayment(harness);
    const refundId = randomUUID();
    await sendRefund(1000, refundId);
    assert.equal(await sendRefund(1000, refundId), 'sent');
    assert.equal(await getBalanceWon(), AMOUNT_WON - 1000);
  },
  async 'partial refunds of equal amounts add up'(harness) {
    const { sendRefund, getBalanceWon } = await openPaidPayment(harness);
    await sendRefund(1000);
    await sendRefund(1000);
    assert.equal(await getBalanceWon(), AMOUNT_WON - 2000);
  },
  async 'a refund of more than the balance rejects'(harness) {
    const { sendRefund, getBalanceWon } = await openPaidPayment(harness);
    await assert.rejects(sendRefund(AMOUNT_WON + 1));
    assert.equal(await getBalanceWon(), AMOUNT_WON);
  },
};
