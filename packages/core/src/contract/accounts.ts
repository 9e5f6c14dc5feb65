import { z } from 'zod';
import { emailSchema, mobileNumberSchema, personNameSchema } from './contact-details.ts';
import {
  createTextSchema,
  idSchema,
  instantSchema,
  languageSchema,
  levelSchema,
  roleSchema,
} from './fields.ts';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;

// Keyboards encode the same Hangul differently, so a password is normalised before it is hashed.
const passwordSchema = z.string().normalize('NFKC').min(1).max(128);
const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH);

/** Labels the session in the member's list of devices. */
const deviceNameSchema = createTextSchema(100, 0).default('');

const sessionUserSchema = z
  .object({ id: idSchema, name: z.string(), role: roleSchema, level: levelSchema })
  .meta({ id: 'SessionUser' });

export const sessionSchema = z.object({ user: sessionUserSchema.nullable() });

export const sessionTransportHeadersSchema = z.looseObject({
  'x-session-transport': z.enum(['bearer', 'cookie']).optional(),
});

/** `token` is null when the session was delivered as a cookie. */
export const newSessionSchema = z.object({ user: sessionUserSchema, token: z.string().nullable() });

export const deviceSessionSchema = z
  .object({ id: idSchema, deviceName: z.string(), createdAt: instantSchema, isCurrent: z.boolean() })
  .meta({ id: 'DeviceSession' });

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  deviceName: deviceNameSchema,
});
export type SignInInput = z.infer<typeof signInSchema>;

export const codeRequestSchema = z.object({
  phone: mobileNumberSchema,
  language: languageSchema.default('ko'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const sentCodeSchema = z.object({ verificationId: idSchema, expiresAt: instantSchema });

/** Names a verification whose code was confirmed. */
export const phoneProofSchema = z.object({ verificationId: idSchema });

export const codeConfirmationSchema = phoneProofSchema.extend({
  code: z
    .string()
    .max(20)
    .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`)),
});
export type CodeConfirmation = z.infer<typeof codeConfirmationSchema>;

export const verifiedPhoneSchema = z.object({ phone: z.string(), hasAccount: z.boolean() });

export const marketingConsentsSchema = z
  .object({ marketing: z.boolean(), nightMarketing: z.boolean() })
  .refine(({ marketing, nightMarketing }) => marketing || !nightMarketing, {
    path: ['nightMarketing'],
    error: 'nightMarketing requires marketing',
  });
export type MarketingConsents = z.infer<typeof marketingConsentsSchema>;

export const consentKindSchema = z.enum(['age14', 'terms', 'privacy', 'marketing', 'nightMarketing']);
export type ConsentKind = z.infer<typeof consentKindSchema>;

export const signUpSchema = phoneProofSchema.extend({
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  consents: marketingConsentsSchema.safeExtend({
    age14: z.literal(true),
    terms: z.literal(true),
    privacy: z.literal(true),
  }),
  deviceName: deviceNameSchema,
});
export type SignUpInput = z.infer<typeof signUpSchema>;

export const signUpResultSchema = newSessionSchema.extend({ welcomeCouponCount: z.int() });

export const foundEmailSchema = z.object({ maskedEmail: z.string() });

export const phoneResetRequestSchema = phoneProofSchema.extend({ language: languageSchema.default('ko') });

export const resetRequestSchema = z.object({ email: emailSchema, language: languageSchema.default('ko') });
export type ResetRequest = z.infer<typeof resetRequestSchema>;

export const passwordResetSchema = z.object({
  token: z.string().max(100),
  password: newPasswordSchema,
  deviceName: deviceNameSchema,
});
export type PasswordResetInput = z.infer<typeof passwordResetSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const nameChangeSchema = z.object({ name: personNameSchema });

export const biometricChangeSchema = z.object({ biometricEnabled: z.boolean() });

export const accountSchema = z
  .object({
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    biometricEnabled: z.boolean(),
    createdAt: instantSchema,
    /** The consents in force. */
    consents: z.array(z.object({ kind: consentKindSchema, grantedAt: instantSchema })),
  })
  .meta({ id: 'Account' });
