import { z } from 'zod';
import { MINUTES_PER_DAY } from '../chat/opening-hours.ts';
import { versionBodySchema } from './console.ts';
import { createTextSchema, idSchema, instantSchema } from './fields.ts';
import { subjectInputSchema, subjectSchema } from './inquiries.ts';
import { pageQuerySchema } from './pagination.ts';
import { photoIdsSchema } from './photos.ts';

export const MAX_CHAT_TEXT_LENGTH = 1000;

const threadStatusSchema = z.enum(['waiting', 'active', 'closed']);

export const chatMessageInputSchema = subjectInputSchema
  .extend({
    text: createTextSchema(MAX_CHAT_TEXT_LENGTH, 0).default(''),
    photoIds: photoIdsSchema.default([]),
  })
  .refine(
    ({ text, photoIds, productId, orderId }) => [text, photoIds.length, productId, orderId].some(Boolean),
    {
      path: ['text'],
      error: 'A message needs text, a photo, a product or an order',
    },
  );
export type ChatMessageInput = z.infer<typeof chatMessageInputSchema>;

export const chatMessageSchema = subjectSchema
  .extend({
    threadId: idSchema,
    sequence: z.int(),
    kind: z.enum(['member', 'consultant', 'afterHours', 'joined', 'closed']),
    senderName: z.string().nullable(),
    clientKey: idSchema.nullable().describe('The idempotency-key that it was sent with'),
    text: z.string(),
    photoIds: z.array(idSchema),
    sentAt: instantSchema,
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type ChatMessageJson = z.input<typeof chatMessageSchema>;

export const messagePageQuerySchema = z.object({ after: z.coerce.number().int().min(0).max(1e9).default(0) });

export const messagePageSchema = z.object({
  thread: z.object({
    id: idSchema,
    status: threadStatusSchema,
    consultantId: idSchema.nullable(),
    consultantName: z.string().nullable(),
    queuePosition: z
      .int()
      .nullable()
      .describe('1 for the next thread to be taken. Null unless it is waiting'),
    memberReadSequence: z.int(),
    consultantReadSequence: z.int(),
  }),
  messages: z.array(chatMessageSchema),
  hasMore: z.boolean(),
});
export type MessagePageJson = z.input<typeof messagePageSchema>;

export type ChatSide = 'member' | 'consultant';

/** The events of `thread:{id}`. Only `newMessage` is stored. */
export type ThreadEvent =
  | { type: 'newMessage'; sequence: number; message: ChatMessageJson }
  | { type: 'typing'; side: ChatSide }
  | { type: 'read'; side: ChatSide; sequence: number };

export const threadSignalSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('typing') }),
  z.object({ type: z.literal('read'), sequence: z.int32().positive() }),
]);
export type ThreadSignal = z.infer<typeof threadSignalSchema>;

export const threadSummarySchema = z
  .object({
    id: idSchema,
    status: threadStatusSchema,
    consultantName: z.string().nullable(),
    lastText: z.string().describe('Empty where the last message is only an attachment'),
    lastMessageAt: instantSchema,
    unreadCount: z.int(),
  })
  .meta({ id: 'ThreadSummary' });

export const staffThreadSummarySchema = threadSummarySchema.extend({
  memberName: z.string().describe('Masked'),
});

export const threadQueueQuerySchema = pageQuerySchema.extend({
  view: z
    .enum(['inbox', 'active', 'closed'])
    .default('inbox')
    .describe("inbox has the waiting threads and the caller's own"),
});
export type ThreadQueueQuery = z.infer<typeof threadQueueQuerySchema>;

export const handOverSchema = z.object({ consultantId: idSchema });

export const consultantListSchema = z.object({
  items: z.array(z.object({ id: idSchema, name: z.string() })),
});

const chatHoursFieldsSchema = z.object({
  openingMinute: z.int().min(0).max(MINUTES_PER_DAY).describe('Minutes after 00:00 KST'),
  closingMinute: z.int().min(0).max(MINUTES_PER_DAY),
  opensOnWeekends: z.boolean(),
  opensOnHolidays: z.boolean(),
  afterHoursMessage: createTextSchema(MAX_CHAT_TEXT_LENGTH, 0),
});

export const chatHoursInputSchema = chatHoursFieldsSchema.refine(
  (hours) => hours.closingMinute > hours.openingMinute,
  {
    path: ['closingMinute'],
    error: 'Must be after openingMinute',
  },
);

export const chatHoursSchema = chatHoursInputSchema.safeExtend(versionBodySchema.shape);
export type ChatHours = z.infer<typeof chatHoursSchema>;

export const chatStatusSchema = z.object({
  hours: chatHoursFieldsSchema,
  isOpen: z.boolean(),
  threadId: idSchema.nullable().describe("The caller's latest thread"),
});

export const savedReplyInputSchema = z.object({
  title: createTextSchema(50),
  text: createTextSchema(MAX_CHAT_TEXT_LENGTH),
});
export type SavedReplyInput = z.infer<typeof savedReplyInputSchema>;

export const savedReplyUpdateSchema = savedReplyInputSchema.extend(versionBodySchema.shape);

export const savedReplySchema = savedReplyUpdateSchema.extend({ id: idSchema });
