import { levelBenefitsSchema, membershipSchema } from '@mall/core/contract/membership';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { getMembership, listLevelBenefits } from './membership.ts';

export function registerMembershipRoutes(api: Api, context: Context): void {
  api.get(
    '/membership',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getMembership',
        summary: "The member's level and the distance to the next",
        response: { 200: membershipSchema },
      },
    },
    (request) => getMembership(context, requireViewer(request).id),
  );

  api.get(
    '/membership/levels',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listLevelBenefits',
        summary: 'Each level with its minimum and its monthly coupons',
        response: { 200: z.array(levelBenefitsSchema) },
      },
    },
    () => listLevelBenefits(context),
  );
}
