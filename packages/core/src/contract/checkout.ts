import { z } from 'zod';
import { getSkuId, MAX_CART_LINE_COUNT } from '../cart/cart-lines.ts';
import { cartLineInputSchema } from './cart.ts';
import { couponKindSchema, couponTargetSchema } from './coupons.ts';
import {
  daySchema,
  idSchema,
  instantSchema,
  paymentMethodSchema,
  shippingTypeSchema,
  wonSchema,
} from './fields.ts';
import { giftInputSchema } from './gifts.ts';
import { lineSummarySchema, orderAmountsSchema } from './orders.ts';
import { attemptStatusSchema } from './payments.ts';

const requestedLinesSchema = z
  .array(cartLineInputSchema)
  .min(1)
  .max(MAX_CART_LINE_COUNT)
  .refine(
    (lines) => new Set(lines.map(getSkuId)).size === lines.length,
    'Each product or option may appear only once',
  );

const couponChoiceSchema = z.object({ couponId: idSchema, skuId: idSchema.nullable() });
const couponChoicesSchema = z.array(couponChoiceSchema).max(MAX_CART_LINE_COUNT + 1);

export const quoteInputSchema = z.object({
  lines: requestedLinesSchema,
  /** The best combination when left out. */
  coupons: couponChoicesSchema.optional(),
  /** When left out, the method of the last payment, or else the one with the best benefit. */
  paymentMethod: paymentMethodSchema.optional(),
  /** The methods that the device's payment step accepts. */
  deviceMethods: z
    .array(paymentMethodSchema)
    .max(paymentMethodSchema.options.length)
    .default(paymentMethodSchema.options),
});
export type QuoteInput = z.infer<typeof quoteInputSchema>;

const quotedLineSchema = lineSummarySchema.extend({
  skuId: idSchema,
  /** The start of the upcoming broadcast that makes this line a pre-order. */
  preorderStartsAt: instantSchema.nullable(),
});

const usableCouponSchema = z.object({
  id: idSchema,
  name: z.string(),
  appliesTo: couponTargetSchema,
  kind: couponKindSchema,
  value: z.int(),
  maxDiscount: wonSchema.nullable(),
  minOrder: wonSchema,
  productScope: z.array(idSchema).nullable(),
  validFrom: instantSchema,
  validTo: instantSchema,
});

export const checkoutQuoteSchema = orderAmountsSchema
  .extend({
    quotedAt: instantSchema,
    groups: z.array(
      z.object({
        key: z.string(),
        sellerId: idSchema,
        sellerName: z.string(),
        shippingType: shippingTypeSchema,
        shippingFee: wonSchema,
        deliveryDate: daySchema,
        lines: z.array(quotedLineSchema.extend({ maxQty: z.int() })),
      }),
    ),
    /** The lines that cannot be bought in the requested quantity. The amounts leave them out. */
    shortLines: z.array(
      quotedLineSchema.extend({ shortage: z.enum(['soldOut', 'memberLimit']), availableQty: z.int() }),
    ),
    coupons: z.array(couponChoiceSchema.extend({ discount: wonSchema })),
    usableCoupons: z.array(usableCouponSchema),
    /** Null where the mall and the device share no method. */
    paymentMethod: paymentMethodSchema.nullable(),
    methods: z.array(
      z.object({
        method: paymentMethodSchema,
        /** What choosing this method takes off, with the current coupons. */
        cardDiscount: wonSchema,
        benefits: z.array(
          z.object({ discountPercent: z.int(), maxDiscount: wonSchema, minOrder: wonSchema }),
        ),
      }),
    ),
    /** An earlier attempt of this member that has no outcome yet, and so still holds its stock and coupons. */
    unknownAttemptId: idSchema.nullable(),
  })
  .meta({ id: 'CheckoutQuote' });
export type CheckoutQuote = z.infer<typeof checkoutQuoteSchema>;

export const placeOrderInputSchema = z
  .object({
    lines: requestedLinesSchema,
    coupons: couponChoicesSchema.default([]),
    /** May be null only for a total of 0. */
    paymentMethod: paymentMethodSchema.nullable(),
    /** The total that the shopper saw. Nothing is charged if the server's differs. */
    expectedTotal: wonSchema,
    addressId: idSchema.optional(),
    /** Given instead of `addressId`. The recipient enters the address later. */
    gift: giftInputSchema.optional(),
    isFromCart: z.boolean().default(false),
    /** A pending order to pay again. If it has been deleted meanwhile, a new order is placed. */
    orderId: idSchema.optional(),
  })
  .refine(({ addressId, gift }) => (addressId === undefined) !== (gift === undefined), {
    path: ['addressId'],
    error: 'Exactly one of addressId and gift is required',
  });
export type PlaceOrderInput = z.infer<typeof placeOrderInputSchema>;

export const attemptResultSchema = z
  .object({ id: idSchema, orderId: idSchema, status: attemptStatusSchema })
  .meta({ id: 'PaymentAttempt' });
export type AttemptResult = z.infer<typeof attemptResultSchema>;

const paymentSessionSchema = z.object({ id: z.string(), method: paymentMethodSchema, amountWon: wonSchema });
export type PaymentSession = z.infer<typeof paymentSessionSchema>;

export const placedOrderSchema = z.object({
  attempt: attemptResultSchema,
  /** What the device must authorize. Null where the attempt already has an outcome. */
  session: paymentSessionSchema.nullable(),
});
export type PlacedOrder = z.infer<typeof placedOrderSchema>;

export const confirmPaymentInputSchema = z.object({
  /** What the device's payment step returned, or null to cancel. */
  authorization: z.string().min(1).max(20_000).nullable(),
});
