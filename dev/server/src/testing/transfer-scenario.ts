import type { DepositReport } from '@mall/core/contract/bank-transfers';
import { importBankStatement } from '@mall/server/features/bank-transfers/record-deposits';
import { runTransaction } from '@mall/server/platform/database/transaction';
import { buildDepositReport, createTransferOrder } from '../fixtures/bank-transfers.ts';
import { createUser } from '../fixtures/users.ts';
import { createCheckoutClient } from './checkout-client.ts';
import type { TestServer } from './test-server.ts';

interface Transfer {
  order: { number: string };
}

/** Orders that await a deposit, and a consultant's view of them in the console's lists. */
export async function createTransferScenario(server: TestServer) {
  const { context, request } = server;
  const checkout = createCheckoutClient(server);
  const staff = await createUser(context, { role: 'consultant' });

  async function arrangeTransfer() {
    const { member, lines } = await checkout.arrangePurchase();
    const order = await createTransferOrder(context, member, lines);
    return { member, order, report: await buildDepositReport(context, order.id) };
  }

  function importRows(...reports: DepositReport[]) {
    return runTransaction(context, (tx) =>
      importBankStatement(
        tx,
        reports.map((report) => ({ ...report, transactionId: null })),
      ),
    );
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

  return { staff, arrangeTransfer, importRows, listStaffItems, getItemPath };
}
