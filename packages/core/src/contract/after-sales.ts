import { z } from 'zod';
import { STATUSES_UNDER_WAY } from '../orders/order-status.ts';
import { addressSchema } from './addresses.ts';
import { reasonBodySchema, staffListQuerySchema } from './console.ts';
import { daySchema, idSchema, instantSchema, wonSchema } from './fields.ts';
import { claimKindSchema, claimStatusSchema } from './claim-states.ts';
import { claimCauseSchema, claimInputSchema, orderDetailSchema } from './order-claims.ts';
import { carrierSchema, orderStatusSchema, trackingSchema } from './orders.ts';
import { createPageSchema } from './pagination.ts';

const MAX_BULK_SHIPMENT_COUNT = 1000;

export const staffOrderQuerySchema = staffListQuerySchema.extend({
  status: orderStatusSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional().describe('Inclusive'),
});
export type StaffOrderQuery = z.infer<typeof staffOrderQuerySchema>;

const orderReferenceShape = {
  orderNumber: z.string(),
  buyerName: z.string(),
  title: z.string().describe('That of the first line'),
};

export const staffOrderPageSchema = createPageSchema(
  z.object({
    ...orderReferenceShape,
    id: idSchema,
    status: orderStatusSchema,
    total: wonSchema,
    createdAt: instantSchema,
  }),
);

export const staffOrderSchema = orderDetailSchema
  .extend({ buyer: z.object({ id: idSchema, name: z.string(), phone: z.string().nullable() }) })
  .meta({ id: 'StaffOrder' });

export const staffClaimInputSchema = claimInputSchema.extend(reasonBodySchema.shape);

export const staffAddressChangeSchema = addressSchema.extend(reasonBodySchema.shape);

export const shipmentQuerySchema = staffListQuerySchema.extend({
  status: z.enum(STATUSES_UNDER_WAY).default('paid'),
});
export type ShipmentQuery = z.infer<typeof shipmentQuerySchema>;

export const shipmentPageSchema = createPageSchema(
  z.object({
    ...orderReferenceShape,
    id: idSchema,
    status: orderStatusSchema,
    sellerName: z.string(),
    deliveryDate: daySchema,
    carrier: carrierSchema.nullable(),
    trackingNumber: z.string().nullable(),
  }),
);

export const shipmentIdsSchema = z.object({
  shipmentIds: z.array(idSchema).min(1).max(MAX_BULK_SHIPMENT_COUNT),
});

export const shipmentTrackingsSchema = z.object({
  shipments: z
    .array(trackingSchema.extend({ id: idSchema }))
    .min(1)
    .max(MAX_BULK_SHIPMENT_COUNT),
});

export const claimQuerySchema = staffListQuerySchema.extend({
  status: z
    .enum(['open', ...claimStatusSchema.options])
    .default('open')
    .describe('`open` is requested or received'),
});
export type ClaimQuery = z.infer<typeof claimQuerySchema>;

export const claimPageSchema = createPageSchema(
  z.object({
    ...orderReferenceShape,
    id: idSchema,
    kind: claimKindSchema,
    cause: claimCauseSchema,
    status: claimStatusSchema,
    refundWon: wonSchema,
    dueOn: daySchema.nullable(),
    createdAt: instantSchema,
  }),
);

export const claimCompletionSchema = z.object({
  isResellable: z.boolean().describe('Whether the units go back into stock'),
  tracking: trackingSchema.optional().describe('That of the replacement; required for an exchange'),
});
export type ClaimCompletion = z.infer<typeof claimCompletionSchema>;
