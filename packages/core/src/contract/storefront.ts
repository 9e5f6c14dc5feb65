import { z } from 'zod';
import { bannerSchema } from './banners.ts';
import { airingSchema, scheduleSchema } from './broadcasts.ts';
import { categorySchema, sellerDetailsSchema } from './catalog.ts';
import { liveMomentSchema, liveSummarySchema } from './live.ts';
import { productOfferSchema } from './offers.ts';
import { productPageSchema } from './search.ts';

export const homeSchema = z
  .object({
    schedule: scheduleSchema,
    banners: z.array(bannerSchema),
    liveStreams: z.array(liveSummarySchema),
    categories: z.array(categorySchema),
    deals: productPageSchema.describe('The first page of /products?sort=discount'),
  })
  .meta({ id: 'Home' });
export type Home = z.infer<typeof homeSchema>;

export const productDetailSchema = z
  .object({
    offer: productOfferSchema,
    airing: airingSchema.nullable(),
    liveMoment: liveMomentSchema.nullable(),
    code: z.string(),
    description: z.string(),
    images: z.array(z.string()),
    category: categorySchema,
    seller: sellerDetailsSchema,
  })
  .meta({ id: 'ProductDetail' });
export type ProductDetail = z.infer<typeof productDetailSchema>;
