import { z } from 'zod';

export const pageQuerySchema = z.object({
  cursor: z.base64url().max(512).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<ItemSchema extends z.ZodType>(itemSchema: ItemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
