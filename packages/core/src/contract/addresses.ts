import { z } from 'zod';
import { normalizePhoneNumber } from '../accounts/contact-details.ts';
import { personNameSchema } from './contact-details.ts';
import { createTextSchema, idSchema } from './fields.ts';

export const MAX_ADDRESS_COUNT = 20;

/** The optional fields are empty when not given. */
export const addressSchema = z.object({
  recipientName: personNameSchema,
  // A parcel may go to someone who has only a landline.
  recipientPhone: z
    .string()
    .max(40)
    .overwrite(normalizePhoneNumber)
    .min(1)
    .regex(
      /^0(10\d{8}|2\d{7,8}|[3-7]\d{8,9}|50\d{9})$/,
      'Must be a Korean phone number, such as 010-1234-5678',
    ),
  address: createTextSchema(200),
  addressDetail: createTextSchema(100, 0).default(''),
  postcode: z
    .string()
    .max(20)
    .normalize('NFKC')
    .trim()
    .regex(/^(\d{5})?$/, 'Must have 5 digits')
    .default(''),
  deliveryNote: createTextSchema(100, 0).default(''),
});
export type Address = z.infer<typeof addressSchema>;

export const savedAddressSchema = addressSchema.extend({ id: idSchema }).meta({ id: 'SavedAddress' });
export type SavedAddress = z.infer<typeof savedAddressSchema>;

export const addressBookSchema = z.object({ addresses: z.array(savedAddressSchema) });
