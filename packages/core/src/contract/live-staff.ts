import { z } from 'zod';
import { videoUrlSchema } from './broadcasts.ts';
import { staffListQuerySchema } from './console.ts';
import { createTextSchema, idSchema, instantSchema, wonSchema, versionSchema } from './fields.ts';
import { liveHeadingSchema, liveStatusSchema } from './live.ts';

export const liveStreamInputSchema = z.object({
  title: createTextSchema(100),
  hostName: createTextSchema(40),
  startsAt: instantSchema,
  productIds: z.array(idSchema).min(1).max(20).describe('The first is the main product'),
  streamUrl: videoUrlSchema
    .nullable()
    .describe("An HLS address, or null to publish to the mall's media server"),
  replayUrl: videoUrlSchema.nullable().describe('Takes precedence over the recording'),
});
export type LiveStreamInput = z.infer<typeof liveStreamInputSchema>;

export const liveStreamUpdateSchema = liveStreamInputSchema.extend({ version: versionSchema });
export type LiveStreamUpdate = z.infer<typeof liveStreamUpdateSchema>;

export const staffLiveListQuerySchema = staffListQuerySchema.extend({ status: liveStatusSchema.optional() });
export type StaffLiveListQuery = z.infer<typeof staffLiveListQuerySchema>;

export const staffLiveStreamSchema = liveHeadingSchema
  .extend({
    productIds: z.array(z.string()),
    streamUrl: z.string().nullable(),
    replayUrl: z.string().nullable(),
    ingest: z.object({ url: z.string(), key: z.string() }).nullable(),
    version: z.int(),
  })
  .meta({ id: 'StaffLiveStream' });

export const noticeInputSchema = z.object({ notice: createTextSchema(200, 0) });

export const liveControlsSchema = noticeInputSchema
  .extend({ pinnedProductId: idSchema.nullable(), slowModeSeconds: z.int().min(0).max(600) })
  .partial()
  .refine((controls) => Object.keys(controls).length > 0, 'Expected at least one control');
export type LiveControls = z.infer<typeof liveControlsSchema>;

export const dropInputSchema = z.object({
  value: z.int().min(100).max(1_000_000).describe('The discount in won'),
  minOrder: wonSchema,
  totalLimit: z.int().min(1).max(100_000),
});
export type DropInput = z.infer<typeof dropInputSchema>;

export const messageParamsSchema = z.object({ id: idSchema, messageId: idSchema });
export const muteParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const liveReportSchema = z.object({
  minutes: z.array(
    z.object({ startsAt: instantSchema, viewerCount: z.int(), orderCount: z.int(), salesWon: z.int() }),
  ),
  drops: z.array(
    z.object({ id: z.string(), value: z.int(), totalLimit: z.int().nullable(), claimedCount: z.int() }),
  ),
  mutedMembers: z.array(z.object({ id: z.string(), name: z.string().describe('Masked') })),
});
export type LiveReport = z.infer<typeof liveReportSchema>;

const wordsSchema = createTextSchema(10_000, 0).describe('Separated by commas or line breaks');
export const wordListInputSchema = z.object({ bannedWords: wordsSchema, allowedWords: wordsSchema });
export const wordListSchema = wordListInputSchema.extend({ version: versionSchema });
export type EditableWordList = z.infer<typeof wordListSchema>;
