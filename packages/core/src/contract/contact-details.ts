import { z } from 'zod';
import { MOBILE_NUMBER_PATTERN, normalizeEmail, normalizePhoneNumber } from '../accounts/contact-details.ts';
import { createTextSchema } from './fields.ts';

export const personNameSchema = createTextSchema(50);

export const emailSchema = z.string().overwrite(normalizeEmail).min(1).max(254).check(z.email());

/** Accepts a Korean mobile number as people write it, and yields `01012345678`. */
export const mobileNumberSchema = z
  .string()
  .max(40)
  .overwrite(normalizePhoneNumber)
  .min(1)
  .regex(MOBILE_NUMBER_PATTERN, 'Must be a Korean mobile number, such as 010-1234-5678');
