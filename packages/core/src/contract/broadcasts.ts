import { z } from 'zod';
import { channels, getDurationMs, MAX_BROADCAST_MINUTES } from '../broadcasts/schedule.ts';
import { DAY_MS, MINUTE_MS } from '../time/durations.ts';
import { createTextSchema, daySchema, idSchema, instantSchema, versionSchema } from './fields.ts';
import { productCardSchema } from './offers.ts';

export const channelSchema = z.enum(channels);

/** An HTTP or HTTPS address, or a path on the mall's own server. */
export const videoUrlSchema = z
  .string()
  .trim()
  .min(1)
  .max(2000)
  .refine(
    (text) => /^\/[^\s/\\]\S*$/.test(text) || z.url({ protocol: /^https?$/ }).safeParse(text).success,
    'Expected an http(s) URL or an absolute path',
  );

/** The status is not sent: the app derives it from the times, so that it changes with no request. */
export const airingSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    channel: channelSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .meta({ id: 'Airing' });
export type Airing = z.infer<typeof airingSchema>;

const broadcastSchema = airingSchema
  .extend({ products: z.array(productCardSchema) })
  .meta({ id: 'Broadcast' });

export const scheduleSchema = z
  .object({
    broadcasts: z.array(broadcastSchema).describe('In order of start'),
    streamUrls: z
      .partialRecord(channelSchema, z.string())
      .describe('The HLS address of each channel that has one'),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleQuerySchema = z
  .object({ startsAt: instantSchema, endsAt: instantSchema, channel: channelSchema.optional() })
  .refine((period) => getDurationMs(period) > 0 && getDurationMs(period) <= DAY_MS, {
    path: ['endsAt'],
    error: 'endsAt must be after startsAt by at most 24 hours',
  });
export type ScheduleQuery = z.infer<typeof scheduleQuerySchema>;

export const broadcastDetailSchema = z.object({
  broadcast: broadcastSchema,
  streamUrl: z.string().optional(),
});

export const broadcastAlarmsSchema = z.object({
  items: z.array(airingSchema.extend({ image: z.string().nullable() })),
});

export const broadcastInputSchema = z.object({
  title: createTextSchema(100),
  channel: channelSchema,
  startsAt: instantSchema.refine((instant) => instant.getTime() % MINUTE_MS === 0, 'Expected a whole minute'),
  durationMinutes: z.int().min(1).max(MAX_BROADCAST_MINUTES),
  productIds: z.array(idSchema).min(1).max(20).describe('The first is the main product'),
});
export type BroadcastInput = z.infer<typeof broadcastInputSchema>;

export const broadcastUpdateSchema = broadcastInputSchema.extend({ version: versionSchema });
export type BroadcastUpdate = z.infer<typeof broadcastUpdateSchema>;

export const staffBroadcastSchema = airingSchema
  .extend({ productIds: z.array(z.string()), version: z.int() })
  .meta({ id: 'StaffBroadcast' });

export const channelDaySchema = z.object({ channel: channelSchema, day: daySchema });

export const extensionSchema = z.object({ minutes: z.int().min(1).max(180) });

export const dayCopySchema = channelDaySchema.extend({ targetDay: daySchema });
export type DayCopy = z.infer<typeof dayCopySchema>;

export const channelInputSchema = z.object({ streamUrl: videoUrlSchema.nullable() });

export const channelUpdateSchema = channelInputSchema.extend({ version: versionSchema });
export type ChannelUpdate = z.infer<typeof channelUpdateSchema>;

export const staffChannelSchema = z.object({
  id: channelSchema,
  streamUrl: z.string().nullable(),
  version: z.int(),
});
