import { z } from 'zod';
import { versionedRecordSchema } from './console.ts';
import { instantSchema, paymentMethodSchema, wonSchema } from './fields.ts';

export const cardBenefitInputSchema = z.object({
  paymentMethod: paymentMethodSchema,
  discountPercent: z.int().min(1).max(100),
  maxDiscount: wonSchema.min(1),
  minOrder: wonSchema,
  validTo: instantSchema.describe('Exclusive'),
});

export const staffCardBenefitSchema = versionedRecordSchema.extend({
  ...cardBenefitInputSchema.shape,
  isMethodOffered: z.boolean(),
});
