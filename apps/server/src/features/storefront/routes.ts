import { idParamsSchema } from '@mall/core/contract/fields';
import { offerQuerySchema } from '@mall/core/contract/offers';
import { homeSchema, productDetailSchema } from '@mall/core/contract/storefront';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { getHome } from './home.ts';
import { getProductDetail } from './product-detail.ts';

export function registerStorefrontRoutes(api: Api, context: Context): void {
  api.get(
    '/home',
    {
      config: { access: 'public', isSharedByGuests: true },
      schema: { operationId: 'getHome', summary: 'Get every section of Home', response: { 200: homeSchema } },
    },
    (request) => getHome(context, request.viewer),
  );

  api.get(
    '/products/:id',
    {
      config: { access: 'public', isSharedByGuests: true },
      schema: {
        operationId: 'getProductDetail',
        summary: 'Get everything that Product Detail shows',
        params: idParamsSchema,
        querystring: offerQuerySchema,
        response: { 200: productDetailSchema },
      },
    },
    (request) => getProductDetail(context, request.viewer, request.params.id, request.query.broadcastId),
  );
}
