import {
  bankTransferSchema,
  cashReceiptInputSchema,
  refundAccountSchema,
} from '@mall/core/contract/bank-transfers';
import { idParamsSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { requestCashReceipt } from './cash-receipts.ts';
import { getMemberTransfer } from './member-transfer.ts';
import { getOrderTransfer } from './read-transfers.ts';
import { setRefundAccount } from './refund-accounts.ts';

export function registerMemberTransferRoutes(api: Api, context: Context): void {
  api.get(
    '/orders/:id/bank-transfer',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getMemberTransfer',
        summary: 'The account, deadline, cash receipt and refund account of my order',
        params: idParamsSchema,
        response: { 200: bankTransferSchema },
      },
    },
    (request) => getMemberTransfer(context, requireViewer(request).id, request.params.id),
  );

  api.put(
    '/orders/:id/refund-account',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'setRefundAccount',
        summary: 'Name the account that refunds of my order go to',
        params: idParamsSchema,
        body: refundAccountSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const transfer = await getOrderTransfer(context, requireViewer(request).id, request.params.id);
      await setRefundAccount(context, transfer.id, request.body);
      return reply.status(204).send();
    },
  );

  api.put(
    '/orders/:id/cash-receipt',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'requestCashReceipt',
        summary: 'Request a cash receipt for my order',
        params: idParamsSchema,
        body: cashReceiptInputSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const transfer = await getOrderTransfer(context, requireViewer(request).id, request.params.id);
      await requestCashReceipt(context, transfer.id, request.body);
      return reply.status(204).send();
    },
  );
}
