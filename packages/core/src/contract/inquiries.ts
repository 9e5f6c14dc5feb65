import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, levelSchema, wonSchema } from './fields.ts';
import { orderStatusSchema } from './orders.ts';
import { pageQuerySchema } from './pagination.ts';
import { photoIdsSchema } from './photos.ts';

export const MAX_INQUIRY_TITLE_LENGTH = 100;
export const MAX_INQUIRY_BODY_LENGTH = 2000;

/** The product or the order that an inquiry or a chat message is about. */
export const subjectInputSchema = z.object({ productId: idSchema.nullish(), orderId: idSchema.nullish() });
export type SubjectInput = z.infer<typeof subjectInputSchema>;

const subjectProductSchema = z.object({ id: idSchema, title: z.string(), image: z.string().nullable() });

const subjectOrderSchema = subjectProductSchema.extend({
  number: z.string(),
  status: orderStatusSchema,
  total: wonSchema,
});

export const subjectSchema = z.object({
  product: subjectProductSchema.nullable(),
  order: subjectOrderSchema.nullable(),
});
export type Subject = z.infer<typeof subjectSchema>;

/** What a consultant sees beside a chat or an inquiry. */
export const memberOverviewSchema = z.object({
  id: idSchema,
  name: z.string(),
  level: levelSchema,
  recentOrders: z.array(subjectOrderSchema),
});
export type MemberOverview = z.infer<typeof memberOverviewSchema>;

const inquiryStatusSchema = z.enum(['open', 'answered']);

export const inquiryPostInputSchema = z.object({
  body: createTextSchema(MAX_INQUIRY_BODY_LENGTH),
  photoIds: photoIdsSchema.default([]),
});
export type InquiryPostInput = z.infer<typeof inquiryPostInputSchema>;

export const inquiryInputSchema = inquiryPostInputSchema.extend({
  ...subjectInputSchema.shape,
  title: createTextSchema(MAX_INQUIRY_TITLE_LENGTH),
  isPrivate: z
    .boolean()
    .default(true)
    .describe('Only a question with a productId and no orderId can be public'),
});
export type InquiryInput = z.infer<typeof inquiryInputSchema>;

export const inquirySummarySchema = z
  .object({
    id: idSchema,
    title: z.string().nullable().describe("Null for another member's private inquiry"),
    status: inquiryStatusSchema,
    isPrivate: z.boolean(),
    isMine: z.boolean(),
    authorName: z.string().describe('Masked'),
    kind: z.enum(['product', 'order', 'general']),
    createdAt: instantSchema,
    statusChangedAt: instantSchema,
  })
  .meta({ id: 'InquirySummary' });

export const inquirySchema = inquirySummarySchema
  .extend({
    ...subjectSchema.shape,
    posts: z.array(
      z.object({
        id: idSchema,
        isAnswer: z.boolean(),
        body: z.string(),
        photoIds: z.array(idSchema),
        createdAt: instantSchema,
      }),
    ),
  })
  .meta({ id: 'Inquiry' });

export const staffInquirySchema = inquirySchema.extend({ member: memberOverviewSchema });

export const inquiryQueueQuerySchema = pageQuerySchema.extend({
  status: inquiryStatusSchema.default('open'),
});
export type InquiryQueueQuery = z.infer<typeof inquiryQueueQuerySchema>;
