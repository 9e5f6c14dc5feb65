import { expect, test, vi } from 'vitest';
import { createActor, SimulatedClock, waitFor } from 'xstate';
import { checkoutMachine } from './checkout-machine.ts';

const order = {
  lines: [],
  coupons: [],
  paymentMethod: 'card' as const,
  expectedTotal: 1000,
  addressId: 'address',
  isFromCart: false,
};
const attempt = { id: 'attempt', orderId: 'order', status: 'unknown' };
const session = { id: 'session', method: 'card', amountWon: 1000 };
const networkError = new Error('No reply');

function startCheckout() {
  const services = {
    placeOrder: vi.fn().mockResolvedValue({ attempt, session }),
    authorizePayment: vi.fn().mockResolvedValue('token'),
    confirmPayment: vi.fn().mockResolvedValue({ ...attempt, status: 'paid' }),
    isTransientError: (error: unknown) => error === networkError,
  };
  const refreshQuote = vi.fn();
  const clock = new SimulatedClock();
  const actor = createActor(checkoutMachine.provide({ actions: { refreshQuote } }), {
    input: { services, orderId: undefined },
    clock,
  }).start();
  const waitForState = (name: string) => waitFor(actor, (state) => state.value === name);

  function payUntil(name: string) {
    actor.send({ type: 'pay', order });
    return waitForState(name);
  }

  return { services, refreshQuote, clock, payUntil, waitForState };
}

test('Pay confirms the attempt with the authorization from the device', async () => {
  const { services, payUntil } = startCheckout();
  await payUntil('complete');
  expect(services.confirmPayment).toHaveBeenCalledExactlyOnceWith('attempt', 'token');
});

test('a second tap on Pay places no second order', async () => {
  const { services, payUntil } = startCheckout();
  await Promise.all([payUntil('complete'), payUntil('complete')]);
  expect(services.placeOrder).toHaveBeenCalledOnce();
});

test('an order that needs no payment skips the payment step', async () => {
  const { services, payUntil } = startCheckout();
  services.placeOrder.mockResolvedValue({ attempt: { ...attempt, status: 'paid' }, session: null });
  await payUntil('complete');
  expect(services.authorizePayment).not.toHaveBeenCalled();
});

test('after a decline, Pay retries the same order', async () => {
  const { services, payUntil } = startCheckout();
  services.confirmPayment.mockResolvedValueOnce({ ...attempt, status: 'declined' });
  await payUntil('failed');
  await payUntil('complete');
  expect(services.placeOrder).toHaveBeenLastCalledWith({ ...order, orderId: 'order' });
});

test('a refusal refreshes the quote', async () => {
  const { services, refreshQuote, payUntil } = startCheckout();
  services.placeOrder.mockRejectedValue(new Error('Sold out'));
  await payUntil('failed');
  expect(refreshQuote).toHaveBeenCalledOnce();
});

test('an order that got no reply keeps its quote', async () => {
  const { services, refreshQuote, payUntil } = startCheckout();
  services.placeOrder.mockRejectedValue(networkError);
  await payUntil('unanswered');
  expect(refreshQuote).not.toHaveBeenCalled();
});

test('a confirmation is repeated until its outcome is known', async () => {
  const { services, clock, payUntil, waitForState } = startCheckout();
  services.confirmPayment.mockRejectedValueOnce(networkError).mockResolvedValueOnce(attempt);
  await payUntil('waiting');
  clock.increment(2000);
  await waitForState('waiting');
  clock.increment(2000);
  await waitForState('complete');
  expect(services.confirmPayment).toHaveBeenCalledTimes(3);
});

test('a payment step that throws cancels the attempt', async () => {
  const { services, payUntil } = startCheckout();
  services.authorizePayment.mockRejectedValue(new Error('The sheet failed'));
  services.confirmPayment.mockResolvedValue({ ...attempt, status: 'cancelled' });
  await payUntil('failed');
  expect(services.confirmPayment).toHaveBeenCalledWith('attempt', null);
});
