import {
  accountSchema,
  biometricChangeSchema,
  marketingConsentsSchema,
  nameChangeSchema,
  passwordChangeSchema,
  phoneProofSchema,
} from '@mall/core/contract/accounts';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { changePassword } from './change-password.ts';
import { setMarketingConsents } from './consents.ts';
import { changeName, changePhone, getAccount, setBiometricEnabled } from './profile.ts';
import { rateLimits } from './rate-limits.ts';

export function registerAccountRoutes(api: Api, context: Context): void {
  api.get(
    '/account',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getAccount',
        summary: "The member's own details and consents",
        response: { 200: accountSchema },
      },
    },
    (request) => getAccount(context, requireViewer(request).id),
  );

  api.put(
    '/account/name',
    {
      config: { access: 'member', rateLimit: rateLimits.accountChanges },
      schema: {
        operationId: 'changeName',
        summary: 'Change the name',
        body: nameChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changeName(context, requireViewer(request).id, request.body.name);
      return reply.status(204).send();
    },
  );

  api.put(
    '/account/phone',
    {
      config: { access: 'member', rateLimit: rateLimits.accountChanges },
      schema: {
        operationId: 'changePhone',
        summary: 'Change to a verified mobile number',
        body: phoneProofSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changePhone(context, requireViewer(request).id, request.body.verificationId);
      return reply.status(204).send();
    },
  );

  api.put(
    '/account/password',
    {
      config: { access: 'member', rateLimit: rateLimits.passwordChanges },
      schema: {
        operationId: 'changePassword',
        summary: 'Change the password and sign the other devices out',
        body: passwordChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changePassword(context, requireViewer(request), request.body);
      return reply.status(204).send();
    },
  );

  api.put(
    '/account/marketing-consents',
    {
      config: { access: 'member', rateLimit: rateLimits.accountChanges },
      schema: {
        operationId: 'setMarketingConsents',
        summary: 'Grant or withdraw the marketing consents',
        body: marketingConsentsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setMarketingConsents(context, requireViewer(request).id, request.body);
      return reply.status(204).send();
    },
  );

  api.put(
    '/account/biometric-login',
    {
      config: { access: 'member', rateLimit: rateLimits.accountChanges },
      schema: {
        operationId: 'setBiometricEnabled',
        summary: "Record the member's latest choice about biometric login",
        body: biometricChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await setBiometricEnabled(context, requireViewer(request).id, request.body.biometricEnabled);
      return reply.status(204).send();
    },
  );
}
