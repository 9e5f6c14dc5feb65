import { z } from 'zod';
import { createTextSchema, instantSchema } from './fields.ts';

export const MAX_POLICY_LENGTH = 50_000;
const MAX_VERSION = 1_000_000;

export const policyKindSchema = z.enum(['terms', 'privacy', 'marketing', 'returns', 'reviews']);
export type PolicyKind = z.infer<typeof policyKindSchema>;

export const policyParamsSchema = z.object({ kind: policyKindSchema });

export const policyQuerySchema = z.object({
  version: z.coerce.number().int().min(1).max(MAX_VERSION).optional().describe('The latest when left out'),
});

export const policySchema = z
  .object({
    kind: policyKindSchema,
    version: z.int(),
    koreanText: z.string(),
    englishText: z.string(),
    publishedAt: instantSchema,
  })
  .meta({ id: 'Policy' });

export const policyInputSchema = z.object({
  version: z.int().min(1).max(MAX_VERSION).describe('The version that was edited'),
  koreanText: createTextSchema(MAX_POLICY_LENGTH),
  englishText: createTextSchema(MAX_POLICY_LENGTH),
});
export type PolicyInput = z.infer<typeof policyInputSchema>;

export const mallDetailsSchema = z
  .object({
    companyName: z.string(),
    representative: z.string(),
    registrationNumber: z.string(),
    mailOrderNumber: z.string(),
    address: z.string(),
    privacyOfficer: z.string(),
    email: z.string(),
    phone: z.string(),
    serviceHours: z.string().nullable(),
  })
  .meta({ id: 'MallDetails' });
