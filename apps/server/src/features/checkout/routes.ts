import {
  attemptResultSchema,
  checkoutQuoteSchema,
  confirmPaymentInputSchema,
  placedOrderSchema,
  placeOrderInputSchema,
  quoteInputSchema,
} from '@mall/core/contract/checkout';
import { idParamsSchema } from '@mall/core/contract/fields';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { confirmPayment } from './confirm-payment.ts';
import { placeOrder } from './place-order.ts';
import { quoteCheckout } from './quote-checkout.ts';

export function registerCheckoutRoutes(api: Api, context: Context): void {
  api.post(
    '/checkout/quote',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'quoteCheckout',
        summary: 'Price some lines, with the best or the given coupons',
        body: quoteInputSchema,
        response: { 200: checkoutQuoteSchema },
      },
    },
    (request) => quoteCheckout(context, requireViewer(request), request.body),
  );

  api.post(
    '/orders',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'placeOrder',
        summary: 'Write a pending order, hold its stock and coupons, and open a payment session',
        headers: idempotencyHeadersSchema,
        body: placeOrderInputSchema,
        response: { 200: placedOrderSchema },
      },
    },
    (request) => placeOrder(context, readIntent(request), request.body),
  );

  api.post(
    '/payment-attempts/:id/confirm',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'confirmPayment',
        summary: 'Confirm or cancel a payment; repeat it while the status is unknown',
        params: idParamsSchema,
        body: confirmPaymentInputSchema,
        response: { 200: attemptResultSchema },
      },
    },
    (request) =>
      confirmPayment(context, requireViewer(request).id, request.params.id, request.body.authorization),
  );
}
