import { z } from 'zod';
import { mobileNumberSchema, personNameSchema } from './contact-details.ts';
import { createTextSchema, daySchema, idSchema, instantSchema } from './fields.ts';
import { lineSummarySchema, orderStatusSchema } from './orders.ts';
import { createPageSchema } from './pagination.ts';

export const MAX_GIFT_MESSAGE_LENGTH = 200;

const giftStatusSchema = z.enum(['unpaid', 'sent', 'addressed', 'declined', 'expired', 'cancelled']);
export type GiftStatus = z.infer<typeof giftStatusSchema>;

export const giftInputSchema = z.object({
  recipientName: personNameSchema,
  recipientPhone: mobileNumberSchema,
  message: createTextSchema(MAX_GIFT_MESSAGE_LENGTH, 0).default(''),
});
export type GiftInput = z.infer<typeof giftInputSchema>;

export const giftCodeParamsSchema = z.object({ code: z.string().regex(/^[\w-]{1,64}$/) });

const giftSchema = z.object({
  code: z.string(),
  status: giftStatusSchema,
  orderStatus: orderStatusSchema,
  message: z.string(),
  createdAt: instantSchema,
  expiresAt: instantSchema.nullable().describe('Null until the order is paid'),
  deliveryDate: daySchema.nullable().describe('Null unless the status is addressed'),
  lines: z.array(lineSummarySchema.pick({ title: true, optionLabel: true, image: true, qty: true })),
});

/** The sender has the link too, so this holds no address and no tracking number. */
export const receivedGiftSchema = giftSchema.extend({ senderName: z.string() }).meta({ id: 'ReceivedGift' });

export const sentGiftSchema = giftSchema
  .extend({ orderId: idSchema, recipientName: z.string(), recipientPhone: z.string(), url: z.string() })
  .meta({ id: 'SentGift' });

export const receivedGiftPageSchema = createPageSchema(receivedGiftSchema);
export const sentGiftPageSchema = createPageSchema(sentGiftSchema);
