import { z } from 'zod';
import { MAX_CART_LINE_COUNT, MAX_LINE_QTY } from '../cart/cart-lines.ts';
import { claimKindSchema, claimStatusSchema } from './claim-states.ts';
import { createTextSchema, daySchema, idSchema, instantSchema, wonSchema } from './fields.ts';
import { carrierSchema, lineSummarySchema, orderSchema } from './orders.ts';

/** Every cause but `changeOfMind` is the seller's fault and costs the member nothing. */
export const claimCauseSchema = z.enum(['changeOfMind', 'faulty', 'notAsDescribed', 'unavailable']);
export type ClaimCause = z.infer<typeof claimCauseSchema>;

const refundAdjustmentSchema = z.object({
  kind: z.enum(['lineCoupon', 'cartCoupon', 'cardBenefit', 'freeShipping', 'shippingFee', 'returnShipping']),
  sourceId: idSchema.describe('The coupon, card benefit or shipment'),
  amountWon: z.int().describe('Negative where it is deducted from the refund'),
});
export type RefundAdjustment = z.infer<typeof refundAdjustmentSchema>;

export const refundSchema = z
  .object({
    goodsWon: wonSchema.describe('What the units cost after their share of the discounts'),
    adjustments: z.array(refundAdjustmentSchema),
    refundWon: z.int().describe('Negative where the units cannot go without the rest of the order'),
    isProvisional: z
      .boolean()
      .describe('Whether the refund can still rise, when an earlier return of the order closes'),
  })
  .meta({ id: 'Refund' });
export type Refund = z.infer<typeof refundSchema>;

const claimLineInputSchema = z.object({
  lineId: idSchema,
  qty: z.int().min(1).max(MAX_LINE_QTY),
  replacementSkuId: idSchema.optional().describe('For an exchange; the same SKU when left out'),
});

export const claimSelectionSchema = z.object({
  kind: claimKindSchema,
  cause: claimCauseSchema,
  lines: z
    .array(claimLineInputSchema)
    .min(1)
    .max(MAX_CART_LINE_COUNT)
    .refine(
      (lines) => new Set(lines.map((line) => line.lineId)).size === lines.length,
      'Must name each lineId once',
    ),
});
export type ClaimSelection = z.infer<typeof claimSelectionSchema>;

export const MAX_CLAIM_REASON_LENGTH = 200;

export const claimInputSchema = claimSelectionSchema.extend({
  reason: createTextSchema(MAX_CLAIM_REASON_LENGTH, 0).default(''),
  expectedRefundWon: wonSchema.describe('The refund that was shown'),
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const claimReferenceSchema = z.object({ id: idSchema });

const claimSchema = z
  .object({
    ...refundSchema.shape,
    id: idSchema,
    kind: claimKindSchema,
    cause: claimCauseSchema,
    status: claimStatusSchema,
    reason: z.string(),
    rejectionReason: z.string().nullable(),
    lines: z.array(
      lineSummarySchema.extend({
        lineId: idSchema,
        skuId: idSchema,
        replacementSkuId: idSchema.nullable(),
        replacementLabel: z.string().nullable(),
      }),
    ),
    /** Those of an exchange's replacement. */
    carrier: carrierSchema.nullable(),
    trackingNumber: z.string().nullable(),
    dueOn: daySchema.nullable(),
    createdAt: instantSchema,
    refundSentAt: instantSchema.nullable(),
  })
  .meta({ id: 'OrderClaim' });

export const orderDetailSchema = orderSchema
  .extend({ claims: z.array(claimSchema).describe('Newest first') })
  .meta({ id: 'OrderDetail' });

export const exchangeOptionsSchema = z.object({
  options: z.array(
    z.object({ lineId: idSchema, skuId: idSchema, label: z.string().nullable(), isSoldOut: z.boolean() }),
  ),
});
