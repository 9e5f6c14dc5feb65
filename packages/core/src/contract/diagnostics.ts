import { z } from 'zod';
import {
  DEVICE_MODEL_PATTERN,
  ERROR_NAMES,
  ERROR_SOURCES,
  MAX_BATCH_SIZE,
  MAX_STACK_POSITION,
  SCREEN_NAMES,
  VERSION_PATTERN,
} from '../diagnostics/allowed-values.ts';

const versionSchema = z.string().max(14).regex(VERSION_PATTERN);
const stackPositionSchema = z.int().min(0).max(MAX_STACK_POSITION);

const diagnosticEventSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('screenView'), screen: z.enum(SCREEN_NAMES) }),
  z.strictObject({
    type: z.literal('error'),
    source: z.enum(ERROR_SOURCES),
    errorName: z.enum(ERROR_NAMES),
    isFatal: z.boolean(),
    fingerprint: z
      .string()
      .length(6)
      .regex(/^[0-9a-f]+$/),
    line: stackPositionSchema,
    column: stackPositionSchema,
  }),
]);
export type DiagnosticEvent = z.infer<typeof diagnosticEventSchema>;

/** No field accepts free text or an id, and unknown fields are refused. */
export const diagnosticBatchSchema = z.strictObject({
  platform: z.enum(['ios', 'android', 'web']),
  appVersion: versionSchema,
  osVersion: versionSchema.nullable(),
  model: z.string().max(30).regex(DEVICE_MODEL_PATTERN).nullable(),
  events: z.array(diagnosticEventSchema).min(1).max(MAX_BATCH_SIZE),
});
export type DiagnosticBatch = z.infer<typeof diagnosticBatchSchema>;

export const diagnosticReportSchema = z
  .object({
    funnel: z.array(z.object({ step: z.enum(['viewed', 'checkout', 'ordered', 'paid']), count: z.int() })),
    versions: z.array(
      z.object({ appVersion: z.string(), viewCount: z.int(), errorCount: z.int(), crashCount: z.int() }),
    ),
    errors: z.array(
      z.object({
        appVersion: z.string(),
        fingerprint: z.string(),
        source: z.string(),
        errorName: z.string(),
        position: z.string(),
        isFatal: z.boolean(),
        count: z.int(),
        topDevice: z.string(),
      }),
    ),
  })
  .meta({ id: 'DiagnosticReport' });
export type DiagnosticReport = z.infer<typeof diagnosticReportSchema>;
