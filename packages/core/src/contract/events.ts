import { z } from 'zod';
import { entryRefusals, eventPhases } from '../events/eligibility.ts';
import { createTextSchema, idSchema, instantSchema, levelSchema } from './fields.ts';
import { pageQuerySchema } from './pagination.ts';

const MAX_CAPACITY = 1000;
/** Each winner's order is written in the transaction that announces the results. */
export const MAX_EXPERIENCE_GROUP_CAPACITY = 200;
export const MAX_ENTRY_COMMENT_LENGTH = 300;

const eventTypeSchema = z.enum(['event', 'experienceGroup']);
const entryStatusSchema = z.enum(['applied', 'selected', 'notSelected']);

const eventFieldsSchema = z.object({
  type: eventTypeSchema,
  title: createTextSchema(100),
  description: createTextSchema(5000),
  levelRequired: levelSchema.nullable(),
  capacity: z.int().min(1).max(MAX_CAPACITY).describe('The number of winners'),
  opensAt: instantSchema,
  applyUntil: instantSchema,
  productId: idSchema.nullable().describe('Ignored unless the type is experienceGroup'),
  couponId: idSchema.nullable(),
  couponTiming: z.enum(['entry', 'selection']),
});

export const eventInputSchema = eventFieldsSchema
  .refine((event) => event.applyUntil > event.opensAt, {
    path: ['applyUntil'],
    error: 'Must be after opensAt',
  })
  .refine((event) => event.type === 'event' || event.productId !== null, {
    path: ['productId'],
    error: 'Required for an experience group',
  })
  .refine((event) => event.type === 'event' || event.capacity <= MAX_EXPERIENCE_GROUP_CAPACITY, {
    path: ['capacity'],
    error: `Must be at most ${MAX_EXPERIENCE_GROUP_CAPACITY} for an experience group`,
  });
export type EventInput = z.infer<typeof eventInputSchema>;

export const staffEventSchema = eventFieldsSchema
  .extend({
    id: idSchema,
    version: z.int(),
    phase: z.enum(eventPhases),
    entryCount: z.int(),
    pickedCount: z.int(),
  })
  .meta({ id: 'StaffEvent' });

export const eventListQuerySchema = pageQuerySchema.extend({
  period: z.enum(['current', 'past']).default('current'),
});
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

export const eventSummarySchema = eventFieldsSchema
  .pick({ type: true, title: true, levelRequired: true, capacity: true, applyUntil: true })
  .extend({
    id: idSchema,
    phase: z.enum(eventPhases),
    image: z.string().nullable(),
    entryStatus: entryStatusSchema.nullable().describe("The caller's"),
  })
  .meta({ id: 'EventSummary' });

export const eventDetailSchema = eventSummarySchema
  .extend({
    ...eventFieldsSchema.pick({ description: true, opensAt: true, couponTiming: true, productId: true })
      .shape,
    productTitle: z.string().nullable(),
    options: z.array(z.object({ id: idSchema, label: z.string() })),
    couponName: z.string().nullable(),
    orderId: idSchema.nullable().describe('The order that the caller won'),
    refusal: z.enum(entryRefusals).nullable().describe('Why the caller cannot apply. Null for a guest'),
    winnerNames: z.array(z.string()).describe('Masked. Empty before the announcement'),
  })
  .meta({ id: 'EventDetail' });

export const entryInputSchema = z.object({
  comment: createTextSchema(MAX_ENTRY_COMMENT_LENGTH, 0).default(''),
  addressId: idSchema.nullish().describe('Required for an experience group'),
  optionId: idSchema.nullish().describe('Required for an experience group whose product has options'),
});
export type EntryInput = z.infer<typeof entryInputSchema>;

export const staffEntrySchema = z.object({
  id: idSchema,
  memberName: z.string(),
  level: levelSchema,
  comment: z.string(),
  status: entryStatusSchema,
  isPicked: z.boolean(),
  appliedAt: instantSchema,
});

export const entryPickSchema = z.object({ isPicked: z.boolean() });

export const announcementSchema = z.object({ kind: z.enum(['draw', 'selection']) });
export type Announcement = z.infer<typeof announcementSchema>;
