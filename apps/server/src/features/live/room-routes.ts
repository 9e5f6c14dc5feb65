import { claimableCouponSchema } from '@mall/core/contract/coupons';
import { idParamsSchema } from '@mall/core/contract/fields';
import { dropParamsSchema, liveMessageInputSchema, liveMessageSchema } from '@mall/core/contract/live';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { idempotencyHeadersSchema } from '../../platform/http/idempotency.ts';
import { claimDrop, getDrop } from './coupon-drops.ts';
import { listRecentMessages } from './messages.ts';
import { postMessage } from './post-message.ts';

const chatRateLimit = { name: 'live-chat', maxRequests: 60, windowSeconds: 60 };

export function registerRoomRoutes(api: Api, context: Context): void {
  api.get(
    '/live-streams/:id/messages',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listLiveMessages',
        summary: "List a stream's latest chat messages",
        params: idParamsSchema,
        response: { 200: z.object({ items: z.array(liveMessageSchema) }) },
      },
    },
    async (request) => ({ items: await listRecentMessages(context, request.params.id) }),
  );

  api.post(
    '/live-streams/:id/messages',
    {
      config: { access: 'member', rateLimit: chatRateLimit },
      schema: {
        operationId: 'postLiveMessage',
        summary: 'Send a chat message',
        headers: idempotencyHeadersSchema,
        params: idParamsSchema,
        body: liveMessageInputSchema,
        response: { 200: liveMessageSchema },
      },
    },
    (request) =>
      postMessage(context, requireViewer(request), {
        liveStreamId: request.params.id,
        idempotencyKey: request.headers['idempotency-key'],
        text: request.body.text,
      }),
  );

  api.get(
    '/live-streams/:id/drops/:couponId',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getLiveDrop',
        summary: 'Tell whether the member can claim the current coupon drop',
        params: dropParamsSchema,
        response: { 200: claimableCouponSchema },
      },
    },
    (request) => getDrop(context, requireViewer(request), request.params.id, request.params.couponId),
  );

  api.post(
    '/live-streams/:id/drops/:couponId/claim',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'claimLiveDrop',
        summary: 'Claim a coupon from the current drop',
        params: dropParamsSchema,
        response: { 200: claimableCouponSchema },
      },
    },
    (request) => claimDrop(context, requireViewer(request), request.params.id, request.params.couponId),
  );
}
