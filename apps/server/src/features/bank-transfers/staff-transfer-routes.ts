import {
  accountPoolSchema,
  depositResultSchema,
  staffDepositSchema,
  staffRefundAccountSchema,
  staffTransferPageSchema,
  staffTransferSchema,
} from '@mall/core/contract/bank-transfers';
import { staffListQuerySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { getAccountPool } from './account-pool.ts';
import { getTransfer, listTransfers } from './read-transfers.ts';
import { confirmDeposit } from './record-deposits.ts';
import { setRefundAccount } from './refund-accounts.ts';

export function registerStaffTransferRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/account-pool',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'getAccountPool',
        summary: 'How many virtual account numbers are available',
        response: { 200: accountPoolSchema },
      },
    },
    () => getAccountPool(context),
  );

  api.get(
    '/staff/bank-transfers',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'listTransfers',
        summary: 'Transfers that await a deposit, or any by account number, order number or buyer',
        querystring: staffListQuerySchema,
        response: { 200: staffTransferPageSchema },
      },
    },
    (request) => listTransfers(context, request.query),
  );

  api.get(
    '/staff/bank-transfers/:id',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getTransfer',
        summary: 'One transfer',
        params: idParamsSchema,
        response: { 200: staffTransferSchema },
      },
    },
    (request) => getTransfer(context, request.params.id),
  );

  api.put(
    '/staff/bank-transfers/:id/refund-account',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'setRefundAccountForMember',
        summary: 'Enter the refund account for a caller. The staff log keeps the reason',
        params: idParamsSchema,
        body: staffRefundAccountSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setRefundAccount(context, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/bank-transfers/:id/deposits',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'confirmDeposit',
        summary: 'Record a deposit to the account of a transfer; safe to repeat',
        params: idParamsSchema,
        body: staffDepositSchema,
        response: { 200: depositResultSchema },
      },
    },
    (request) => confirmDeposit(context, request.params.id, request.body),
  );
}
