import { z } from 'zod';
import { getSkuId, MAX_CART_LINE_COUNT, MAX_LINE_QTY } from '../cart/cart-lines.ts';
import { idSchema, shippingTypeSchema } from './fields.ts';

const qtySchema = z.int().min(1).max(MAX_LINE_QTY);

export const cartLineInputSchema = z.object({
  productId: idSchema,
  optionId: idSchema.nullable().default(null),
  qty: qtySchema,
  broadcastId: idSchema.nullable().default(null),
  liveStreamId: idSchema.nullable().default(null),
});
export type CartLineInput = z.infer<typeof cartLineInputSchema>;

const storedCartLineSchema = cartLineInputSchema.extend({ isSelected: z.boolean().default(true) });
export type StoredCartLine = z.infer<typeof storedCartLineSchema>;

/** A guest's cart, as their device keeps it: newest line first. */
export const guestCartSchema = z.object({
  lines: z
    .array(storedCartLineSchema)
    .max(MAX_CART_LINE_COUNT)
    .refine((lines) => new Set(lines.map(getSkuId)).size === lines.length, 'Each SKU may appear only once'),
});

export const guestCartQuoteInputSchema = guestCartSchema.extend({
  addedLine: cartLineInputSchema.optional(),
});

export const cartQuantityInputSchema = z.object({ qty: qtySchema });

// Concurrent additions can leave a cart slightly over its line limit, and all of it must stay selectable.
export const cartLineIdsSchema = z.object({ lineIds: z.array(idSchema).max(2 * MAX_CART_LINE_COUNT) });

export const cartSelectionInputSchema = cartLineIdsSchema.extend({ isSelected: z.boolean() });

const cartLineSchema = z
  .object({
    id: z.string().describe("The option's id, or the product's where it has no options"),
    productId: z.string(),
    optionId: z.string().nullable(),
    qty: z.int(),
    deliveryGroupKey: z.string(),
    isSelected: z.boolean(),
    broadcastId: z.string().nullable(),
    liveStreamId: z.string().nullable(),
    title: z.string(),
    image: z.string().nullable(),
    optionLabel: z.string().nullable(),
    listSubtotal: z.int(),
    subtotal: z.int(),
    maxQty: z.int(),
    perMemberLimit: z.int().nullable(),
    deliveryDate: z.string(),
    isPreorder: z.boolean(),
    problem: z
      .enum(['unavailable', 'soldOut', 'stockExceeded', 'memberLimitExceeded'])
      .nullable()
      .describe('Why the line cannot be ordered. The totals leave it out, selected or not'),
  })
  .meta({ id: 'CartLine' });
export type CartLine = z.infer<typeof cartLineSchema>;

const cartGroupSchema = z
  .object({
    key: z.string(),
    sellerName: z.string(),
    shippingType: shippingTypeSchema,
    lines: z.array(cartLineSchema),
    subtotal: z.int(),
    shippingFee: z.int(),
    amountToFreeShipping: z.int(),
  })
  .meta({ id: 'CartGroup' });

export const cartSchema = z
  .object({
    groups: z.array(cartGroupSchema),
    lineCount: z.int(),
    listSubtotal: z.int(),
    subtotal: z.int(),
    shippingFee: z.int(),
    total: z.int().describe('Of the selected lines, before coupons and card benefits'),
  })
  .meta({ id: 'Cart' });
export type Cart = z.infer<typeof cartSchema>;

export const cartMergeResultSchema = z.object({
  cart: cartSchema,
  overflowLineCount: z.int().describe("The guest's lines that did not fit"),
});
