import { maskEmail } from '@mall/core/accounts/mask-email';
import {
  foundEmailSchema,
  newSessionSchema,
  passwordResetSchema,
  phoneProofSchema,
  phoneResetRequestSchema,
  resetRequestSchema,
  sessionTransportHeadersSchema,
} from '@mall/core/contract/accounts';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { deliverSessionToken } from '../../platform/sessions/session-transport.ts';
import { findEmail } from './find-email.ts';
import { rateLimits } from './rate-limits.ts';
import { requestPasswordReset, resetPassword } from './reset-password.ts';

export function registerRecoveryRoutes(api: Api, context: Context): void {
  api.post(
    '/email-lookups',
    {
      config: { access: 'public', rateLimit: rateLimits.credentialsPerAddress },
      schema: {
        operationId: 'findEmail',
        summary: 'Find the masked email of the account that has a verified number',
        body: phoneProofSchema,
        response: { 200: foundEmailSchema },
      },
    },
    // Carriers reassign numbers, so the number's holder may not be the account's owner.
    async (request) => ({ maskedEmail: maskEmail(await findEmail(context, request.body.verificationId)) }),
  );

  api.post(
    '/email-lookups/password-reset',
    {
      config: { access: 'public', rateLimit: rateLimits.messagesPerAddress },
      schema: {
        operationId: 'requestPasswordResetByPhone',
        summary: 'Mail a reset link to the account that has a verified number',
        body: phoneResetRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const email = await findEmail(context, request.body.verificationId);
      await requestPasswordReset(context, { email, language: request.body.language });
      return reply.status(204).send();
    },
  );

  api.post(
    '/password-resets',
    {
      config: { access: 'public', rateLimit: rateLimits.messagesPerAddress },
      schema: {
        operationId: 'requestPasswordReset',
        summary: 'Mail a reset link, if the email has an account',
        body: resetRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await requestPasswordReset(context, request.body);
      return reply.status(204).send();
    },
  );

  api.post(
    '/password-resets/confirm',
    {
      config: { access: 'public', rateLimit: rateLimits.credentialsPerAddress },
      schema: {
        operationId: 'resetPassword',
        summary: "Set a new password with a reset link's token, and sign in",
        headers: sessionTransportHeadersSchema,
        body: passwordResetSchema,
        response: { 200: newSessionSchema },
      },
    },
    async (request, reply) => {
      const { user, token } = await resetPassword(context, request.body);
      return { user, token: deliverSessionToken(reply, context.settings, token) };
    },
  );
}
