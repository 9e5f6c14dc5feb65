import { idParamsSchema } from '@mall/core/contract/fields';
import { productDetailSchema } from '@mall/core/contract/storefront';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { getPreviewOffer } from '../offers/product-offer.ts';
import { getProductDetail } from './product-detail.ts';

export function registerPreviewRoute(api: Api, context: Context): void {
  api.get(
    '/staff/products/:id/preview',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'previewProduct',
        summary:
          'Get Product Detail as a guest sees it, with a draft or hidden product as if it were on sale',
        params: idParamsSchema,
        response: { 200: productDetailSchema },
      },
    },
    (request) => getProductDetail(context, null, request.params.id, undefined, getPreviewOffer),
  );
}
