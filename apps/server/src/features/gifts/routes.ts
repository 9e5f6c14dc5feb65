import { addressSchema } from '@mall/core/contract/addresses';
import { idParamsSchema } from '@mall/core/contract/fields';
import {
  giftCodeParamsSchema,
  receivedGiftPageSchema,
  receivedGiftSchema,
  sentGiftPageSchema,
  sentGiftSchema,
} from '@mall/core/contract/gifts';
import { pageQuerySchema } from '@mall/core/contract/pagination';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import type { RateLimit } from '../../platform/http/rate-limit.ts';
import { acceptGift, declineGift } from './answer-gift.ts';
import { getGiftByCode, getSentGift, listReceivedGifts, listSentGifts } from './read-gifts.ts';

const giftLinkRateLimit: RateLimit = { name: 'gift-link', maxRequests: 120, windowSeconds: 60 };

export function registerGiftRoutes(api: Api, context: Context): void {
  api.get(
    '/gifts/sent',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listSentGifts',
        summary: 'The gifts that I sent, newest first',
        querystring: pageQuerySchema,
        response: { 200: sentGiftPageSchema },
      },
    },
    (request) => listSentGifts(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/gifts/received',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listReceivedGifts',
        summary: 'The gifts sent to my mobile number, newest first',
        querystring: pageQuerySchema,
        response: { 200: receivedGiftPageSchema },
      },
    },
    (request) => listReceivedGifts(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/orders/:id/gift',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getSentGift',
        summary: 'The gift of my order',
        params: idParamsSchema,
        response: { 200: sentGiftSchema },
      },
    },
    (request) => getSentGift(context, requireViewer(request).id, request.params.id),
  );

  api.get(
    '/gift-links/:code',
    {
      config: { access: 'public', rateLimit: giftLinkRateLimit },
      schema: {
        operationId: 'getGiftByCode',
        summary: 'The gift that a link names',
        params: giftCodeParamsSchema,
        response: { 200: receivedGiftSchema },
      },
    },
    (request) => getGiftByCode(context, request.params.code),
  );

  api.post(
    '/gift-links/:code/address',
    {
      config: { access: 'public', rateLimit: giftLinkRateLimit },
      schema: {
        operationId: 'acceptGift',
        summary: 'Enter the address of a gift, once',
        params: giftCodeParamsSchema,
        body: addressSchema,
        response: { 200: receivedGiftSchema },
      },
    },
    (request) => acceptGift(context, request.params.code, request.body),
  );

  api.post(
    '/gift-links/:code/decline',
    {
      config: { access: 'public', rateLimit: giftLinkRateLimit },
      schema: {
        operationId: 'declineGift',
        summary: 'Decline a gift, which refunds its sender',
        params: giftCodeParamsSchema,
        response: { 200: receivedGiftSchema },
      },
    },
    (request) => declineGift(context, request.params.code),
  );
}
