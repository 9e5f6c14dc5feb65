import { createHmac, randomUUID } from 'node:crypto';
import { depositReportSchema } from '@mall/core/contract/bank-transfers';
import { listTransfers } from '@mall/server/features/bank-transfers/read-transfers';
import type { Api } from '@mall/server/platform/http/api';
import type { Server } from '@mall/server/server';

/** A made-up bank. */
export const TEST_BANK_SETTINGS = {
  BANK_NAME: '테스트은행',
  BANK_ACCOUNT_NUMBERS: '99901234560001..99901234561000',
  BANK_NOTICE_SECRET: 'development-only-notice-secret-0123456789',
};

/** Signs and sends a deposit notice as docs/bank-transfers.md tells a bank to. */
export function sendDepositNotice(
  { app }: Pick<Server, 'app'>,
  notice: object,
  secret = TEST_BANK_SETTINGS.BANK_NOTICE_SECRET,
) {
  const body = JSON.stringify(notice);
  const signature = createHmac('sha256', secret).update(body).digest('hex');
  return app.inject({
    method: 'POST',
    url: '/api/bank/deposit-notices',
    headers: { 'content-type': 'application/json', 'x-signature': signature },
    body,
  });
}

/** What the dev panel's test bank lists and sends. */
export function registerTestBankRoutes(server: Server): void {
  const { context } = server;
  const api: Api = server.app.withTypeProvider();

  api.get('/dev/bank/transfers', () => listTransfers(context, { limit: 10 }));

  api.post(
    '/dev/bank/deposits',
    { schema: { body: depositReportSchema.pick({ accountNumber: true, amountWon: true }) } },
    async (request, reply) => {
      const notice = {
        ...request.body,
        transactionId: randomUUID(),
        depositedAt: context.clock.now(),
        depositorName: '테스트 입금',
      };
      const response = await sendDepositNotice(server, notice, context.settings.BANK_NOTICE_SECRET);
      return reply.code(response.statusCode).send(response.json());
    },
  );
}
