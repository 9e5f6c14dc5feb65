import { messageParamsSchema, muteParamsSchema, wordListSchema } from '@mall/core/contract/live-staff';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import type { Api } from '../../platform/http/api.ts';
import { deleteMessage, muteAuthor, setMuted } from './moderate-chat.ts';
import { getWordList, updateWordList } from './word-list.ts';

export function registerStaffChatRoutes(api: Api, context: Context): void {
  api.delete(
    '/staff/live-streams/:id/messages/:messageId',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'deleteLiveMessage',
        summary: 'Delete a chat message',
        params: messageParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ params }, reply) => {
      await deleteMessage(context, params.id, params.messageId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/staff/live-streams/:id/messages/:messageId/mute',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'muteLiveAuthor',
        summary: 'Delete a chat message and mute its author',
        params: messageParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ params }, reply) => {
      await muteAuthor(context, params.id, params.messageId);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/staff/live-streams/:id/mutes/:userId',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'unmuteLiveMember',
        summary: 'Let a muted member chat again',
        params: muteParamsSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ params }, reply) => {
      await setMuted(context, params.id, params.userId, false);
      return reply.status(204).send();
    },
  );

  api.get(
    '/staff/live-word-list',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'getLiveWordList',
        summary: "Get the chat's word list",
        response: { 200: wordListSchema },
      },
    },
    () => getWordList(context),
  );

  api.put(
    '/staff/live-word-list',
    {
      config: { access: 'merchandiser' },
      schema: {
        operationId: 'updateLiveWordList',
        summary: "Edit the chat's word list",
        body: wordListSchema,
        response: { 200: wordListSchema },
      },
    },
    (request) => updateWordList(context, request.body),
  );
}
