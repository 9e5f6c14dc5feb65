import { z } from 'zod';
import { claimableCouponSchema } from './coupons.ts';
import { idSchema, paymentMethodSchema, shippingTypeSchema } from './fields.ts';

/** Shoppers see the stock figure only at or below this. */
export const LOW_STOCK_THRESHOLD = 10;

const lowStockSchema = z.int().nullable().describe('The units left, when there are few');

export const productCardSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    image: z.string().nullable(),
    listPrice: z.int(),
    salePrice: z.int(),
    discountPercent: z.int(),
    maxBenefit: z
      .object({
        price: z.int(),
        extraPrice: z.int(),
        couponId: z.string().nullable(),
        couponDiscount: z.int(),
        paymentMethod: paymentMethodSchema.nullable(),
        cardDiscount: z.int(),
      })
      .describe(
        'For one unit of the cheapest option in stock: salePrice + extraPrice - couponDiscount - cardDiscount',
      ),
    shippingType: shippingTypeSchema,
    deliveryDate: z.string().describe('The KST day on which an order placed now arrives'),
    shippingFee: z.int().describe('For one unit'),
    isSoldOut: z.boolean(),
    lowStock: lowStockSchema,
    hasOptions: z.boolean(),
    rating: z.number().nullable(),
    reviewCount: z.int(),
  })
  .meta({ id: 'ProductCard' });
export type ProductCard = z.infer<typeof productCardSchema>;

const maxQtySchema = z.int().describe('The most units that one line may have');

const offerOptionSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    extraPrice: z.int(),
    isSoldOut: z.boolean(),
    lowStock: lowStockSchema,
    maxQty: maxQtySchema,
  })
  .meta({ id: 'OfferOption' });

export const productOfferSchema = productCardSchema
  .extend({
    options: z.array(offerOptionSchema),
    maxQty: maxQtySchema,
    perMemberLimit: z.int().nullable(),
    isPreorder: z.boolean(),
    coupons: z.array(claimableCouponSchema),
  })
  .meta({ id: 'ProductOffer' });
export type ProductOffer = z.infer<typeof productOfferSchema>;

export const offerQuerySchema = z.object({
  broadcastId: idSchema
    .optional()
    .describe('An upcoming broadcast of the product makes the offer a pre-order'),
});
