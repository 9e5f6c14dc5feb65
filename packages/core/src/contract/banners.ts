import { z } from 'zod';
import { picturePathSchema } from './catalog-staff.ts';
import { positionSchema, versionedRecordSchema } from './console.ts';
import { createTextSchema, idSchema, instantSchema } from './fields.ts';

export const bannerLinkKindSchema = z.enum(['product', 'category', 'event']);

export const bannerSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    subtitle: z.string(),
    image: z.string(),
    linkKind: bannerLinkKindSchema,
    linkId: z.string(),
  })
  .meta({ id: 'Banner' });

export const bannerInputSchema = z
  .object({
    title: createTextSchema(60),
    subtitle: createTextSchema(100, 0),
    image: picturePathSchema,
    linkKind: bannerLinkKindSchema,
    linkId: idSchema,
    startsAt: instantSchema,
    endsAt: instantSchema.nullable().describe('Exclusive'),
    position: positionSchema,
  })
  .refine(({ startsAt, endsAt }) => endsAt === null || endsAt > startsAt, {
    path: ['endsAt'],
    error: 'endsAt must be after startsAt',
  });

export const staffBannerSchema = versionedRecordSchema.extend({
  ...bannerSchema.shape,
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
  position: z.int(),
});
