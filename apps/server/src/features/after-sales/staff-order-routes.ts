import {
  staffAddressChangeSchema,
  staffClaimInputSchema,
  staffOrderPageSchema,
  staffOrderQuerySchema,
  staffOrderSchema,
} from '@mall/core/contract/after-sales';
import { reasonBodySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import {
  claimReferenceSchema,
  claimSelectionSchema,
  exchangeOptionsSchema,
  refundSchema,
} from '@mall/core/contract/order-claims';
import { omit } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { STAFF_ACTOR } from '../orders/lock-order.ts';
import { cancelBeforeDeposit } from './cancel-before-deposit.ts';
import { changeAddress } from './change-address.ts';
import { getStaffOrderDetail, resolveOrderId } from './order-detail.ts';
import { getExchangeOptions, previewRefund, requestClaim } from './request-claim.ts';
import { searchOrders } from './search-orders.ts';

export function registerStaffOrderRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/orders',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'searchOrders',
        summary: "Find orders by number, or by the buyer's or recipient's name or phone number",
        querystring: staffOrderQuerySchema,
        response: { 200: staffOrderPageSchema },
      },
    },
    (request) => searchOrders(context, request.query),
  );

  api.get(
    '/staff/orders/:id',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getStaffOrder',
        summary: 'An order, by its own id or that of one of its shipments or claims',
        params: idParamsSchema,
        response: { 200: staffOrderSchema },
      },
    },
    async (request) => getStaffOrderDetail(context, await resolveOrderId(context, request.params.id)),
  );

  api.post(
    '/staff/orders/:id/refund-preview',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'previewRefundForMember',
        summary: 'The refund that cancelling or returning some units would give',
        params: idParamsSchema,
        body: claimSelectionSchema,
        response: { 200: refundSchema },
      },
    },
    (request) => previewRefund(context, STAFF_ACTOR, request.params.id, request.body),
  );

  api.get(
    '/staff/orders/:id/exchange-options',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'getExchangeOptionsForMember',
        summary: 'What each line can be exchanged for',
        params: idParamsSchema,
        response: { 200: exchangeOptionsSchema },
      },
    },
    (request) => getExchangeOptions(context, STAFF_ACTOR, request.params.id),
  );

  api.post(
    '/staff/orders/:id/claims',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'requestClaimForMember',
        summary: 'Cancel, return or exchange some units for a caller',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: staffClaimInputSchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) =>
      requestClaim(
        context,
        { actor: STAFF_ACTOR, intent: readIntent(request), orderId: request.params.id },
        request.body,
      ),
  );

  api.put(
    '/staff/orders/:id/address',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'changeOrderAddressForMember',
        summary: 'Change the address for a caller. The staff log keeps the reason',
        params: idParamsSchema,
        body: staffAddressChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changeAddress(context, STAFF_ACTOR, request.params.id, omit(request.body, ['reason']));
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/orders/:id/cancel-unpaid',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'cancelUnpaidOrderForMember',
        summary: 'Cancel an order that awaits its deposit. The staff log keeps the reason',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await cancelBeforeDeposit(context, STAFF_ACTOR, request.params.id);
      return reply.status(204).send();
    },
  );
}
