import type { PaymentMethod } from '@mall/core/contract/fields';

export interface PaymentSession {
  id: string;
  method: PaymentMethod;
  amountWon: number;
}

export type PaymentAuthorization = { status: 'authorized'; authorization: string } | { status: 'cancelled' };

/** The part of a payment that happens on the device, such as a gateway's card sheet. */
export interface PaymentStep {
  /** The methods that `authorize` accepts. */
  methods: readonly PaymentMethod[];
  /** `authorization` is opaque to the app: the server passes it to the gateway. */
  authorize: (session: PaymentSession) => Promise<PaymentAuthorization>;
}

/** A bank transfer needs no approval on the device: the server issues a virtual account for the session. */
export const bankTransferPaymentStep: PaymentStep = {
  methods: ['bankTransfer'],
  authorize: (session) => Promise.resolve({ status: 'authorized', authorization: session.id }),
};
