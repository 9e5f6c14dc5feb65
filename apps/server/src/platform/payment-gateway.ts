import type { PaymentMethod } from '@mall/core/contract/fields';

/** One payment attempt, as its gateway sees it. */
export interface Payment {
  /** The attempt's id, which is the merchant reference and idempotency key of every call about it. */
  id: string;
  orderId: string;
  userId: string;
  method: PaymentMethod;
  amountWon: number;
  /** The gateway must not approve the payment from this time on. */
  expiresAt: Date;
}

export type PaymentOutcome =
  | { status: 'paid' | 'declined' | 'cancelled' }
  | { status: 'awaitingDeposit'; dueAt: Date }
  | { status: 'unknown' };

export type LookupOutcome = PaymentOutcome | { status: 'notFound' };

/**
 * Every call may be repeated, and must then have no further effect. A rejection counts as `unknown`.
 * `Context` and `TransactionContext` are type parameters only because the context in turn holds the gateways.
 */
export interface Gateway<Context, TransactionContext> {
  /**
   * For a gateway that keeps its state in the mall's database. It runs in the order's transaction, with the member
   * locked and the order written, before any stock is held. Throwing an ApiError refuses the order.
   */
  reserve?(tx: TransactionContext, payment: Payment): Promise<void>;
  /** The session's id goes to the payment step on the device. */
  createSession(context: Context, payment: Payment): Promise<{ id: string }>;
  /** `authorization` is what the payment step returned, or null where the shopper closed it. */
  confirm(context: Context, payment: Payment, authorization: string | null): Promise<PaymentOutcome>;
  lookup(context: Context, payment: Payment): Promise<LookupOutcome>;
  /** `manual` leaves the refund unsent until staff have transferred the money. */
  refund(
    context: Context,
    payment: Payment,
    refund: { id: string; amountWon: number },
  ): Promise<'sent' | 'manual'>;
}
