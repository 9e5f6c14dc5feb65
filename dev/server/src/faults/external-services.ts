import { idSchema, instantSchema, paymentMethodSchema, wonSchema } from '@mall/core/contract/fields';
import { fastify } from 'fastify';
import { z } from 'zod';
import type { TestServer } from '../testing/test-server.ts';

const gatewayCallSchema = z.object({
  payment: z.object({
    id: idSchema,
    orderId: idSchema,
    userId: idSchema,
    method: paymentMethodSchema,
    amountWon: wonSchema,
    expiresAt: instantSchema,
  }),
});
const confirmCallSchema = gatewayCallSchema.extend({ authorization: z.string().nullable() });
const refundCallSchema = gatewayCallSchema.extend({
  refund: z.object({ id: idSchema, amountWon: wonSchema }),
});
const smsSchema = z.object({ to: z.string(), text: z.string() });
const mailSchema = smsSchema.extend({ subject: z.string() });
const callerSchema = z.object({ processId: z.coerce.number() });

export type ServiceCallName = 'createSession' | 'confirm' | 'lookup' | 'refund' | 'mail' | 'sms';

/** Replaces the handling of a call. `perform` makes the call take effect, and a rejection fails it for the server. */
type Interceptor = (call: { processId: number; perform: () => Promise<unknown> }) => Promise<unknown>;

/** Serves a test server's gateway and senders over HTTP, for server processes that the test kills. */
export async function startExternalServices({ context, gateway }: TestServer) {
  const interceptors = new Map<string, Interceptor>();

  const handlers: Record<ServiceCallName, (body: unknown) => Promise<unknown>> = {
    createSession: (body) => gateway.createSession(context, gatewayCallSchema.parse(body).payment),
    confirm(body) {
      const { payment, authorization } = confirmCallSchema.parse(body);
      return gateway.confirm(context, payment, authorization);
    },
    lookup: (body) => gateway.lookup(context, gatewayCallSchema.parse(body).payment),
    refund(body) {
      const { payment, refund } = refundCallSchema.parse(body);
      return gateway.refund(context, payment, refund);
    },
    mail: (body) => context.mail.send(mailSchema.parse(body)),
    sms: (body) => context.sms.send(smsSchema.parse(body)),
  };

  const app = fastify({ forceCloseConnections: true });
  for (const [name, handleCall] of Object.entries(handlers)) {
    app.post(`/${name}`, async ({ query, body }) => {
      const intercept = interceptors.get(name) ?? (({ perform }) => perform());
      interceptors.delete(name);
      const result = await intercept({ ...callerSchema.parse(query), perform: () => handleCall(body) });
      return JSON.stringify(result ?? null);
    });
  }

  /** Resolves once `intercept` has handled the next call of `name`. */
  function interceptNextCall(name: ServiceCallName, intercept: Interceptor): Promise<void> {
    return new Promise((resolve) => interceptors.set(name, (call) => intercept(call).finally(resolve)));
  }

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, interceptNextCall, close: () => app.close() };
}
