import { z } from 'zod';
import { channelSchema } from './broadcasts.ts';
import { daySchema, instantSchema } from './fields.ts';

export const dashboardQuerySchema = z.object({
  dayCount: z.coerce.number().int().min(1).max(90).default(30).describe('KST days, ending with today'),
});

const salesSchema = z.object({ orderCount: z.int(), salesWon: z.int() });

const firstRepliesSchema = z.object({ replyCount: z.int(), totalWaitSeconds: z.int() });

export const dashboardSchema = z.object({
  days: z.array(
    salesSchema.extend({ day: daySchema, chats: firstRepliesSchema, inquiries: firstRepliesSchema }),
  ),
  coupons: z
    .array(z.object({ id: z.string(), name: z.string(), useCount: z.int(), discountWon: z.int() }))
    .describe('The most used first'),
  lowStock: z.array(
    z.object({
      skuId: z.string(),
      productId: z.string(),
      title: z.string(),
      optionLabel: z.string().nullable(),
      stock: z.int(),
    }),
  ),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const broadcastSalesQuerySchema = z.object({ day: daySchema });

export const broadcastSalesSchema = salesSchema
  .extend({
    id: z.string(),
    title: z.string(),
    channel: channelSchema,
    startsAt: instantSchema,
    minutes: z.array(salesSchema).describe('One for each minute on air so far'),
  })
  .describe('The totals include orders placed before and after the broadcast');
export type BroadcastSales = z.infer<typeof broadcastSalesSchema>;
