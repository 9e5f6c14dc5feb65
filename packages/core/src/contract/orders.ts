import { z } from 'zod';
import { addressSchema } from './addresses.ts';
import { claimKindSchema, claimStatusSchema } from './claim-states.ts';
import {
  daySchema,
  idSchema,
  instantSchema,
  paymentMethodSchema,
  shippingTypeSchema,
  wonSchema,
} from './fields.ts';
import { createPageSchema } from './pagination.ts';
import { attemptStatusSchema } from './payments.ts';

/** The status of an order, and of each of its shipments. In order of progress. */
export const orderStatusSchema = z.enum([
  'pending',
  'paid',
  'preparing',
  'shipped',
  'delivered',
  'cancelled',
  'returned',
]);
export type OrderStatus = z.infer<typeof orderStatusSchema>;

export const carrierSchema = z.enum(['cj', 'hanjin', 'lotte', 'koreaPost', 'logen', 'kyungdong']);
export type Carrier = z.infer<typeof carrierSchema>;

export const trackingSchema = z.object({
  carrier: carrierSchema,
  trackingNumber: z
    .string()
    .max(40)
    .normalize('NFKC')
    .overwrite((text) => text.replace(/[\s-]/g, ''))
    .min(1)
    .regex(/^\d{9,16}$/, 'Must have 9 to 16 digits'),
});
export type Tracking = z.infer<typeof trackingSchema>;

export const orderAmountsSchema = z.object({
  subtotal: wonSchema,
  couponDiscount: wonSchema,
  cardDiscount: wonSchema,
  shippingFee: wonSchema,
  total: wonSchema,
});
export type OrderAmounts = z.infer<typeof orderAmountsSchema>;

/** What a row shows of a line, at checkout and afterwards. */
export const lineSummarySchema = z.object({
  productId: idSchema,
  title: z.string(),
  optionLabel: z.string().nullable(),
  image: z.string().nullable(),
  unitPrice: z.int(),
  qty: z.int(),
});
export type LineSummary = z.infer<typeof lineSummarySchema>;

const orderLineSchema = lineSummarySchema.extend({
  id: idSchema,
  optionId: idSchema.nullable(),
  broadcastId: idSchema.nullable(),
  liveStreamId: idSchema.nullable(),
});

const shipmentSchema = z.object({
  id: idSchema,
  status: orderStatusSchema,
  sellerId: idSchema,
  sellerName: z.string(),
  shippingType: shippingTypeSchema,
  shippingFee: wonSchema,
  deliveryDate: daySchema,
  /** True for a gift until its recipient enters an address, from which `deliveryDate` is counted again. */
  isAwaitingAddress: z.boolean(),
  /** Both are null for a gift's sender, since tracking would show the address. */
  carrier: carrierSchema.nullable(),
  trackingNumber: z.string().nullable(),
  preparingAt: instantSchema.nullable(),
  shippedAt: instantSchema.nullable(),
  deliveredAt: instantSchema.nullable(),
  lines: z.array(orderLineSchema),
});

const orderHeaderSchema = z.object({
  id: idSchema,
  number: z.string(),
  status: orderStatusSchema,
  /** That of the latest attempt, which says why an order is pending. */
  paymentStatus: attemptStatusSchema,
  total: wonSchema,
  isPreorder: z.boolean(),
  giftId: idSchema.nullable(),
  createdAt: instantSchema,
});

export const orderPageSchema = createPageSchema(
  orderHeaderSchema
    .extend({
      firstLine: lineSummarySchema,
      lineCount: z.int(),
      /** The latest cancellation, return or exchange that is under way. */
      openClaim: z.object({ kind: claimKindSchema, status: claimStatusSchema }).nullable(),
    })
    .meta({ id: 'OrderSummary' }),
);

export const orderSchema = orderHeaderSchema.extend({
  ...orderAmountsSchema.shape,
  paymentMethod: paymentMethodSchema.nullable(),
  attemptId: idSchema,
  broadcastId: idSchema.nullable(),
  liveStreamId: idSchema.nullable(),
  /** Null for a gift: its sender never sees the address. */
  address: addressSchema.nullable(),
  isFromCart: z.boolean(),
  paidAt: instantSchema.nullable(),
  /** Set while the order can be paid again. */
  deleteAt: instantSchema.nullable(),
  shipments: z.array(shipmentSchema),
});
