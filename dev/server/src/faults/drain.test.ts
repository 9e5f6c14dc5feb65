import { afterAll, expect, test } from 'vitest';
import { createProduct } from '../fixtures/catalog.ts';
import { startPayment } from '../fixtures/orders.ts';
import { createUser } from '../fixtures/users.ts';
import { connectTestSocket } from '../testing/test-socket.ts';
import { startCluster } from './cluster.ts';

const cluster = await startCluster(2);
afterAll(cluster.close);
const { context } = cluster.observer;

test('SIGTERM closes sockets as going away, and the process exits with code 0', async () => {
  const { url, sendSignal } = cluster.processes[0];
  const { closeCode } = await connectTestSocket(url);

  expect(await sendSignal('SIGTERM')).toBe(0);
  expect(await closeCode).toBe(1001);
});

test('a payment that is at the gateway when SIGTERM arrives is settled and answered', async () => {
  const { url, sendSignal } = cluster.processes[1];
  const member = await createUser(context);
  const attempt = await startPayment(context, member, [{ productId: (await createProduct(context)).id }]);
  const { closeCode: drainStarted } = await connectTestSocket(url);
  const exitCode = Promise.withResolvers();
  void cluster.services.interceptNextCall('confirm', async ({ perform }) => {
    exitCode.resolve(sendSignal('SIGTERM'));
    await drainStarted;
    return perform();
  });

  const response = await fetch(`${url}/api/payment-attempts/${attempt.id}/confirm`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ authorization: 'approve' }),
  });

  expect(await response.json()).toMatchObject({ status: 'paid' });
  expect(await exitCode.promise).toBe(0);
});
