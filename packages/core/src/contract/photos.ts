import { z } from 'zod';
import { idSchema } from './fields.ts';

export const MAX_PHOTO_COUNT = 5;

export const photoIdsSchema = z
  .array(idSchema)
  .max(MAX_PHOTO_COUNT)
  .refine((photoIds) => new Set(photoIds).size === photoIds.length, 'Photo ids must be distinct');

export const uploadedPhotoSchema = z.object({ id: idSchema });
