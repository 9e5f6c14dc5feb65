import { reasonBodySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import {
  inquiryPostInputSchema,
  inquiryQueueQuerySchema,
  inquirySummarySchema,
  staffInquirySchema,
} from '@mall/core/contract/inquiries';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema, readIntent } from '../../platform/http/idempotency.ts';
import { getStaffInquiry, listInquiryQueue } from './read-inquiries.ts';
import { answerInquiry, makeInquiryPrivate } from './write-inquiries.ts';

const answerRateLimit = { name: 'inquiry-answer', maxRequests: 600, windowSeconds: 600 };

export function registerStaffInquiryRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/inquiries',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'listInquiryQueue',
        summary: 'List open or answered inquiries',
        querystring: inquiryQueueQuerySchema,
        response: { 200: createPageSchema(inquirySummarySchema) },
      },
    },
    (request) => listInquiryQueue(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/staff/inquiries/:id',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getStaffInquiry',
        summary: "Get an inquiry with its member's recent orders",
        params: idParamsSchema,
        response: { 200: staffInquirySchema },
      },
    },
    (request) => getStaffInquiry(context, requireViewer(request).id, request.params.id),
  );

  api.post(
    '/staff/inquiries/:id/answers',
    {
      config: { access: 'staff', rateLimit: answerRateLimit },
      schema: {
        operationId: 'answerInquiry',
        summary: 'Answer an inquiry and notify its member',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: inquiryPostInputSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await answerInquiry(context, readIntent(request), request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/inquiries/:id/make-private',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'makeInquiryPrivate',
        summary: 'Hide a public question from other shoppers',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await makeInquiryPrivate(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
