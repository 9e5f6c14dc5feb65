import { makeDeposit } from '@mall/dev-server/fixtures/bank-transfers';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { createTransferScenario } from '@mall/dev-server/testing/transfer-scenario';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { cancelWholeOrder } from '../order-claims/cancel-whole-order.ts';

const server = await startTestServer();
const { context, request } = server;
const { staff, arrangeTransfer, listStaffItems } = await createTransferScenario(server);
afterAll(server.close);

type Transfer = Awaited<ReturnType<typeof arrangeTransfer>>;

const LIST_PATH = '/api/staff/cash-receipts';

function requestReceipt({ member, order }: Transfer, purpose = 'incomeDeduction') {
  return request('PUT', `/api/orders/${order.id}/cash-receipt`, {
    as: member,
    body: { purpose, identifier: '+82 10-1234-5678' },
  });
}

test('staff see a request once its order is paid', async () => {
  const transfer = await arrangeTransfer();
  await requestReceipt(transfer);
  expect(await listStaffItems(LIST_PATH, transfer)).toEqual([]);
  await makeDeposit(context, transfer.order.id);
  expect(await listStaffItems(LIST_PATH, transfer)).toMatchObject([
    { identifier: '01012345678', amountWon: 50_000 },
  ]);
});

async function readReceiptAfterJobs({ member, order }: Transfer) {
  await server.runDueJobs();
  const response = await request('GET', `/api/orders/${order.id}/bank-transfer`, { as: member });
  return response.json().cashReceipt;
}

test('the request of an order that awaits its deposit is kept', async () => {
  const transfer = await arrangeTransfer();
  await requestReceipt(transfer);
  expect(await readReceiptAfterJobs(transfer)).toMatchObject({ isIssued: false });
});

test('the request of an order cancelled before its deposit is deleted', async () => {
  const transfer = await arrangeTransfer();
  await requestReceipt(transfer);
  await request('POST', `/api/orders/${transfer.order.id}/cancel-unpaid`, { as: transfer.member });
  expect(await readReceiptAfterJobs(transfer)).toBeNull();
});

test('the request of a fully refunded order is deleted', async () => {
  const transfer = await arrangeTransfer();
  await requestReceipt(transfer);
  await makeDeposit(context, transfer.order.id);
  await runTransaction(context, (tx) => cancelWholeOrder(tx, transfer.order.id));
  expect(await readReceiptAfterJobs(transfer)).toBeNull();
});

test('a mobile number is not a business number', async () => {
  expect((await requestReceipt(await arrangeTransfer(), 'expenseProof')).statusCode).toBe(400);
});

test('an issued receipt cannot be changed', async () => {
  const transfer = await arrangeTransfer();
  await requestReceipt(transfer);
  await makeDeposit(context, transfer.order.id);
  await request('POST', `${LIST_PATH}/issued`, { as: staff, body: { ids: [transfer.order.attemptId] } });
  expect((await requestReceipt(transfer)).json()).toMatchObject({ code: 'cashReceiptIssued' });
});
