import { z } from 'zod';
import { MAX_QUERY_LENGTH, PRODUCT_SORTS } from '../search/listing-options.ts';
import { createTextSchema, idSchema } from './fields.ts';
import { productCardSchema } from './offers.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';

const queryTextSchema = createTextSchema(MAX_QUERY_LENGTH, 0);

export const productListQuerySchema = pageQuerySchema.extend({
  q: queryTextSchema.default('').describe('Words that the title must contain, in any order'),
  categoryId: idSchema.optional(),
  fastShip: z.stringbool().optional(),
  onAir: z.stringbool().optional(),
  sort: z.enum(PRODUCT_SORTS).default('relevance').describe('Without `q`, relevance is popularity'),
});
export type ProductListQuery = z.infer<typeof productListQuerySchema>;

export const productPageSchema = createPageSchema(productCardSchema).extend({
  correctedQuery: z
    .string()
    .nullable()
    .describe('`q` retyped on a Korean keyboard, when that finds products and `q` finds none'),
});
export type ProductPage = z.infer<typeof productPageSchema>;

export const suggestionQuerySchema = z.object({ q: queryTextSchema });

export const suggestionsSchema = z.object({
  keywords: z.array(z.string()).describe('Queries that complete the last word of `q`'),
  products: z.array(z.object({ id: z.string(), title: z.string(), image: z.string().nullable() })),
});
export type Suggestions = z.infer<typeof suggestionsSchema>;
