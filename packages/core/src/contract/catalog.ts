import { z } from 'zod';

export const categorySchema = z
  .object({ id: z.string(), name: z.string(), englishName: z.string(), image: z.string().nullable() })
  .meta({ id: 'Category' });
