import { z } from 'zod';
import type { ErrorCode } from './errors.ts';

export const topicKinds = ['user', 'thread', 'live', 'staff'] as const;
export type TopicKind = (typeof topicKinds)[number];

const topicSchema = z.templateLiteral([z.enum(topicKinds), ':', z.string().regex(/^[0-9a-z-]{1,36}$/)]);
export type Topic = z.infer<typeof topicSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('subscribe'), topic: topicSchema }),
  z.object({ type: z.literal('unsubscribe'), topic: topicSchema }),
  // Signals are transient (typing, hearts). Anything that is stored goes over HTTP with an idempotency key.
  z.object({ type: z.literal('signal'), topic: topicSchema, signal: z.unknown() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

/** Each feature's contract narrows this to the events of its own topic. */
export interface TopicEvent {
  type: string;
}

export type ServerFrame<Event extends TopicEvent = TopicEvent> =
  | { type: 'subscribed'; topic: Topic }
  | { type: 'refused'; topic: Topic; code: ErrorCode }
  | { type: 'events'; topic: Topic; events: Event[] }
  | { type: 'pong' };

/** WebSocket close code sent when the session of a connection is revoked or its role changes. */
export const SESSION_CHANGED_CLOSE_CODE = 4001;
