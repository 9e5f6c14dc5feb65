import { z } from 'zod';
import { consentKindSchema } from './accounts.ts';
import { staffListQuerySchema } from './console.ts';
import { daySchema, idSchema, instantSchema, levelSchema, roleSchema } from './fields.ts';

export const memberQuerySchema = staffListQuerySchema.extend({
  joinedOn: daySchema.optional(),
  role: roleSchema.optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const memberSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    role: roleSchema,
    level: levelSchema,
    createdAt: instantSchema,
    deletionRequestedAt: instantSchema.nullable(),
  })
  .meta({ id: 'MemberSummary' });

export const memberDetailSchema = memberSummarySchema
  .extend({
    /** The most recent, newest first. */
    consents: z.array(
      z.object({
        id: z.int(),
        kind: consentKindSchema,
        grantedAt: instantSchema,
        withdrawnAt: instantSchema.nullable(),
      }),
    ),
  })
  .meta({ id: 'MemberDetail' });

export const roleChangeSchema = z.object({ role: roleSchema });
