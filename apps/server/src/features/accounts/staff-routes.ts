import { reasonBodySchema } from '@mall/core/contract/console';
import { idParamsSchema } from '@mall/core/contract/fields';
import {
  memberDetailSchema,
  memberQuerySchema,
  memberSummarySchema,
  roleChangeSchema,
} from '@mall/core/contract/members';
import { createPageSchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { changeRole } from './change-role.ts';
import { getMember, releasePhone } from './members.ts';
import { searchMembers } from './search-members.ts';

export function registerStaffMemberRoutes(api: Api, context: Context): void {
  api.get(
    '/staff/members',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'searchMembers',
        summary:
          "Find members by the start of a name, email or mobile number, or by a number's last four digits",
        querystring: memberQuerySchema,
        response: { 200: createPageSchema(memberSummarySchema) },
      },
    },
    (request) => searchMembers(context, request.query),
  );

  api.get(
    '/staff/members/:id',
    {
      config: { access: 'staff', revealsMemberDetails: true },
      schema: {
        operationId: 'getMember',
        summary: "A member's details and consent history",
        params: idParamsSchema,
        response: { 200: memberDetailSchema },
      },
    },
    (request) => getMember(context, request.params.id),
  );

  api.put(
    '/staff/members/:id/role',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'changeRole',
        summary: 'Grant or remove a staff role',
        params: idParamsSchema,
        body: roleChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changeRole(context, request.params.id, request.body.role);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/members/:id/release-phone',
    {
      config: { access: 'staff' },
      schema: {
        operationId: 'releasePhone',
        summary: 'Remove a reassigned mobile number from an account. The staff log keeps the reason',
        params: idParamsSchema,
        body: reasonBodySchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await releasePhone(context, request.params.id);
      return reply.status(204).send();
    },
  );
}
