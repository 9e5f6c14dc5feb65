import {
  cashReceiptIdsSchema,
  cashReceiptPageSchema,
  cashReceiptQuerySchema,
  depositResolutionInputSchema,
  transferRefundDetailSchema,
  transferRefundPageSchema,
  unmatchedDepositDetailSchema,
  unmatchedDepositPageSchema,
  unmatchedDepositQuerySchema,
} from '@mall/core/contract/bank-transfers';
import { idParamsSchema } from '@mall/core/contract/fields';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { listCashReceipts, markCashReceiptsIssued } from './cash-receipts.ts';
import { confirmRefundSent, getRefundDetail, listUnsentRefunds } from './refund-queue.ts';
import { getUnmatchedDeposit, listUnmatchedDeposits, resolveDeposit } from './unmatched-deposits.ts';

export function registerStaffQueueRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/unmatched-deposits',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'listUnmatchedDeposits',
        summary: 'Deposits that paid no order',
        querystring: unmatchedDepositQuerySchema,
        response: { 200: unmatchedDepositPageSchema },
      },
    },
    (request) => listUnmatchedDeposits(context, request.query),
  );

  api.get(
    '/staff/unmatched-deposits/:id',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getUnmatchedDeposit',
        summary: 'One unmatched deposit, with the account to return it to',
        params: idParamsSchema,
        response: { 200: unmatchedDepositDetailSchema },
      },
    },
    (request) => getUnmatchedDeposit(context, request.params.id),
  );

  api.put(
    '/staff/unmatched-deposits/:id/resolution',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'resolveDeposit',
        summary: 'Record that a deposit was returned, or needs no return',
        params: idParamsSchema,
        body: depositResolutionInputSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await resolveDeposit(context, request.params.id, request.body.status);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/refunds',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'listUnsentRefunds',
        summary: 'Refunds of bank transfers that have yet to be sent, oldest first',
        querystring: pageQuerySchema,
        response: { 200: transferRefundPageSchema },
      },
    },
    (request) => listUnsentRefunds(context, request.query),
  );

  api.get(
    '/staff/refunds/:id',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getRefund',
        summary: 'One refund, with the account to send it to',
        params: idParamsSchema,
        response: { 200: transferRefundDetailSchema },
      },
    },
    (request) => getRefundDetail(context, request.params.id),
  );

  api.post(
    '/staff/refunds/:id/sent',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'confirmRefundSent',
        summary: 'Record that a refund was transferred; safe to repeat',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await confirmRefundSent(context, request.params.id);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/cash-receipts',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'listCashReceipts',
        summary: 'Cash receipt requests of paid orders',
        querystring: cashReceiptQuerySchema,
        response: { 200: cashReceiptPageSchema },
      },
    },
    (request) => listCashReceipts(context, request.query),
  );

  api.post(
    '/staff/cash-receipts/issued',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'markCashReceiptsIssued',
        summary: 'Record that cash receipts were issued; safe to repeat',
        body: cashReceiptIdsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await markCashReceiptsIssued(context, request.body.ids);
      return reply.status(204).send();
    },
  );
}
