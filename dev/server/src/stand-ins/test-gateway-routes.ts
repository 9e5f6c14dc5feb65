import { idSchema, wonSchema } from '@mall/core/contract/fields';
import type { Api } from '@mall/server/platform/http/api';
import { z } from 'zod';
import { gatewayFaultsSchema, type TestGateway } from './test-gateway.ts';

/** The test gateway's own endpoints: one for its sheet in the dev app, and one for benchmarks and fault tests. */
export function registerTestGatewayRoutes(api: Api, gateway: TestGateway): void {
  api.post(
    '/dev/gateway/approvals',
    { schema: { body: z.object({ id: idSchema, amountWon: wonSchema }) } },
    async (request) => ({ status: await gateway.approveSession(request.body) }),
  );

  api.put('/dev/gateway/faults', { schema: { body: gatewayFaultsSchema } }, (request) =>
    Object.assign(gateway.faults, request.body),
  );
}
