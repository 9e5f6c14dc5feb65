import { z } from 'zod';
import { idSchema } from './fields.ts';
import { MAX_RECENTLY_VIEWED } from '../wishlist/limits.ts';

const savedListSchema = z.enum(['wishlist', 'restockAlerts']);
export type SavedList = z.infer<typeof savedListSchema>;

export const savedListParamsSchema = z.object({ list: savedListSchema });

export const savedProductParamsSchema = savedListParamsSchema.extend({ productId: idSchema });
export type SavedProductKey = z.infer<typeof savedProductParamsSchema>;

export const savedProductIdsSchema = z.object({
  wishlist: z.array(z.string()),
  restockAlerts: z.array(z.string()),
});

export const recentlyViewedQuerySchema = z.object({
  ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(idSchema).max(MAX_RECENTLY_VIEWED))
    .describe('Comma-separated product ids'),
});
