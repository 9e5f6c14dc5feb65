import {
  codeConfirmationSchema,
  codeRequestSchema,
  sentCodeSchema,
  sessionTransportHeadersSchema,
  signUpResultSchema,
  signUpSchema,
  verifiedPhoneSchema,
} from '@mall/core/contract/accounts';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { deliverSessionToken } from '../../platform/sessions/session-transport.ts';
import { confirmCode, sendCode } from './phone-verification.ts';
import { rateLimits } from './rate-limits.ts';
import { signUp } from './sign-up.ts';

export function registerSignUpRoutes(api: Api, context: Context): void {
  api.post(
    '/phone-verifications',
    {
      config: { access: 'public', rateLimit: rateLimits.messagesPerAddress },
      schema: {
        operationId: 'sendVerificationCode',
        summary: 'Text a code to a mobile number',
        body: codeRequestSchema,
        response: { 200: sentCodeSchema },
      },
    },
    (request) => sendCode(context, request.body),
  );

  api.post(
    '/phone-verifications/confirm',
    {
      config: { access: 'public', rateLimit: rateLimits.credentialsPerAddress },
      schema: {
        operationId: 'confirmVerificationCode',
        summary: 'Confirm a code, which makes its verificationId a proof of the number',
        body: codeConfirmationSchema,
        response: { 200: verifiedPhoneSchema },
      },
    },
    (request) => confirmCode(context, request.body),
  );

  api.post(
    '/accounts',
    {
      config: { access: 'public', rateLimit: rateLimits.credentialsPerAddress },
      schema: {
        operationId: 'signUp',
        summary: 'Sign up with a verified number',
        headers: sessionTransportHeadersSchema,
        body: signUpSchema,
        response: { 200: signUpResultSchema },
      },
    },
    async (request, reply) => {
      const result = await signUp(context, request.body);
      return { ...result, token: deliverSessionToken(reply, context.settings, result.token) };
    },
  );
}
