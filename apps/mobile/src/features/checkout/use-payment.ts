import { useMachine } from '@xstate/react';
import type { PlaceOrderInput } from '@mall/core/contract/checkout';
import { checkoutMachine, type CheckoutServices } from '@mall/core/orders/checkout-machine';
import { api, isTransientError, useIdempotencyKey } from '../../platform/api';
import { getDeviceServices } from '../../platform/device';
import { useAppNavigation } from '../../platform/navigation';
import { confirmPayment, invalidateAfterAttempt } from '../payments/confirm-payment';
import { refreshCheckout } from './queries';

/** Connects the checkout machine to the server, the device's payment step and the navigator. */
export function usePayment(pendingOrderId: string | undefined) {
  const navigation = useAppNavigation();
  const withIdempotencyKey = useIdempotencyKey();
  const services: CheckoutServices = {
    async placeOrder(body) {
      const placedOrder = await withIdempotencyKey(body, (header) =>
        api.post('/api/orders', { params: { header }, body }),
      );
      invalidateAfterAttempt(placedOrder.attempt);
      return placedOrder;
    },
    authorizePayment: (session) => getDeviceServices().paymentStep.authorize(session),
    confirmPayment,
    isTransientError,
  };
  const machine = checkoutMachine.provide({
    actions: {
      refreshQuote: refreshCheckout,
      showOrder: (_, { orderId }) => navigation.replace('OrderComplete', { orderId }),
    },
  });
  const [state, send] = useMachine(machine, { input: { services, orderId: pendingOrderId } });

  return {
    isPaying: !state.hasTag('editable'),
    /** Whether the server may hold this order's stock and coupons. */
    mayBeHeld: !state.matches('editing') && !state.matches('failed'),
    isOutcomeOverdue: state.context.isOutcomeOverdue,
    attempt: state.context.attempt,
    error: state.context.error,
    payOrder: (order: PlaceOrderInput) => send({ type: 'pay', order }),
  };
}

export type Payment = ReturnType<typeof usePayment>;
