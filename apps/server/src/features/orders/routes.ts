import { idParamsSchema } from '@mall/core/contract/fields';
import { orderPageSchema, orderSchema } from '@mall/core/contract/orders';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { getOrder, listOrders } from './read-orders.ts';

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

  api.get(
    '/orders/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getOrder',
        summary: 'One of my orders',
        params: idParamsSchema,
        response: { 200: orderSchema },
      },
    },
    (request) => getOrder(context, requireViewer(request).id, request.params.id),
  );
}
