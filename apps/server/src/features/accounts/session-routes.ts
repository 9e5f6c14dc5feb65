import {
  deviceSessionSchema,
  newSessionSchema,
  sessionSchema,
  sessionTransportHeadersSchema,
  signInSchema,
} from '@mall/core/contract/accounts';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { getClientAddress } from '../../platform/http/client-address.ts';
import { clearSessionCookie, deliverSessionToken } from '../../platform/sessions/session-transport.ts';
import { revokeSessions } from '../../platform/sessions/sessions.ts';
import { listSessions } from './list-sessions.ts';
import { rateLimits } from './rate-limits.ts';
import { signIn } from './sign-in.ts';

export function registerSessionRoutes(api: Api, context: Context): void {
  api.get(
    '/session',
    {
      config: { access: 'public' },
      schema: { operationId: 'getSession', summary: 'Who is signed in', response: { 200: sessionSchema } },
    },
    (request) => ({ user: request.viewer }),
  );

  api.post(
    '/session',
    {
      config: { access: 'public', rateLimit: rateLimits.credentialsPerAddress },
      schema: {
        operationId: 'signIn',
        summary: 'Sign in',
        headers: sessionTransportHeadersSchema,
        body: signInSchema,
        response: { 200: newSessionSchema },
      },
    },
    async (request, reply) => {
      const { user, token } = await signIn(context, request.body, getClientAddress(request));
      return { user, token: deliverSessionToken(reply, context.settings, token) };
    },
  );

  api.delete(
    '/session',
    {
      // Public, so that signing out of an expired session still clears its cookie.
      config: { access: 'public' },
      schema: { operationId: 'signOut', summary: 'Sign out', response: { 204: z.undefined() } },
    },
    async ({ viewer }, reply) => {
      if (viewer) await revokeSessions(context, viewer.id, { only: viewer.sessionId });
      clearSessionCookie(reply);
      return reply.status(204).send();
    },
  );

  api.get(
    '/sessions',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listSessions',
        summary: 'The devices that are signed in',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(deviceSessionSchema) },
      },
    },
    (request) => listSessions(context, requireViewer(request), request.query),
  );

  api.delete(
    '/sessions',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'revokeOtherSessions',
        summary: 'Sign every other device out',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const viewer = requireViewer(request);
      await revokeSessions(context, viewer.id, { except: viewer.sessionId });
      return reply.status(204).send();
    },
  );

  api.delete(
    '/sessions/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'revokeSession',
        summary: 'Sign one device out',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await revokeSessions(context, requireViewer(request).id, { only: request.params.id });
      return reply.status(204).send();
    },
  );
}
