import type { TopicEvent, TopicKind } from '@mall/core/contract/socket';
import type { Context } from '../context.ts';
import type { Viewer } from '../sessions/sessions.ts';

/** One process's subscribers to a topic. */
export interface LocalRoom {
  /** One entry per socket; null for a guest. */
  listSubscribers: () => (Viewer | null)[];
  sendEvents: (events: TopicEvent[]) => void;
}

/** Describes the topics `<kind>:<id>`. `id` comes from the client and need not be a UUID. */
export interface TopicHandler {
  kind: TopicKind;
  canJoin: (context: Context, viewer: Viewer | null, id: string) => boolean | Promise<boolean>;
  /** The "after N" read, in sequence order. It may return one page; it is called until the room has caught up. */
  readEventsAfter?: (
    context: Context,
    id: string,
    afterSequence: number,
  ) => Promise<(TopicEvent & { sequence: number })[]>;
  /** Receives a subscriber's unvalidated transient signal, such as typing. */
  onSignal?: (context: Context, viewer: Viewer | null, id: string, signal: unknown) => void;
  /** Runs when a topic gets its first subscriber in this process. The returned function runs when the last one leaves. */
  onRoomOpen?: (context: Context, id: string, room: LocalRoom) => () => void;
  /** Collects events for this long and sends them as one frame. */
  batchIntervalMs?: number;
  /**
   * A subscriber that cannot keep up skips frames, and is then sent `subscribed` again so that it fetches what it missed.
   * Otherwise it is disconnected, and catches up when it returns.
   */
  isLossy?: boolean;
}
