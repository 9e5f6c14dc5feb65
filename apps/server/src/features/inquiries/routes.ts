import { idParamsSchema, idSchema } from '@mall/core/contract/fields';
import {
  inquiryInputSchema,
  inquiryPostInputSchema,
  inquirySchema,
  inquirySummarySchema,
} from '@mall/core/contract/inquiries';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { getInquiry, listInquiries } from './read-inquiries.ts';
import { addFollowUp, createInquiry, deleteInquiry } from './write-inquiries.ts';

const inquiryRateLimit: RateLimit = { name: 'inquiry', maxRequests: 20, windowSeconds: 600 };

export function registerInquiryRoutes(api: Api, context: Context): void {
  api.get(
    '/products/:id/inquiries',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listProductInquiries',
        summary: "List a product's questions",
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(inquirySummarySchema) },
      },
    },
    (request) =>
      listInquiries(context, { id: request.viewer?.id }, { productId: request.params.id }, request.query),
  );

  api.get(
    '/inquiries',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listMyInquiries',
        summary: "List the caller's inquiries",
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(inquirySummarySchema) },
      },
    },
    (request) => {
      const { id } = requireViewer(request);
      return listInquiries(context, { id }, { userId: id }, request.query);
    },
  );

  api.get(
    '/inquiries/:id',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getInquiry',
        summary: "Get a public inquiry, or the caller's own",
        params: idParamsSchema,
        response: { 200: inquirySchema },
      },
    },
    (request) => getInquiry(context, { id: request.viewer?.id }, request.params.id),
  );

  api.post(
    '/inquiries',
    {
      config: { access: 'member', rateLimit: inquiryRateLimit },
      schema: {
        operationId: 'createInquiry',
        summary: 'Ask about a product, an order or anything else',
        headers: idempotencyHeadersSchema,
        body: inquiryInputSchema,
        response: { 200: z.object({ id: idSchema }) },
      },
    },
    (request) => createInquiry(context, readIntent(request), request.body),
  );

  api.post(
    '/inquiries/:id/posts',
    {
      config: { access: 'member', rateLimit: inquiryRateLimit },
      schema: {
        operationId: 'addInquiryFollowUp',
        summary: 'Add a follow-up, which reopens the inquiry',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: inquiryPostInputSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await addFollowUp(context, readIntent(request), request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/inquiries/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'deleteInquiry',
        summary: 'Delete an inquiry that has no answer',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await deleteInquiry(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
