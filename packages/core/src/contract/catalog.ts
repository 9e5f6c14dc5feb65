import { z } from 'zod';

export const categorySchema = z
  .object({ id: z.string(), name: z.string(), englishName: z.string(), image: z.string().nullable() })
  .meta({ id: 'Category' });

export const sellerDetailsSchema = z
  .object({
    name: z.string(),
    representative: z.string(),
    businessNumber: z.string(),
    mailOrderNumber: z.string(),
    address: z.string(),
    phone: z.string(),
    email: z.string(),
  })
  .meta({ id: 'SellerDetails' });
