import { z } from 'zod';
import { staffListQuerySchema, versionedRecordSchema } from './console.ts';
import { couponKindSchema, couponSchema, couponSourceSchema, couponTargetSchema } from './coupons.ts';
import { createTextSchema, idSchema, instantSchema, levelSchema, wonSchema } from './fields.ts';

export const couponInputSchema = z
  .object({
    name: createTextSchema(50),
    source: couponSourceSchema,
    appliesTo: couponTargetSchema,
    kind: couponKindSchema,
    value: wonSchema.min(1),
    maxDiscount: wonSchema.min(1).nullable(),
    minOrder: wonSchema,
    productScope: z.array(idSchema).min(1).max(500).nullable().describe('Null for all products'),
    levelRequired: levelSchema.nullable(),
    validFrom: instantSchema,
    validTo: instantSchema.nullable().describe('Exclusive'),
    broadcastId: idSchema.nullable().describe("The broadcast's times replace validFrom and validTo"),
    validDays: z.int().min(1).max(3650).nullable(),
    perUserLimit: z.int().min(1).max(100),
    totalLimit: z.int().min(1).max(10_000_000).nullable(),
  })
  .refine(({ kind, value }) => kind === 'amount' || value <= 100, {
    path: ['value'],
    error: 'A percent value must not exceed 100',
  })
  .refine(
    ({ broadcastId, validFrom, validTo }) => broadcastId !== null || validTo === null || validTo > validFrom,
    {
      path: ['validTo'],
      error: 'validTo must be after validFrom',
    },
  )
  .refine(
    ({ source, broadcastId, validTo, validDays }) =>
      source === 'monthly' || (broadcastId ?? validTo ?? validDays) !== null,
    { path: ['validTo'], error: 'One of validTo, validDays and broadcastId is required' },
  );
export type CouponInput = z.infer<typeof couponInputSchema>;

/** The terms that members were promised, which cannot change once a copy is issued. */
export const lockedCouponTerms = [
  'source',
  'appliesTo',
  'kind',
  'value',
  'maxDiscount',
  'minOrder',
  'validFrom',
  'validDays',
] as const;

export const staffCouponQuerySchema = staffListQuerySchema.extend({ source: couponSourceSchema.optional() });

export const staffCouponSchema = versionedRecordSchema.extend({
  ...couponSchema.omit({ scopeProductCount: true }).shape,
  productScope: z.array(z.string()).nullable(),
  broadcastId: z.string().nullable(),
  perUserLimit: z.int(),
  claimedCount: z.int().describe('Kept only while totalLimit is set'),
  isIssued: z.boolean().describe('Whether any member has had a copy'),
});
