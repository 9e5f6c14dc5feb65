// A server process of the fault tests. Its gateway and senders are in the parent, so they outlive it as real ones do.
import { flushCompileCache } from 'node:module';
import type { PaymentGateway } from '@mall/server/platform/context';
import { closeOnSignals } from '@mall/server/platform/http/drain';
import { buildDevServer } from '../build-dev-server.ts';
import type { ServiceCallName } from './external-services.ts';

const [servicesUrl] = process.argv.slice(2);

async function callService<Result>(name: ServiceCallName, body: object): Promise<Result> {
  const response = await fetch(new URL(`/${name}?processId=${process.pid}`, servicesUrl), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`The service call ${name} failed with status ${response.status}`);
  return (await response.json()) as Result;
}

const gateway: PaymentGateway = {
  createSession: (_context, payment) => callService('createSession', { payment }),
  confirm: (_context, payment, authorization) => callService('confirm', { payment, authorization }),
  lookup: (_context, payment) => callService('lookup', { payment }),
  refund: (_context, payment, refund) => callService('refund', { payment, refund }),
};

// The process ends with its parent, but the channel must not keep it running after a drain.
process.once('disconnect', () => process.exit());
process.channel?.unref();

const { app } = await buildDevServer({
  environment: process.env,
  services: {
    payments: { card: gateway },
    mail: { send: (message) => callService('mail', message) },
    sms: { send: (message) => callService('sms', message) },
  },
});
closeOnSignals(app);
// Node writes the cache at exit, which SIGKILL skips. It shortens every later start.
flushCompileCache();
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
