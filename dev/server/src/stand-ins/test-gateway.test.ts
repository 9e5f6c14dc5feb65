import { afterAll, test } from 'vitest';
import { gatewayContract } from '../testing/gateway-contract.ts';
import { startTestServer } from '../testing/test-server.ts';

const { context, gateway, close } = await startTestServer({ features: [] });
afterAll(close);

const harness = {
  context,
  gateway,
  authorizeSession: (_session, decision) => Promise.resolve(decision),
  async getBalanceWon(payment) {
    const charge = (await gateway.listCharges()).find(({ attemptId }) => attemptId === payment.id);
    return charge ? charge.amountWon - charge.refundedWon : 0;
  },
};

test.each(Object.entries(gatewayContract))('%s', (_title, checkContract) => checkContract(harness));
