import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@mall/core/time/durations';
import {
  buildDepositReport,
  createTransferOrder,
  makeDeposit,
} from '@mall/dev-server/fixtures/bank-transfers';
import { createUser } from '@mall/dev-server/fixtures/users';
import { sendDepositNotice } from '@mall/dev-server/stand-ins/test-bank';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import type { DepositReport } from '@mall/core/contract/bank-transfers';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../platform/database/transaction.ts';
import { cancelWholeOrder } from '../order-claims/cancel-whole-order.ts';
import { getOrderForStaff } from '../orders/read-orders.ts';
import { importBankStatement, previewBankStatement } from './record-deposits.ts';

const server = await startTestServer();
const { context, request, clock, db } = server;
const checkout = createCheckoutClient(server);
const staff = await createUser(context, { role: 'consultant' });
afterAll(server.close);
beforeEach(() => {
  clock.set(TEST_START_TIME);
});

const REFUND_ACCOUNT = { bankName: '국민은행', accountNumber: '123456-78-901234', holderName: '김온샵' };

async function arrangeTransfer() {
  const { member, lines } = await checkout.arrangePurchase();
  const order = await createTransferOrder(context, member, lines);
  return { member, order, report: await buildDepositReport(context, order.id) };
}

type Transfer = Awaited<ReturnType<typeof arrangeTransfer>>;

function importRows(...reports: DepositReport[]) {
  return runTransaction(context, (tx) =>
    importBankStatement(
      tx,
      reports.map((report) => ({ ...report, transactionId: null })),
    ),
  );
}

function listDeposits({ report }: Transfer) {
  return db.selectFrom('deposits').selectAll().where('accountNumber', '=', report.accountNumber).execute();
}

async function listStaffItems(path: string, { order }: Transfer) {
  const response = await request('GET', path, { as: staff, query: { limit: '100' } });
  const { items } = response.json<{ items: { id: string; orderNumber: string }[] }>();
  return items.filter(({ orderNumber }) => orderNumber === order.number);
}

async function getItemPath(listPath: string, transfer: Transfer) {
  const [item] = await listStaffItems(listPath, transfer);
  if (!item) throw new Error(`${listPath} has no item for order ${transfer.order.number}`);
  return `${listPath}/${item.id}`;
}

describe('deposit notice', () => {
  test('a signed notice pays the order, and delivery counts from then', async () => {
    const { order, report } = await arrangeTransfer();
    clock.advance(2 * HOUR_MS);
    const response = await sendDepositNotice(server, { ...report, depositedAt: clock.now() });
    expect(response.json()).toEqual({ result: 'matched' });
    expect(await getOrderForStaff(context, order.id)).toMatchObject({
      status: 'paid',
      shipments: [{ deliveryDate: '2027-01-13' }],
    });
  });

  test('a notice signed with another secret records nothing', async () => {
    const transfer = await arrangeTransfer();
    expect((await sendDepositNotice(server, transfer.report, 'another secret')).statusCode).toBe(401);
    expect(await listDeposits(transfer)).toEqual([]);
  });

  test('a notice without a signature is refused', async () => {
    const { report } = await arrangeTransfer();
    expect((await request('POST', '/api/bank/deposit-notices', { body: report })).statusCode).toBe(401);
  });
});

describe('a deposit counts once', () => {
  const reporters = {
    notice: ({ report }: Transfer) => sendDepositNotice(server, report),
    statement: ({ report }: Transfer) => importRows(report),
    staff: ({ order, report }: Transfer) =>
      request('POST', `/api/staff/bank-transfers/${order.attemptId}/deposits`, {
        as: staff,
        body: { amountWon: report.amountWon, depositedAt: clock.now() },
      }),
  };

  test.each([
    ['notice', 'staff', 'statement'],
    ['notice', 'statement', 'staff'],
    ['staff', 'notice', 'statement'],
    ['staff', 'statement', 'notice'],
    ['statement', 'notice', 'staff'],
    ['statement', 'staff', 'notice'],
  ] as const)('reported twice each by %s, %s and %s', async (...sources) => {
    const transfer = await arrangeTransfer();
    for (const source of [...sources, ...sources]) {
      clock.advance(HOUR_MS);
      await reporters[source](transfer);
      expect(await listDeposits(transfer)).toMatchObject([{ outcome: 'matched' }]);
    }
    await server.runQueuedJobs();
    expect(await checkout.listLedgerEntries(transfer.order.id)).toEqual([
      { kind: 'deposit', amountWon: 50_000 },
    ]);
  });

  test('confirmed by staff days after its notice', async () => {
    const transfer = await arrangeTransfer();
    await reporters.notice(transfer);
    clock.advance(3 * DAY_MS);
    expect((await reporters.staff(transfer)).json()).toEqual({ result: 'alreadyRecorded' });
  });

  test('reported concurrently by every source', async () => {
    const transfer = await arrangeTransfer();
    await Promise.all(Object.values(reporters).flatMap((report) => [report(transfer), report(transfer)]));
    expect(await listDeposits(transfer)).toHaveLength(1);
  });

  test('two equal statement rows are two deposits, however often they are imported', async () => {
    const { report } = await arrangeTransfer();
    expect(await importRows(report, report)).toEqual(['matched', 'second']);
    expect(await importRows(report, report)).toEqual(['alreadyRecorded', 'alreadyRecorded']);
  });

  test('a later statement with another time holds another deposit', async () => {
    const { report } = await arrangeTransfer();
    await importRows(report);
    expect(await importRows({ ...report, depositedAt: addDuration(report.depositedAt, MINUTE_MS) })).toEqual([
      'second',
    ]);
  });

  test('a preview records nothing', async () => {
    const transfer = await arrangeTransfer();
    const rows = [transfer.report, { ...transfer.report, accountNumber: '11112222' }];
    expect(await previewBankStatement(context, rows)).toEqual(['matched', 'unknownAccount']);
    expect(await listDeposits(transfer)).toEqual([]);
  });
});

describe('unmatched deposits', () => {
  const QUEUE_PATH = '/api/staff/unmatched-deposits';

  test('a wrong amount is queued, and the order can still be paid', async () => {
    const transfer = await arrangeTransfer();
    await makeDeposit(context, transfer.order.id, { amountWon: 49_000 });
    expect(await listStaffItems(QUEUE_PATH, transfer)).toMatchObject([
      { outcome: 'wrongAmount', amountWon: 49_000, dueOn: '2027-01-14' },
    ]);
    expect(await makeDeposit(context, transfer.order.id)).toBe('matched');
  });

  test('a deposit at the deadline is late', async () => {
    const { order } = await arrangeTransfer();
    clock.advance(DAY_MS);
    expect(await makeDeposit(context, order.id)).toBe('late');
  });

  test('a notice with another transaction id is a second deposit', async () => {
    const { order } = await arrangeTransfer();
    await makeDeposit(context, order.id);
    expect(await makeDeposit(context, order.id)).toBe('second');
  });

  test('returning a deposit twice enters one refund and empties the queue', async () => {
    const transfer = await arrangeTransfer();
    await makeDeposit(context, transfer.order.id, { amountWon: 1234 });
    const path = `${await getItemPath(QUEUE_PATH, transfer)}/resolution`;
    const options = { as: staff, body: { status: 'returned', reason: '이체 완료' } };
    await Promise.all([request('PUT', path, options), request('PUT', path, options)]);

    const entries = await db
      .selectFrom('ledgerEntries')
      .select('kind')
      .where('amountWon', '=', 1234)
      .orderBy('id')
      .execute();
    expect(entries).toEqual([{ kind: 'deposit' }, { kind: 'refund' }]);
    expect(await listStaffItems(QUEUE_PATH, transfer)).toEqual([]);
  });
});

describe('refunds', () => {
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
});

describe('cash receipts', () => {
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
});

test('staff find a transfer by its account number or order number', async () => {
  const { order, report } = await arrangeTransfer();
  for (const search of [report.accountNumber, order.number]) {
    const response = await request('GET', '/api/staff/bank-transfers', { as: staff, query: { search } });
    expect(response.json()).toMatchObject({ items: [{ id: order.attemptId }] });
  }
});
