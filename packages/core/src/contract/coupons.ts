import { z } from 'zod';
import { claimStates } from '../pricing/coupon-claims.ts';
import { instantSchema, levelSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

export const couponSourceSchema = z.enum(['welcome', 'monthly', 'product', 'event']);
export const couponKindSchema = z.enum(['amount', 'percent']);
export const couponTargetSchema = z.enum(['line', 'cart']);

export const couponSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    source: couponSourceSchema,
    appliesTo: couponTargetSchema,
    kind: couponKindSchema,
    value: z.int(),
    maxDiscount: z.int().nullable(),
    minOrder: z.int(),
    scopeProductCount: z.int().nullable().describe('Null for all products'),
    levelRequired: levelSchema.nullable(),
    validFrom: instantSchema,
    validTo: instantSchema.nullable().describe('Exclusive'),
    validDays: z.int().nullable().describe('How many days a copy lasts from its issue'),
    totalLimit: z.int().nullable().describe('Set for a first-come coupon'),
  })
  .meta({ id: 'Coupon' });
export type CouponView = z.infer<typeof couponSchema>;

export const claimableCouponSchema = couponSchema
  .extend({ claimState: z.enum(claimStates) })
  .meta({ id: 'ClaimableCoupon' });
export type ClaimableCoupon = z.infer<typeof claimableCouponSchema>;

export const userCouponStatusSchema = z.enum(['available', 'used', 'expired']);
export type UserCouponStatus = z.infer<typeof userCouponStatusSchema>;

export const userCouponSchema = z
  .object({
    id: z.int(),
    coupon: couponSchema,
    status: userCouponStatusSchema,
    claimedAt: instantSchema,
    validTo: instantSchema.describe('When this copy expires; exclusive'),
    usedOrderId: z.string().nullable(),
  })
  .meta({ id: 'UserCoupon' });
export type UserCoupon = z.infer<typeof userCouponSchema>;

export const walletQuerySchema = pageQuerySchema.extend({
  status: userCouponStatusSchema.default('available'),
});
export type WalletQuery = z.infer<typeof walletQuerySchema>;

export const walletCountsSchema = z.object({ available: z.int(), used: z.int(), expired: z.int() });
