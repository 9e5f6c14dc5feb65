import { orderPageSchema } from '@mall/core/contract/orders';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { listOrders } from './read-orders.ts';

export function registerOrderRoutes(api: Api, context: Context): void {
  api.get(
    '/orders',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listOrders',
        summary: 'My orders, newest first',
        querystring: pageQuerySchema,
        response: { 200: orderPageSchema },
      },
    },
    (request) => listOrders(context, requireViewer(request).id, request.query),
  );
}
