import {
  mallDetailsSchema,
  policyInputSchema,
  policyParamsSchema,
  policyQuerySchema,
  policySchema,
} from '@mall/core/contract/policies';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { getMallDetails } from './mall-details.ts';
import { getPolicy, publishPolicy } from './policies.ts';

export function registerPolicyRoutes(api: Api, context: Context): void {
  api.get(
    '/mall',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getMallDetails',
        summary: "The mall's business details and customer-service number",
        response: { 200: mallDetailsSchema },
      },
    },
    () => getMallDetails(context.settings),
  );

  api.get(
    '/policies/:kind',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getPolicy',
        summary: 'A policy text in both languages',
        params: policyParamsSchema,
        querystring: policyQuerySchema,
        response: { 200: policySchema },
      },
    },
    (request) => getPolicy(context, request.params.kind, request.query.version),
  );

  api.put(
    '/staff/policies/:kind',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'publishPolicy',
        summary: 'Publish the next version of a policy',
        params: policyParamsSchema,
        body: policyInputSchema,
        response: { 200: policySchema },
      },
    },
    (request) => publishPolicy(context, request.params.kind, request.body),
  );
}
