import { z } from 'zod';
import { notificationKinds, notificationTypes } from '../notifications/types.ts';
import { idSchema, instantSchema } from './fields.ts';

export const sequenceSchema = z.int32().min(0);

export const notificationSchema = z
  .object({
    type: z.enum(notificationTypes),
    /** The id of the record that `type` names. */
    id: z.string(),
    sequence: sequenceSchema,
    /** A key of the message catalogue. An older app may not know it. */
    message: z.string(),
    params: z.record(z.string(), z.string().or(z.number())),
    isRead: z.boolean(),
    /** The member muted its kind, so it goes to the inbox without an alert. */
    isMuted: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationPayload = z.input<typeof notificationSchema>;

/** The events of the topic `user:{id}`. `inboxRead` tells the member's other devices to update their counts. */
export type UserEvent = NotificationPayload | { type: 'inboxRead' };

export const deliverySignalSchema = z.object({
  type: z.literal('delivered'),
  token: idSchema,
  sequence: sequenceSchema,
});
export type DeliverySignal = z.infer<typeof deliverySignalSchema>;

/** Both ends are included, so that "mark all read" leaves a notification that arrived meanwhile unread. */
export const sequenceRangeSchema = z.object({ firstSequence: sequenceSchema, lastSequence: sequenceSchema });
export type SequenceRange = z.infer<typeof sequenceRangeSchema>;

export const notificationKindSchema = z.enum(notificationKinds);

export const notificationSettingsSchema = z.object({ mutedKinds: z.array(notificationKindSchema) });

export const deviceRegistrationSchema = z.object({
  token: idSchema,
  /** Recent notifications that were sent while this device's socket was disconnected. */
  missed: z.array(notificationSchema),
});
