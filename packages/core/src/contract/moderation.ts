import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const contentKindSchema = z.enum(['review', 'post', 'comment']);
export type ContentKind = z.infer<typeof contentKindSchema>;

export const reportReasonSchema = z.enum(['abuse', 'obscenity', 'advertising', 'privacy', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportInputSchema = z.object({
  contentId: idSchema.describe('A review, post or comment'),
  reason: reportReasonSchema,
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const moderationFilterSchema = z.enum(['reported', 'hidden', 'all']);

export const moderationQuerySchema = pageQuerySchema.extend({
  status: moderationFilterSchema.default('reported'),
  kind: contentKindSchema.optional(),
});
export type ModerationQuery = z.infer<typeof moderationQuerySchema>;

export const moderationItemSchema = z
  .object({
    id: idSchema,
    kind: contentKindSchema,
    authorId: idSchema,
    authorName: z.string().describe('Masked'),
    subject: z.string().nullable().describe("A review's product, or the start of a comment's post"),
    text: z.string(),
    photoIds: z.array(idSchema),
    hiddenReason: z.string().nullable(),
    createdAt: instantSchema,
    openReports: z.array(z.object({ reason: reportReasonSchema, count: z.int() })),
  })
  .meta({ id: 'ModerationItem' });
