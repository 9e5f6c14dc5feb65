import { addressSchema } from '@mall/core/contract/addresses';
import { idParamsSchema } from '@mall/core/contract/fields';
import {
  claimInputSchema,
  claimReferenceSchema,
  claimSelectionSchema,
  exchangeOptionsSchema,
  orderDetailSchema,
  refundSchema,
} from '@mall/core/contract/order-claims';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { withdrawClaim } from '../order-claims/move-claim.ts';
import type { OrderActor } from '../orders/lock-order.ts';
import { cancelBeforeDeposit } from './cancel-before-deposit.ts';
import { changeAddress } from './change-address.ts';
import { getOrderDetail } from './order-detail.ts';
import { getExchangeOptions, previewRefund, requestClaim, updateClaim } from './request-claim.ts';

function readActor(request: FastifyRequest): OrderActor {
  return { isStaff: false, userId: requireViewer(request).id };
}

export function registerMemberOrderRoutes(api: Api, context: Context): void {
  api.get(
    '/orders/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getOrder',
        summary: 'One of my orders, with its cancellations, returns and exchanges',
        params: idParamsSchema,
        response: { 200: orderDetailSchema },
      },
    },
    (request) => getOrderDetail(context, requireViewer(request).id, request.params.id),
  );

  api.post(
    '/orders/:id/refund-preview',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'previewRefund',
        summary: 'The refund that cancelling or returning some units would give',
        params: idParamsSchema,
        body: claimSelectionSchema,
        response: { 200: refundSchema },
      },
    },
    (request) => previewRefund(context, readActor(request), request.params.id, request.body),
  );

  api.get(
    '/orders/:id/exchange-options',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getExchangeOptions',
        summary: 'What each line can be exchanged for',
        params: idParamsSchema,
        response: { 200: exchangeOptionsSchema },
      },
    },
    (request) => getExchangeOptions(context, readActor(request), request.params.id),
  );

  api.post(
    '/orders/:id/claims',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'requestClaim',
        summary: 'Cancel, return or exchange some units',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: claimInputSchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) =>
      requestClaim(
        context,
        { actor: readActor(request), intent: readIntent(request), orderId: request.params.id },
        request.body,
      ),
  );

  api.post(
    '/order-claims/:id/withdraw',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'withdrawClaim',
        summary: 'Withdraw a return or an exchange before its goods are back',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        response: { 200: claimReferenceSchema },
      },
    },
    (request) =>
      updateClaim(
        context,
        { actor: readActor(request), intent: readIntent(request), claimId: request.params.id },
        withdrawClaim,
      ),
  );

  api.put(
    '/orders/:id/address',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'changeOrderAddress',
        summary: 'Change the address, until preparing starts',
        params: idParamsSchema,
        body: addressSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changeAddress(context, readActor(request), request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/orders/:id/cancel-unpaid',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'cancelUnpaidOrder',
        summary: 'Cancel an order that awaits its deposit',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await cancelBeforeDeposit(context, readActor(request), request.params.id);
      return reply.status(204).send();
    },
  );
}
