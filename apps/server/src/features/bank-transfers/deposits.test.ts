import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@mall/core/time/durations';
import { makeDeposit } from '@mall/dev-server/fixtures/bank-transfers';
import { sendDepositNotice } from '@mall/dev-server/stand-ins/test-bank';
import { createCheckoutClient } from '@mall/dev-server/testing/checkout-client';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { createTransferScenario } from '@mall/dev-server/testing/transfer-scenario';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { getOrderForStaff } from '../orders/read-orders.ts';
import { previewBankStatement } from './record-deposits.ts';

const server = await startTestServer();
const { context, request, clock, db } = server;
const { staff, arrangeTransfer, importRows, listStaffItems, getItemPath } =
  await createTransferScenario(server);
const checkout = createCheckoutClient(server);
afterAll(server.close);
beforeEach(() => {
  clock.set(TEST_START_TIME);
});

type Transfer = Awaited<ReturnType<typeof arrangeTransfer>>;

function listDeposits({ report }: Transfer) {
  return db.selectFrom('deposits').selectAll().where('accountNumber', '=', report.accountNumber).execute();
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

test('staff find a transfer by its account number or order number', async () => {
  const { order, report } = await arrangeTransfer();
  for (const search of [report.accountNumber, order.number]) {
    const response = await request('GET', '/api/staff/bank-transfers', { as: staff, query: { search } });
    expect(response.json()).toMatchObject({ items: [{ id: order.attemptId }] });
  }
});
