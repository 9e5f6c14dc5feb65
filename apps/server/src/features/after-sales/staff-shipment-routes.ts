import {
  shipmentIdsSchema,
  shipmentPageSchema,
  shipmentQuerySchema,
  shipmentTrackingsSchema,
} from '@mall/core/contract/after-sales';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import type { Api } from '../../platform/http/api.ts';
import { advanceShipments, shipShipments } from './advance-shipments.ts';
import { listShipments } from './list-shipments.ts';

export function registerStaffShipmentRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/shipments',
    {
      config: { access: 'merchandiser', revealsMemberDetails: true },
      schema: {
        operationId: 'listShipments',
        summary: 'The shipments at one step, the soonest due first',
        querystring: shipmentQuerySchema,
        response: { 200: shipmentPageSchema },
      },
    },
    (request) => listShipments(context, request.query),
  );

  api.post(
    '/staff/shipments/prepare',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'prepareShipments',
        summary: 'Move shipments from paid to preparing, all or none',
        body: shipmentIdsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) => advanceShipments(tx, 'prepare', request.body.shipmentIds));
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/shipments/ship',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'shipShipments',
        summary: 'Move shipments from preparing to shipped, all or none, or correct their tracking',
        body: shipmentTrackingsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) => shipShipments(tx, request.body.shipments));
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/shipments/deliver',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'deliverShipments',
        summary: 'Move shipments from shipped to delivered, all or none',
        body: shipmentIdsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await runTransaction(context, (tx) => advanceShipments(tx, 'deliver', request.body.shipmentIds));
      return reply.status(204).send();
    },
  );
}
