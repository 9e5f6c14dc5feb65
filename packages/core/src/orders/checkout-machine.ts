import { assign, fromPromise, setup } from 'xstate';
import type { AttemptResult, PaymentSession, PlacedOrder, PlaceOrderInput } from '../contract/checkout.ts';

const RECHECK_DELAY_MS = 2000;
const OVERDUE_DELAY_MS = 4000;

export interface CheckoutServices {
  placeOrder: (input: PlaceOrderInput) => Promise<PlacedOrder>;
  /** Resolves to null where the shopper closes the payment step. */
  authorizePayment: (session: PaymentSession) => Promise<string | null>;
  confirmPayment: (attemptId: string, authorization: string | null) => Promise<AttemptResult>;
  /** Whether `error` leaves open what the server did. */
  isTransientError: (error: unknown) => boolean;
}

interface CheckoutContext {
  services: CheckoutServices;
  /** Kept after a failure, so that the next Pay is a new attempt on the same order. */
  orderId: string | undefined;
  attempt: AttemptResult | null;
  session: PaymentSession | null;
  authorization: string | null;
  /** Why the last Pay was refused, where no attempt says so. */
  error: unknown;
  /** Confirming has taken long enough that the screen should say what is happening. */
  isOutcomeOverdue: boolean;
}

const NO_PAYMENT = {
  attempt: null,
  session: null,
  authorization: null,
  error: null,
  isOutcomeOverdue: false,
};

function requireValue<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new Error(`context.${name} must be set in this state`);
  return value;
}

/** Drives the checkout screen from Pay to an outcome. The screen provides `refreshQuote` and `showOrder`. */
export const checkoutMachine = setup({
  types: {
    context: {} as CheckoutContext,
    input: {} as Pick<CheckoutContext, 'services' | 'orderId'>,
    events: {} as { type: 'pay'; order: PlaceOrderInput },
  },
  actors: {
    placeOrder: fromPromise<PlacedOrder, CheckoutContext & { order: PlaceOrderInput }>(({ input }) =>
      input.services.placeOrder({ ...input.order, orderId: input.orderId }),
    ),
    authorizePayment: fromPromise<string | null, CheckoutContext>(({ input }) =>
      input.services.authorizePayment(requireValue(input.session, 'session')),
    ),
    confirmPayment: fromPromise<AttemptResult, CheckoutContext>(({ input }) =>
      input.services.confirmPayment(requireValue(input.attempt, 'attempt').id, input.authorization),
    ),
  },
  actions: {
    refreshQuote: () => undefined,
    showOrder: (_, _params: { orderId: string }) => undefined,
  },
}).createMachine({
  id: 'checkout',
  context: ({ input }) => ({ ...input, ...NO_PAYMENT }),
  initial: 'editing',
  states: {
    editing: { tags: 'editable', on: { pay: 'placing' } },
    failed: { tags: 'editable', entry: 'refreshQuote', on: { pay: 'placing' } },
    // The order may exist. The quote stays as it is, so that the next Pay repeats the same request.
    unanswered: { tags: 'editable', on: { pay: 'placing' } },
    placing: {
      entry: assign(NO_PAYMENT),
      invoke: {
        src: 'placeOrder',
        input: ({ context, event }) => ({ ...context, order: event.order }),
        onDone: {
          target: 'routing',
          actions: assign(({ event }) => ({ ...event.output, orderId: event.output.attempt.orderId })),
        },
        onError: { target: 'routingError', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    authorizing: {
      exit: assign({ session: null }),
      invoke: {
        src: 'authorizePayment',
        input: ({ context }) => context,
        onDone: { target: 'confirming', actions: assign({ authorization: ({ event }) => event.output }) },
        // A payment step that breaks may still have charged. Cancelling lets the gateway say which.
        onError: 'confirming',
      },
    },
    confirming: {
      after: { [OVERDUE_DELAY_MS]: { actions: assign({ isOutcomeOverdue: true }) } },
      invoke: {
        src: 'confirmPayment',
        input: ({ context }) => context,
        onDone: { target: 'routing', actions: assign({ attempt: ({ event }) => event.output }) },
        onError: { target: 'routingError', actions: assign({ error: ({ event }) => event.error }) },
      },
    },
    // A timeout is not a decline: Pay stays unavailable until the outcome is known.
    waiting: {
      entry: assign({ isOutcomeOverdue: true, error: null }),
      after: { [RECHECK_DELAY_MS]: 'confirming' },
    },
    routing: {
      always: [
        { guard: ({ context }) => context.session !== null, target: 'authorizing' },
        { guard: ({ context }) => context.attempt?.status === 'unknown', target: 'waiting' },
        { guard: ({ context }) => context.attempt?.status === 'paid', target: 'complete' },
        { guard: ({ context }) => context.attempt?.status === 'awaitingDeposit', target: 'complete' },
        { target: 'failed' },
      ],
    },
    routingError: {
      always: [
        { guard: ({ context }) => !context.services.isTransientError(context.error), target: 'failed' },
        { guard: ({ context }) => context.attempt === null, target: 'unanswered' },
        { target: 'waiting' },
      ],
    },
    complete: {
      type: 'final',
      entry: { type: 'showOrder', params: ({ context }) => requireValue(context.attempt, 'attempt') },
    },
  },
});
