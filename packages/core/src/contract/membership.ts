import { z } from 'zod';
import { couponSchema } from './coupons.ts';
import { instantSchema, levelSchema } from './fields.ts';

export const membershipSchema = z
  .object({
    level: levelSchema,
    period: z
      .object({ startsAt: instantSchema, endsAt: instantSchema })
      .describe('The months that the next review counts. It takes place at endsAt'),
    paidWon: z.int().describe('Payments less their refunds, so far in the period'),
    expectedLevel: levelSchema.describe('The level that paidWon earns at the next review'),
    nextGoal: z.object({ level: levelSchema, remainingWon: z.int() }).nullable(),
  })
  .meta({ id: 'Membership' });

export const levelBenefitsSchema = z
  .object({ level: levelSchema, minimumWon: z.int(), monthlyCoupons: z.array(couponSchema) })
  .meta({ id: 'LevelBenefits' });
