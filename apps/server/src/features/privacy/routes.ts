import { deletionPreviewSchema, deletionRequestSchema } from '@mall/core/contract/privacy';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { clearSessionCookie } from '../../platform/sessions/session-transport.ts';
import { rateLimits } from '../accounts/rate-limits.ts';
import { hasOpenOrders } from './open-orders.ts';
import { requestDeletion } from './request-deletion.ts';

export function registerPrivacyRoutes(api: Api, context: Context): void {
  api.get(
    '/account/deletion',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'previewDeletion',
        summary: 'Tell whether deleting the account would have to wait',
        response: { 200: deletionPreviewSchema },
      },
    },
    async (request) => ({ hasOpenOrders: await hasOpenOrders(context, requireViewer(request).id) }),
  );

  api.post(
    '/account/deletion',
    {
      // Shared with password changes, since both check a guess at the password.
      config: { access: 'member', rateLimit: rateLimits.passwordChanges },
      schema: {
        operationId: 'requestDeletion',
        summary: 'End every session and have the account deleted',
        body: deletionRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await requestDeletion(context, requireViewer(request).id, request.body.currentPassword);
      clearSessionCookie(reply);
      return reply.status(204).send();
    },
  );
}
