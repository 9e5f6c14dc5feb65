import {
  deviceRegistrationSchema,
  notificationKindSchema,
  notificationSchema,
  notificationSettingsSchema,
  sequenceRangeSchema,
} from '@mall/core/contract/notifications';
import { createPageSchema, pageQuerySchema } from '@mall/core/contract/pagination';
import { z } from 'zod';
import type { Context } from '../../platform/context.ts';
import { requireViewer } from '../../platform/http/access.ts';
import type { Api } from '../../platform/http/api.ts';
import { registerDevice, unregisterDevice } from './device-tokens.ts';
import { countUnread, listNotifications, markRead } from './inbox.ts';
import { getNotificationSettings, setKindMuted } from './settings.ts';

export function registerInboxRoutes(api: Api, context: Context): void {
  api.get(
    '/notifications',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'listNotifications',
        summary: 'List the inbox, newest first',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    (request) => listNotifications(context, requireViewer(request).id, request.query),
  );

  api.get(
    '/notifications/unread-count',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'countUnreadNotifications',
        summary: 'Count the unread notifications',
        response: { 200: z.object({ unreadCount: z.int() }) },
      },
    },
    (request) => countUnread(context, requireViewer(request).id),
  );

  api.post(
    '/notifications/read',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'markNotificationsRead',
        summary: 'Mark a range of notifications as read',
        body: sequenceRangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await markRead(context, requireViewer(request).id, request.body);
      return reply.status(204).send();
    },
  );
}

export function registerDeliveryRoutes(api: Api, context: Context): void {
  api.get(
    '/notification-settings',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'getNotificationSettings',
        summary: 'List the muted kinds of notification',
        response: { 200: notificationSettingsSchema },
      },
    },
    (request) => getNotificationSettings(context, requireViewer(request).id),
  );

  api.put(
    '/notification-settings/:kind',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'setNotificationKindMuted',
        summary: 'Mute or unmute a kind of notification',
        params: z.object({ kind: notificationKindSchema }),
        body: z.object({ isMuted: z.boolean() }),
        response: { 200: notificationSettingsSchema },
      },
    },
    async (request) => {
      const userId = requireViewer(request).id;
      await setKindMuted(context, userId, request.params.kind, request.body.isMuted);
      return getNotificationSettings(context, userId);
    },
  );

  api.put(
    '/device-token',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'registerDevice',
        summary: 'Register this device for alerts, and get those that it missed',
        response: { 200: deviceRegistrationSchema },
      },
    },
    (request) => registerDevice(context, requireViewer(request)),
  );

  api.delete(
    '/device-token',
    {
      config: { access: 'member' },
      schema: {
        operationId: 'unregisterDevice',
        summary: 'Stop alerts to this device',
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await unregisterDevice(context, requireViewer(request));
      return reply.status(204).send();
    },
  );
}
