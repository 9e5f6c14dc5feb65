import {
  productListQuerySchema,
  productPageSchema,
  suggestionQuerySchema,
  suggestionsSchema,
} from '@mall/core/contract/search';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { listProducts } from './list-products.ts';
import { getSuggestions } from './suggestions.ts';

export function registerSearchRoutes(api: Api, context: Context): void {
  api.get(
    '/products',
    {
      config: { access: 'public', isSharedByGuests: true },
      schema: {
        operationId: 'listProducts',
        summary: 'List or search products',
        querystring: productListQuerySchema,
        response: { 200: productPageSchema },
      },
    },
    (request) => listProducts(context, request.viewer, request.query),
  );

  api.get(
    '/search/suggestions',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getSearchSuggestions',
        summary: 'Suggest queries and products for unfinished text',
        querystring: suggestionQuerySchema,
        response: { 200: suggestionsSchema },
      },
    },
    (request) => getSuggestions(context, request.query.q),
  );
}
