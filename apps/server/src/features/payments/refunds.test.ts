import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { requestRefund, sendRefundJob } from './refunds.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db, gateway } = server;
const { arrangePurchase, payOrder, listCharges } = createCheckoutClient(server);

async function arrangeRefund() {
  const { member, input } = await arrangePurchase();
  const { id: attemptId, orderId } = await payOrder(member, input);
  const refundAmount = (cause: string, amountWon: number) =>
    runTransaction(context, (tx) =>
      requestRefund(tx, { causeKey: `${cause}:${orderId}`, orderId, attemptId, amountWon }),
    );
  return { member, attemptId, refundAmount };
}

test('a refund that times out and is retried is paid once', async () => {
  const { member, attemptId, refundAmount } = await arrangeRefund();
  await refundAmount('first', 20_000);
  const refund = await db
    .selectFrom('refunds')
    .select('id')
    .where('attemptId', '=', attemptId)
    .executeTakeFirstOrThrow();
  gateway.faults.lostReplyRate = 1;
  await expect(sendRefundJob.handle(context, { refundId: refund.id })).rejects.toThrow('lost its reply');
  gateway.faults.lostReplyRate = 0;
  await server.runQueuedJobs();

  expect(await listCharges(member)).toMatchObject([{ refundedWon: 20_000 }]);
});

test('a repeated cause refunds nothing more', async () => {
  const { member, refundAmount } = await arrangeRefund();
  await refundAmount('first', 20_000);
  await refundAmount('first', 20_000);
  await server.runQueuedJobs();
  expect(await listCharges(member)).toMatchObject([{ refundedWon: 20_000 }]);
});

test('refunds cannot add up to more than was paid', async () => {
  const { refundAmount } = await arrangeRefund();
  await refundAmount('first', 30_000);
  await expect(refundAmount('second', 20_001)).rejects.toThrow('exceeds');
});

test('the database refuses to change the ledger', async () => {
  await expect(db.updateTable('ledgerEntries').set({ amountWon: 1 }).execute()).rejects.toThrow(
    'not allowed',
  );
  await expect(db.deleteFrom('ledgerEntries').execute()).rejects.toThrow('not allowed');
});
