import { z } from 'zod';
import { accountRangeSchema } from './account-ranges.ts';

const requiredText = z.string({ error: 'is required' }).trim().min(1, 'is required');

const commaSeparatedList = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'must be a SHA-256 fingerprint with colons');

function createBaseUrlSchema(protocol: RegExp) {
  return z.url({ protocol }).transform((url) => url.replace(/\/$/, ''));
}

const portSchema = z.coerce.number().int().min(0).max(65_535);

const settingsSchema = z.object({
  DATABASE_URL: requiredText.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  HOST: requiredText.default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: requiredText.default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  MAX_QUEUE_DELAY_MS: z.coerce.number().int().min(100).default(5000),
  PUBLIC_URL: requiredText.pipe(z.url({ protocol: /^https?$/ })).transform((url) => new URL(url).origin),
  EXTRA_ORIGINS: commaSeparatedList,
  TRUSTED_PROXIES: commaSeparatedList,
  SECRET_KEY: requiredText.min(32, 'must have at least 32 characters'),
  MEDIA_DIRECTORY: requiredText,
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  LOG_ERROR_MESSAGES: z.stringbool().default(false),
  LIVE_RTMP_URL: createBaseUrlSchema(/^rtmps?$/).optional(),
  LIVE_HLS_URL: createBaseUrlSchema(/^https?$/).optional(),
  MEDIAMTX_API_URL: createBaseUrlSchema(/^https?$/).default('http://127.0.0.1:9997'),
  MEDIAMTX_PLAYBACK_URL: createBaseUrlSchema(/^https?$/).default('http://127.0.0.1:9996'),
  IOS_APP_ID: requiredText
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team id, a dot and the bundle identifier')
    .optional(),
  ANDROID_PACKAGE: requiredText.optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: commaSeparatedList.pipe(z.array(fingerprintSchema)),
  MALL_COMPANY_NAME: requiredText,
  MALL_REPRESENTATIVE: requiredText,
  MALL_REGISTRATION_NUMBER: requiredText,
  MALL_MAIL_ORDER_NUMBER: requiredText,
  MALL_ADDRESS: requiredText,
  MALL_EMAIL: requiredText.pipe(z.email()),
  MALL_PHONE: requiredText.regex(/^\+?\d[\d -]+$/, 'must be a phone number, such as 1588-0000'),
  MALL_SERVICE_HOURS: requiredText.optional(),
  MALL_PRIVACY_OFFICER: requiredText.optional(),
  BANK_NAME: requiredText.optional(),
  BANK_ACCOUNT_NUMBERS: commaSeparatedList.pipe(z.array(accountRangeSchema)),
  BANK_NOTICE_SECRET: requiredText.min(32, 'must have at least 32 characters').optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Adds the outside services, which only the production entry connects to. */
export const productionSettingsSchema = settingsSchema
  .extend({
    SMTP_URL: requiredText.pipe(z.url({ protocol: /^smtps?$/ })),
    MAIL_FROM: requiredText,
    SOLAPI_API_KEY: requiredText,
    SOLAPI_API_SECRET: requiredText,
    SMS_FROM: requiredText,
  })
  .refine((settings) => (settings.LIVE_RTMP_URL === undefined) === (settings.LIVE_HLS_URL === undefined), {
    path: ['LIVE_HLS_URL'],
    error: 'must be set together with LIVE_RTMP_URL',
  })
  .refine(
    (settings) =>
      (settings.ANDROID_PACKAGE === undefined) === (settings.ANDROID_CERTIFICATE_FINGERPRINTS.length === 0),
    {
      path: ['ANDROID_PACKAGE'],
      error: 'must be set together with ANDROID_CERTIFICATE_FINGERPRINTS',
    },
  );

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['Invalid settings:', ...problems].join('\n'));
}

export function parseSettings(environment: Environment) {
  return parseEnvironment(settingsSchema, environment);
}

export function parseProductionSettings(environment: Environment) {
  const schema = productionSettingsSchema.refine(
    (settings) => (settings.BANK_NAME === undefined) === (settings.BANK_ACCOUNT_NUMBERS.length === 0),
    { path: ['BANK_NAME'], error: 'must be set together with BANK_ACCOUNT_NUMBERS' },
  );
  return parseEnvironment(schema, environment);
}

/** For commands that only open the database. */
export function parseDatabaseSettings(environment: Environment) {
  const schema = settingsSchema.pick({
    DATABASE_URL: true,
    DATABASE_POOL_SIZE: true,
    LOG_LEVEL: true,
    LOG_ERROR_MESSAGES: true,
  });
  return parseEnvironment(schema, environment);
}
