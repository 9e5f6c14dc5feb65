import { makeDeposit } from '@mall/dev-server/fixtures/bank-transfers';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { createTransferScenario } from '@mall/dev-server/testing/transfer-scenario';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { cancelWholeOrder } from '../order-claims/cancel-whole-order.ts';

const server = await startTestServer();
const { context, request, db } = server;
const { staff, arrangeTransfer, importRows, listStaffItems, getItemPath } =
  await createTransferScenario(server);
afterAll(server.close);

type Transfer = Awaited<ReturnType<typeof arrangeTransfer>>;

const REFUND_ACCOUNT = { bankName: '국민은행', accountNumber: '123456-78-901234', holderName: '김온샵' };
const QUEUE_PATH = '/api/staff/refunds';

async function arrangeRefund() {
  const transfer = await arrangeTransfer();
  await makeDeposit(context, transfer.order.id);
  await runTransaction(context, (tx) => cancelWholeOrder(tx, transfer.order.id));
  await server.runQueuedJobs();
  return transfer;
}

function enterAccount({ member, order }: Transfer) {
  return request('PUT', `/api/orders/${order.id}/refund-account`, { as: member, body: REFUND_ACCOUNT });
}

test('the buyer is asked for an account', async () => {
  const { member } = await arrangeRefund();
  const notifications = await db
    .selectFrom('notifications')
    .select('message')
    .where('userId', '=', member.id)
    .execute();
  expect(notifications).toContainEqual({ message: 'refundAccountNeeded' });
});

test('a refund without an account cannot be marked sent', async () => {
  const path = await getItemPath(QUEUE_PATH, await arrangeRefund());
  expect((await request('POST', `${path}/sent`, { as: staff })).json()).toMatchObject({
    code: 'refundAccountMissing',
  });
});

test('a refund is queued with its due date until it is marked sent', async () => {
  const transfer = await arrangeRefund();
  await enterAccount(transfer);
  expect(await listStaffItems(QUEUE_PATH, transfer)).toMatchObject([
    { amountWon: 50_000, dueOn: '2027-01-14' },
  ]);
  await request('POST', `${await getItemPath(QUEUE_PATH, transfer)}/sent`, { as: staff });
  expect(await listStaffItems(QUEUE_PATH, transfer)).toEqual([]);
});

test('the account is stored encrypted and decrypted for staff', async () => {
  const transfer = await arrangeRefund();
  await enterAccount(transfer);
  const rows = await db.selectFrom('bankTransfers').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain('12345678901234');
  const response = await request('GET', await getItemPath(QUEUE_PATH, transfer), { as: staff });
  expect(response.json()).toMatchObject({ refundAccount: { accountNumber: '12345678901234' } });
});

test('another member cannot set the account', async () => {
  const transfer = await arrangeRefund();
  expect((await enterAccount({ ...transfer, member: await createUser(context) })).statusCode).toBe(404);
});

test('an order cancelled between an import and its job is refunded', async () => {
  const transfer = await arrangeTransfer();
  await importRows(transfer.report);
  await request('POST', `/api/orders/${transfer.order.id}/cancel-unpaid`, { as: transfer.member });
  await server.runQueuedJobs();
  expect(await listStaffItems(QUEUE_PATH, transfer)).toMatchObject([{ amountWon: 50_000 }]);
});
