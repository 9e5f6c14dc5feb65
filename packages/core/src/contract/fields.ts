import { z } from 'zod';
import { LEVELS } from '../membership/levels.ts';

export const idSchema = z.uuid().toLowerCase();

export const MAX_AMOUNT_WON = 1_000_000_000;
export const wonSchema = z.int().min(0).max(MAX_AMOUNT_WON);

/** An ISO 8601 string on the wire and a Date on the server. */
export const instantSchema = z.codec(
  z.iso.datetime({ offset: true }),
  z.date().min(new Date('2000-01-01T00:00:00Z')).max(new Date('2200-01-01T00:00:00Z')),
  { decode: (text) => new Date(text), encode: (date) => date.toISOString() },
);

/** A KST calendar day, such as `2027-01-11`. */
export const daySchema = z.iso.date().regex(/^2[01]/);

/** Typed text: trimmed and in NFC, so that decomposed Hangul equals what a phone keyboard produces. */
export function createTextSchema(maxLength: number, minLength = 1) {
  return z.string().trim().normalize('NFC').min(minLength).max(maxLength);
}

/** A staff-edited record's version. A save stores the next one, which must still fit a PostgreSQL integer. */
export const versionSchema = z
  .int()
  .min(1)
  .max(2 ** 31 - 2);

export const idParamsSchema = z.object({ id: idSchema });

export const roleSchema = z.enum(['member', 'consultant', 'merchandiser']);
export type Role = z.infer<typeof roleSchema>;

/** In ascending order. */
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const paymentMethodSchema = z.enum(['applePay', 'card', 'bankTransfer']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const shippingTypeSchema = z.enum(['fast', 'standard']);
export type ShippingType = z.infer<typeof shippingTypeSchema>;

export const languageSchema = z.enum(['ko', 'en']);
export type Language = z.infer<typeof languageSchema>;
