import { setTimeout as sleep } from 'node:timers/promises';
import type { PaymentGateway, Services } from '@mall/server/platform/context';
import type { Payment } from '@mall/server/platform/payment-gateway';
import { z } from 'zod';
import { openGatewayRecords } from './test-gateway-records.ts';

/** Longer than the server waits for a gateway, so that a stall leaves the attempt unknown for a while. */
const STALL_MS = 30_000;

/** The authorizations that charge. The gateway declines any other, and null cancels. */
const APPROVING_AUTHORIZATIONS = ['approve', 'stall', 'loseReply'];

export const gatewayFaultsSchema = z.object({
  /** Added to every confirmation. */
  latencyMs: z.int().min(0).max(600_000).default(0),
  /** The share of approvals that are declined instead. */
  declineRate: z.number().min(0).max(1).default(0),
  /** The share of confirmations and refunds that take effect and then reject. */
  lostReplyRate: z.number().min(0).max(1).default(0),
  /** Every call rejects, with no effect. */
  isDown: z.boolean().default(false),
});

/** Stands in for an Apple Pay and card gateway. A session's id is its payment's. `faults` may be changed at any time. */
export async function createTestGateway({ settings, logger }: Pick<Services, 'settings' | 'logger'>) {
  const records = await openGatewayRecords(settings.DATABASE_URL, logger);
  const faults = gatewayFaultsSchema.parse({});
  const stalls = new Map<string, PromiseWithResolvers<void>>();

  function assertReachable(): void {
    if (faults.isDown) throw new Error('The test gateway is down');
  }

  function loseReplyAtRate(rate: number): void {
    if (Math.random() < rate) throw new Error('The test gateway lost its reply');
  }

  async function stallPayment({ id }: Payment): Promise<void> {
    const stall = stalls.get(id) ?? Promise.withResolvers();
    stalls.set(id, stall);
    await Promise.race([stall.promise, sleep(STALL_MS, undefined, { ref: false })]);
    // Repeated confirmations of the payment end with the first one.
    stall.resolve();
    stalls.delete(id);
  }

  function releaseStalls(): void {
    for (const stall of stalls.values()) stall.resolve();
  }

  function decidePayment(payment: Payment, authorization: string | null, now: Date) {
    if (authorization === null || now >= payment.expiresAt) return 'cancelled';
    const isApproved =
      APPROVING_AUTHORIZATIONS.includes(authorization) && Math.random() >= faults.declineRate;
    return isApproved ? 'paid' : 'declined';
  }

  const gateway: PaymentGateway = {
    createSession(_context, payment) {
      assertReachable();
      return Promise.resolve({ id: payment.id });
    },
    async confirm({ clock }, payment, authorization) {
      assertReachable();
      const decision = decidePayment(payment, authorization, clock.now());
      if (faults.latencyMs > 0) await sleep(faults.latencyMs);
      if (authorization === 'stall') await stallPayment(payment);
      const status = await records.recordDecision(payment.id, payment.amountWon, decision);
      loseReplyAtRate(authorization === 'loseReply' ? 1 : faults.lostReplyRate);
      return { status };
    },
    async lookup(_context, payment) {
      assertReachable();
      return { status: (await records.findDecision(payment.id)) ?? 'notFound' };
    },
    async refund(_context, payment, refund) {
      assertReachable();
      await records.recordRefund(payment.id, refund.id, refund.amountWon);
      loseReplyAtRate(faults.lostReplyRate);
      return 'sent';
    },
  };

  return {
    ...gateway,
    faults,
    /** Charges at once, as an approval in the gateway's sheet does, whether or not the mall hears of it. */
    approveSession: (session: { id: string; amountWon: number }) =>
      records.recordDecision(session.id, session.amountWon, 'paid'),
    countStalls: () => stalls.size,
    releaseStalls,
    listCharges: records.listCharges,
    close: records.close,
  };
}

export type TestGateway = Awaited<ReturnType<typeof createTestGateway>>;
