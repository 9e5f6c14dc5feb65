import { randomUUID } from 'node:crypto';
import { shipmentExportSchema } from '@mall/core/contract/spreadsheets';
import {
  buildDepositReport,
  createTransferOrder,
  makeDeposit,
} from '@mall/dev-server/fixtures/bank-transfers';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createClaim } from '@mall/dev-server/fixtures/order-claims';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createImportClient } from '@mall/dev-server/fixtures/spreadsheets';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { readSheet } from 'read-excel-file/node';
import { afterAll, describe, expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { z } from 'zod';
import { runTransaction } from '../../platform/database/transaction.ts';
import { planTrackingRows } from './importers/plan-tracking-rows.ts';

const server = await startTestServer();
afterAll(server.close);
const { context, db } = server;
const staff = await createUser(context, { role: 'merchandiser' });
const { previewFile, importFile } = createImportClient(server, staff);

/** One shipment of two lines, from a seller of its own. */
async function createSellerOrder(status: 'paid' | 'preparing' | 'delivered' = 'paid') {
  const { id, sellerId } = await createProduct(context);
  const second = await createProduct(context, { sellerId });
  const buyer = await createUser(context);
  const order = await createOrder(context, buyer, [{ productId: id }, { productId: second.id }], { status });
  return { ...order, sellerId, buyer };
}

function listShipments(orderId: string) {
  return db
    .selectFrom('shipments')
    .select(['status', 'trackingNumber'])
    .where('orderId', '=', orderId)
    .orderBy('position')
    .execute();
}

function requestExport(sellerId: string, idempotencyKey?: string) {
  return server.request('POST', '/api/staff/shipment-exports', {
    as: staff,
    body: { sellerId },
    idempotencyKey,
  });
}

async function createExport(sellerId: string, idempotencyKey?: string) {
  return shipmentExportSchema.parse((await requestExport(sellerId, idempotencyKey)).json());
}

async function downloadExport(exportId: string, format: string): Promise<Buffer> {
  return (
    await server.request('GET', `/api/staff/shipment-exports/${exportId}/file`, {
      as: staff,
      query: { format },
    })
  ).rawPayload;
}

function fillTracking<Cell>(rows: (Cell | string)[][]) {
  return rows.map((cells, index) => (index === 0 ? cells : cells.toSpliced(2, 2, '한진', '045678901234')));
}

describe('an export', () => {
  test("moves only its seller's shipments to preparing", async () => {
    const [order, otherOrder] = [await createSellerOrder(), await createSellerOrder()];
    await createExport(order.sellerId);
    expect(await listShipments(order.id)).toMatchObject([{ status: 'preparing' }]);
    expect(await listShipments(otherOrder.id)).toMatchObject([{ status: 'paid' }]);
  });

  test('includes a shipment that staff moved to preparing', async () => {
    const { sellerId } = await createSellerOrder('preparing');
    expect(await createExport(sellerId)).toMatchObject({ shipmentCount: 1 });
  });

  test('never includes a shipment of an earlier export', async () => {
    const { sellerId } = await createSellerOrder();
    await createExport(sellerId);
    expect((await requestExport(sellerId)).json()).toMatchObject({ code: 'nothingToExport' });
  });

  test('is returned again for a repeated request', async () => {
    const { sellerId } = await createSellerOrder();
    const key = randomUUID();
    const first = await createExport(sellerId, key);
    expect(await createExport(sellerId, key)).toEqual(first);
  });

  test('in CSV imports as it is once tracking numbers are filled in', async () => {
    const order = await createSellerOrder();
    const { id } = await createExport(order.sellerId);
    await importFile('trackingNumbers', stringify(fillTracking(parse(await downloadExport(id, 'csv')))));
    expect(await listShipments(order.id)).toEqual([{ status: 'shipped', trackingNumber: '045678901234' }]);
  });

  test('in .xlsx imports as it is once tracking numbers are filled in', async () => {
    const order = await createSellerOrder();
    const { id } = await createExport(order.sellerId);
    const rows = z
      .union([z.string(), z.number(), z.null()])
      .array()
      .array()
      .parse(await readSheet(await downloadExport(id, 'xlsx')));
    await importFile('trackingNumbers', await writeXlsxFile(fillTracking(rows)).toBuffer());
    expect(await listShipments(order.id)).toEqual([{ status: 'shipped', trackingNumber: '045678901234' }]);
  });

  test('downloaded again shows what has shipped since', async () => {
    const order = await createSellerOrder();
    const { id } = await createExport(order.sellerId);
    await importFile('trackingNumbers', stringify(fillTracking(parse(await downloadExport(id, 'csv')))));
    const [, firstLine] = await readSheet(await downloadExport(id, 'xlsx'));
    expect(firstLine?.slice(0, 4)).toEqual([order.number, 1, '한진택배', '045678901234']);
  });
});

describe('a tracking import', () => {
  const buildFile = (orderNumber: string, ...trackingNumbers: string[]) =>
    stringify([
      ['주문번호', '택배사', '운송장번호'],
      ...trackingNumbers.map((number) => [orderNumber, 'CJ대한통운', number]),
    ]);

  test.each([
    ['unchanged', '6123-4567-8901', '612345678901'],
    ['corrected', '612345678902', '612345678902'],
    ['skipped', '', '612345678901'],
  ])('counts a shipped order as %s when given %j', async (outcome, cell, trackingNumber) => {
    const order = await createSellerOrder();
    await importFile('trackingNumbers', buildFile(order.number, '612345678901'));
    const { report } = await importFile('trackingNumbers', buildFile(order.number, cell));
    expect(report.outcomeCounts).toEqual({ [outcome]: 1 });
    expect(await listShipments(order.id)).toEqual([{ status: 'shipped', trackingNumber }]);
  });

  test.each([
    ['conflictingRows', 'paid', ['612345678901', '612345678902']],
    ['scientificNotation', 'paid', ['6.12E+11']],
    ['shipmentDelivered', 'delivered', ['612345678901']],
  ] as const)('reports %s', async (code, status, trackingNumbers) => {
    const order = await createSellerOrder(status);
    const { report } = await previewFile('trackingNumbers', buildFile(order.number, ...trackingNumbers));
    expect(report.problems).toMatchObject([{ code }]);
  });

  test('does not guess between the shipments of one order', async () => {
    const lines = [
      { productId: (await createProduct(context)).id },
      { productId: (await createProduct(context)).id },
    ];
    const order = await createOrder(context, await createUser(context), lines);
    const { report } = await previewFile('trackingNumbers', buildFile(order.number, '612345678901'));
    expect(report.problems).toMatchObject([{ code: 'severalShipments' }]);
  });
});

describe('before a tracking import commits', () => {
  function runDuringImport<Result>(orderNumber: string, action: () => Promise<Result>) {
    return runTransaction(context, async (tx) => {
      const plan = await planTrackingRows(tx, [
        { rowNumber: 2, orderNumber, shipmentNumber: 1, carrier: 'hanjin', trackingNumber: '045678901234' },
      ]);
      await plan.write(tx, randomUUID());
      return action();
    });
  }

  test('a buyer in its file can check out', async () => {
    const { number, buyer } = await createSellerOrder();
    const { id: productId } = await createProduct(context);
    const newOrder = await runDuringImport(number, () => createOrder(context, buyer, [{ productId }]));
    expect(newOrder.status).toBe('paid');
  });

  test('cancelling an order in its file is refused without waiting', async () => {
    const order = await createSellerOrder();
    await expect(runDuringImport(order.number, () => createClaim(context, order))).rejects.toMatchObject({
      code: 'orderBusy',
    });
  });
});

describe('a deposit import', () => {
  async function createUnpaidOrder(depositedAt = '2027.01.11 오후 2:00') {
    const product = await createProduct(context);
    const order = await createTransferOrder(context, await createUser(context), [{ productId: product.id }]);
    const { accountNumber, amountWon } = await buildDepositReport(context, order.id);
    return {
      orderId: order.id,
      file: `거래일시,가상계좌,입금액\n${depositedAt},${accountNumber},${amountWon}원`,
    };
  }

  test('pays the matching order', async () => {
    const { orderId, file } = await createUnpaidOrder();
    await importFile('deposits', file);
    expect(await listShipments(orderId)).toMatchObject([{ status: 'paid' }]);
  });

  test('records nothing when repeated', async () => {
    const { file } = await createUnpaidOrder();
    await importFile('deposits', file);
    expect((await importFile('deposits', file)).report.outcomeCounts).toEqual({ alreadyRecorded: 1 });
  });

  test("does not count a deposit that the bank's notice has reported", async () => {
    const { orderId, file } = await createUnpaidOrder();
    await makeDeposit(context, orderId);
    expect((await importFile('deposits', file)).report.outcomeCounts).toEqual({ alreadyRecorded: 1 });
  });

  test('refuses a date in the future', async () => {
    const { file } = await createUnpaidOrder('2027-11-01');
    expect((await previewFile('deposits', file)).report.problems).toMatchObject([{ code: 'futureDate' }]);
  });
});
