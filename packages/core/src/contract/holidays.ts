import { z } from 'zod';
import { versionedRecordSchema } from './console.ts';
import { createTextSchema, daySchema } from './fields.ts';

export const holidayInputSchema = z.object({ day: daySchema, name: createTextSchema(50) });

export const holidaySchema = versionedRecordSchema.extend({ day: daySchema, name: z.string() });

export const holidayCoverageSchema = z.object({
  coveredDayCount: z.int().describe('The days from today to the last known holiday'),
  isSufficient: z.boolean(),
});
