import { productCardSchema } from '@mall/core/contract/offers';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import {
  recentlyViewedQuerySchema,
  savedListParamsSchema,
  savedProductIdsSchema,
  savedProductParamsSchema,
} from '@mall/core/contract/wishlist';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { getProductCards } from '../offers/product-cards.ts';
import { listSavedProductIds, listSavedProducts, removeSavedProduct, saveProduct } from './saved-products.ts';

export function registerWishlistRoutes(api: Api, context: Context): void {
  api.get(
    '/saved-products',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listSavedProductIds',
        summary: 'List the ids in the wishlist and in the restock alerts',
        response: { 200: savedProductIdsSchema },
      },
    },
    (request) => listSavedProductIds(context, requireViewer(request).id),
  );

  api.get(
    '/saved-products/:list',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listSavedProducts',
        summary: 'List the wishlist or the restock alerts, newest first',
        params: savedListParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(productCardSchema) },
      },
    },
    (request) => listSavedProducts(context, requireViewer(request), request.params.list, request.query),
  );

  api.put(
    '/saved-products/:list/:productId',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'saveProduct',
        summary: 'Add a product to the wishlist or the restock alerts',
        params: savedProductParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await saveProduct(context, requireViewer(request).id, request.params);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/saved-products/:list/:productId',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'removeSavedProduct',
        summary: 'Remove a product from the wishlist or the restock alerts',
        params: savedProductParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await removeSavedProduct(context, requireViewer(request).id, request.params);
      return reply.status(204).send();
    },
  );

  api.get(
    '/recently-viewed',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listRecentlyViewed',
        summary: 'Price the products that a device remembers viewing',
        querystring: recentlyViewedQuerySchema,
        response: { 200: createPageSchema(productCardSchema) },
      },
    },
    async (request) => ({
      items: await getProductCards(context, request.viewer, request.query.ids),
      nextCursor: null,
    }),
  );
}
