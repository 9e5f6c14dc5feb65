import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from './fields.ts';
import { createGraphemeTextSchema } from './grapheme-text.ts';
import { pageQuerySchema } from './pagination.ts';
import { photoIdsSchema } from './photos.ts';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 500;

export const postFormSchema = z.object({ text: createGraphemeTextSchema(MAX_POST_LENGTH) });

export const postInputSchema = postFormSchema.extend({ photoIds: photoIdsSchema });
export type PostInput = z.infer<typeof postInputSchema>;

export const commentInputSchema = z.object({ text: createTextSchema(MAX_COMMENT_LENGTH) });

export const feedQuerySchema = pageQuerySchema.extend({ filter: z.enum(['all', 'mine']).default('all') });
export type FeedQuery = z.infer<typeof feedQuerySchema>;

export const authorSchema = z.object({ id: idSchema, name: z.string().describe('Masked') });

export const commentSchema = z
  .object({
    id: idSchema,
    author: authorSchema,
    text: z.string(),
    createdAt: instantSchema,
    hiddenReason: z.string().nullable().describe('Only the author receives hidden content'),
  })
  .meta({ id: 'PostComment' });

export const postSchema = commentSchema
  .extend({ photoIds: z.array(idSchema), likeCount: z.int(), commentCount: z.int(), isLiked: z.boolean() })
  .meta({ id: 'Post' });
