import { sessionSchema } from '@mall/core/contract/accounts';
import type { Api } from '../../platform/http/api.ts';

export function registerSessionRoutes(api: Api): void {
  api.get(
    '/session',
    {
      config: { access: 'public' },
      schema: { operationId: 'getSession', summary: 'Who is signed in', response: { 200: sessionSchema } },
    },
    (request) => ({ user: request.viewer }),
  );
}
