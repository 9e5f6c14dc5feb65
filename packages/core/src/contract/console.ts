import { z } from 'zod';
import { createTextSchema, daySchema, idSchema, instantSchema, versionSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

/** Its one event, `queuesChanged`, tells consoles to fetch their counts again. */
export const QUEUES_TOPIC = 'staff:queues';

/** Counting stops here, so that a long queue costs no more than a short one. */
export const MAX_QUEUE_COUNT = 100;

export const queueCountsSchema = z.object({
  counts: z.record(z.string(), z.int().min(0).max(MAX_QUEUE_COUNT)),
});

/** The query that every console list sends. Extend it with the list's filters. */
export const staffListQuerySchema = pageQuerySchema.extend({ search: createTextSchema(200, 0).optional() });

export const reasonBodySchema = z.object({ reason: createTextSchema(200) });

const recordKindSchema = z.enum([
  'products',
  'categories',
  'sellers',
  'coupons',
  'broadcasts',
  'liveStreams',
  'events',
]);
export type RecordKind = z.infer<typeof recordKindSchema>;

export const recordOptionsParamsSchema = z.object({ kind: recordKindSchema });

export const MAX_RECORD_OPTION_IDS = 100;

export const recordOptionsQuerySchema = staffListQuerySchema.extend({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_RECORD_OPTION_IDS))
    .optional()
    .describe('Comma-separated ids'),
});
export type RecordOptionsQuery = z.infer<typeof recordOptionsQuerySchema>;

export const recordOptionSchema = z.object({
  id: idSchema,
  label: z.string(),
  description: z.string().nullable(),
  image: z.string().nullable(),
});
export type RecordOption = z.infer<typeof recordOptionSchema>;

export const staffLogQuerySchema = staffListQuerySchema.extend({
  action: createTextSchema(100).optional(),
  from: daySchema.optional(),
  to: daySchema.optional().describe('Inclusive'),
});
export type StaffLogQuery = z.infer<typeof staffLogQuerySchema>;

export const staffLogParamsSchema = z.object({ id: z.coerce.number().int().positive() });

export const staffLogEntrySchema = z.object({
  id: z.int(),
  staffName: z.string(),
  staffEmail: z.string().nullable(),
  action: z.string().describe('The operationId of the route'),
  targetId: z.string().nullable(),
  reason: z.string().nullable(),
  input: z.record(z.string(), z.unknown()),
  statusCode: z.int().nullable().describe('Null when the server stopped before it replied'),
  createdAt: instantSchema,
});

export const versionedRecordSchema = z.object({ id: z.string(), version: z.int() });

export const versionBodySchema = z.object({
  version: versionSchema.describe('The version that the editor loaded'),
});

/** Lower positions come first. */
export const positionSchema = z.int().min(0).max(9999);
