import { z } from 'zod';
import { MAX_LIVE_MESSAGE_LENGTH } from '../live/chat.ts';
import { couponSchema } from './coupons.ts';
import { createTextSchema, idSchema, instantSchema } from './fields.ts';
import { productCardSchema, type ProductCard } from './offers.ts';
import { pageQuerySchema } from './pagination.ts';

export const liveStatusSchema = z.enum(['live', 'scheduled', 'ended']);
export type LiveStatus = z.infer<typeof liveStatusSchema>;

export const liveHeadingSchema = z.object({
  id: z.string(),
  title: z.string(),
  hostName: z.string(),
  status: liveStatusSchema,
  startsAt: instantSchema,
});

export const liveSummarySchema = liveHeadingSchema
  .extend({ mainProduct: productCardSchema.nullable() })
  .meta({ id: 'LiveSummary' });
export type LiveSummary = z.infer<typeof liveSummarySchema>;

export const liveListQuerySchema = pageQuerySchema.extend({
  status: liveStatusSchema.describe('`ended` lists only the streams that have a replay'),
});
export type LiveListQuery = z.infer<typeof liveListQuerySchema>;

export const liveStateSchema = liveHeadingSchema
  .extend({
    videoUrl: z.string().nullable().describe('The stream while it is live, and otherwise its replay'),
    isReconnecting: z.boolean(),
    isReplayPending: z.boolean(),
    productIds: z.array(z.string()),
    pinnedProductId: z.string().nullable(),
    notice: z.string(),
    slowModeSeconds: z.int(),
    coupon: couponSchema.nullable().describe('The latest drop, while the stream is live'),
    chapters: z.array(z.object({ productId: z.string(), startSeconds: z.int() })),
  })
  .meta({ id: 'LiveState' });

export const liveDetailSchema = z.object({ state: liveStateSchema, products: z.array(productCardSchema) });
export type LiveDetail = z.infer<typeof liveDetailSchema>;

export const liveMomentSchema = z
  .object({
    liveStreamId: z.string(),
    title: z.string(),
    startSeconds: z
      .int()
      .nullable()
      .describe("The product's chapter in the replay; null while the stream is live"),
  })
  .meta({ id: 'LiveMoment' });
export type LiveMoment = z.infer<typeof liveMomentSchema>;

export const liveMessageInputSchema = z.object({ text: createTextSchema(MAX_LIVE_MESSAGE_LENGTH) });

export const liveMessageSchema = z
  .object({
    id: z.string(),
    sequence: z.int(),
    authorName: z.string().describe('Masked'),
    isHost: z.boolean(),
    text: z.string(),
  })
  .meta({ id: 'LiveMessage' });
export type LiveMessage = z.infer<typeof liveMessageSchema>;

export const dropParamsSchema = z.object({ id: idSchema, couponId: idSchema });

const MAX_HEARTS_PER_SIGNAL = 10;
export const heartsSignalSchema = z.object({
  type: z.literal('hearts'),
  count: z.int().min(1).max(MAX_HEARTS_PER_SIGNAL),
});

/** The events of the topic `live:<id>`. */
export type LiveEvent =
  | ({ type: 'message' } & LiveMessage)
  | { type: 'messageDeleted'; id: string }
  | { type: 'state'; state: z.input<typeof liveStateSchema> }
  | { type: 'product'; product: ProductCard }
  | { type: 'hearts'; count: number }
  | { type: 'audience'; viewerCount: number; heartCount: number };
