import { categorySchema, sellerDetailsSchema } from '@mall/core/contract/catalog';
import { idParamsSchema } from '@mall/core/contract/fields';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { IMAGE_CONTENT_TYPE, imageQuerySchema } from '../../platform/media/images.ts';
import { categoriesCache } from './categories.ts';
import { readPicture } from './pictures.ts';
import { getSeller } from './sellers.ts';

export function registerCatalogRoutes(api: Api, context: Context): void {
  api.get(
    '/categories',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listCategories',
        summary: 'List the categories in display order',
        response: { 200: z.array(categorySchema) },
      },
    },
    () => categoriesCache.get(context),
  );

  api.get(
    '/sellers/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getSeller',
        summary: "Get a seller's business details",
        params: idParamsSchema,
        response: { 200: sellerDetailsSchema },
      },
    },
    (request) => getSeller(context, request.params.id),
  );

  api.get(
    '/pictures/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getPicture',
        summary: 'Download a public picture as WebP',
        params: idParamsSchema,
        querystring: imageQuerySchema,
      },
    },
    async (request, reply) => {
      const picture = await readPicture(context, request.params.id, request.query.size);
      return reply
        .type(IMAGE_CONTENT_TYPE)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(picture);
    },
  );
}
