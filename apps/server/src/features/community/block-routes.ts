import { authorSchema } from '@mall/core/contract/community';
import { idParamsSchema } from '@mall/core/contract/fields';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { blockMember, listBlockedMembers, unblockMember } from './blocks.ts';

export function registerBlockRoutes(api: Api, context: Context): void {
  api.get(
    '/blocked-members',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listBlockedMembers',
        summary: 'List the members whom the caller blocked',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(authorSchema) },
      },
    },
    (request) => listBlockedMembers(context, requireViewer(request).id, request.query),
  );

  api.put(
    '/blocked-members/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'blockMember',
        summary: "Hide a member's posts and comments from the caller",
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await blockMember(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/blocked-members/:id',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'unblockMember',
        summary: 'Unblock a member',
        params: idParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await unblockMember(context, requireViewer(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
}
