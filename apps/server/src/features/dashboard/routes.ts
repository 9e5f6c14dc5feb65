import {
  broadcastSalesQuerySchema,
  broadcastSalesSchema,
  dashboardQuerySchema,
  dashboardSchema,
} from '@mall/core/contract/dashboard';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { listBroadcastSales } from './broadcast-sales.ts';
import { getDashboard } from './get-dashboard.ts';

export function registerDashboardRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/dashboard',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getDashboard',
        summary: 'Get sales and first replies by day, coupon use and low stock',
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    (request) => getDashboard(context, request.query.dayCount),
  );

  api.get(
    '/staff/dashboard/broadcasts',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listBroadcastSales',
        summary: "List the sales of a day's broadcasts by the minute",
        querystring: broadcastSalesQuerySchema,
        response: { 200: z.array(broadcastSalesSchema) },
      },
    },
    (request) => listBroadcastSales(context, request.query.day),
  );
}
