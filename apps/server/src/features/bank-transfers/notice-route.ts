import { createHmac, timingSafeEqual } from 'node:crypto';
import { depositNoticeSchema, depositResultSchema } from '@mall/core/contract/bank-transfers';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../../platform/api-error.ts';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { reportDeposit } from './record-deposits.ts';

const signatureHeadersSchema = z.looseObject({
  'x-signature': z.hash('sha256').describe('HMAC-SHA256 of the body under BANK_NOTICE_SECRET, in hex'),
});

function isSignatureValid(secret: string, body: Buffer, headers: unknown): boolean {
  const signature = signatureHeadersSchema.safeParse(headers).data?.['x-signature'];
  if (signature === undefined) return false;
  return timingSafeEqual(Buffer.from(signature, 'hex'), createHmac('sha256', secret).update(body).digest());
}

function parseSignedBody({ body, headers }: FastifyRequest, secret: string | undefined): unknown {
  if (secret === undefined || !Buffer.isBuffer(body) || !isSignatureValid(secret, body, headers)) {
    throw new ApiError('unauthenticated', 'x-signature is not the HMAC of the body under BANK_NOTICE_SECRET');
  }
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('invalidInput', 'The body is not valid JSON');
  }
}

export function registerDepositNoticeRoute(api: Api, context: Context): void {
  // The signature covers the body's exact bytes, so this scope parses them only after checking it.
  void api.register((scope, _options, finishRegistration) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) => {
      done(null, body);
    });
    scope.addHook('preValidation', (request, _reply, done) => {
      request.body = parseSignedBody(request, context.settings.BANK_NOTICE_SECRET);
      done();
    });

    const signedApi: Api = scope.withTypeProvider();
    signedApi.post(
      '/bank/deposit-notices',
      {
        config: { access: 'signed' },
        schema: {
          operationId: 'receiveDepositNotice',
          summary: 'The bank reports a deposit; safe to repeat',
          headers: signatureHeadersSchema,
          body: depositNoticeSchema,
          response: { 200: depositResultSchema },
        },
      },
      (request) => reportDeposit(context, 'notice', request.body),
    );
    finishRegistration();
  });
}
