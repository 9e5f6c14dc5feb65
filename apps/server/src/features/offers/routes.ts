import { idParamsSchema } from '@mall/core/contract/fields';
import { offerQuerySchema, productCardSchema, productOfferSchema } from '@mall/core/contract/offers';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { listCouponProducts } from './coupon-products.ts';
import { getProductOffer } from './product-offer.ts';

export function registerOfferRoutes(api: Api, context: Context): void {
  api.get(
    '/products/:id/offer',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getProductOffer',
        summary: "Get a product's prices, options and coupons for the viewer",
        params: idParamsSchema,
        querystring: offerQuerySchema,
        response: { 200: productOfferSchema },
      },
    },
    (request) => getProductOffer(context, request.viewer, request.params.id, request.query.broadcastId),
  );

  api.get(
    '/coupons/:id/products',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listCouponProducts',
        summary: 'List the products that a coupon in the wallet applies to',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(productCardSchema) },
      },
    },
    (request) => listCouponProducts(context, requireViewer(request), request.params.id, request.query),
  );
}
