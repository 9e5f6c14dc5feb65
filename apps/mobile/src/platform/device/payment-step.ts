import type { PaymentSession } from '@mall/core/contract/checkout';
import type { PaymentMethod } from '@mall/core/contract/fields';

/** The part of a payment that happens on the device, such as a gateway's card sheet. */
export interface PaymentStep {
  /** The methods that `authorize` accepts. */
  methods: readonly PaymentMethod[];
  /** Resolves to an opaque authorization that the server passes to the gateway, or to null if the shopper cancels. */
  authorize: (session: PaymentSession) => Promise<string | null>;
}

/** A bank transfer needs no approval on the device: the server issues a virtual account for the session. */
export const bankTransferPaymentStep: PaymentStep = {
  methods: ['bankTransfer'],
  authorize: (session) => Promise.resolve(session.id),
};
