import {
  staffProductSchema,
  stockAdjustmentInputSchema,
  stockAdjustmentSchema,
  uploadedPictureSchema,
} from '@mall/core/contract/catalog-staff';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { requireFound } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { readUploadedImage } from '../../platform/http/read-upload.ts';
import { storePicture } from './pictures.ts';
import { findStaffProduct } from './staff-products.ts';
import { adjustStock, listStockAdjustments } from './stock-adjustments.ts';

const uploadRateLimit = { name: 'picture-upload', maxRequests: 600, windowSeconds: 600 };

export function registerStaffCatalogRoutes(api: Api, context: Context): void {
  api.post(
    '/staff/pictures',
    {
      config: { access: 'merchandiser', rateLimit: uploadRateLimit },
      schema: {
        operationId: 'uploadPicture',
        summary: 'Upload one public JPEG, PNG or WebP picture of at most 5 MB as multipart/form-data',
        response: { 200: uploadedPictureSchema },
      },
    },
    async (request) => ({ path: await storePicture(context, await readUploadedImage(request)) }),
  );

  api.get(
    '/staff/products/:id/stock-adjustments',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'listStockAdjustments',
        summary: "List a product's stock adjustments, newest first",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(stockAdjustmentSchema) },
      },
    },
    (request) => listStockAdjustments(context, request.params.id, request.query),
  );

  api.post(
    '/staff/products/:id/stock-adjustments',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'adjustStock',
        summary: "Add to or subtract from a SKU's stock",
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: stockAdjustmentInputSchema,
        response: { 200: staffProductSchema },
      },
    },
    async (request) => {
      await adjustStock(context, readIntent(request), request.params.id, request.body);
      return requireFound(await findStaffProduct(context, request.params.id), 'Product');
    },
  );
}
