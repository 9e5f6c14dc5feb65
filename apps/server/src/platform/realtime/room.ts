import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame, Topic, TopicEvent } from '@mall/core/contract/socket';
import type { Context } from '../context.ts';
import type { TopicHandler } from './topic-handler.ts';

const MAX_BUFFERED_BYTES = 128 * 1024;
/** A flush yields to the event loop after this many writes, so that a large room does not hold up requests. */
const SOCKETS_PER_SLICE = 200;

export function getTopicId(topic: Topic): string {
  return topic.slice(topic.indexOf(':') + 1);
}

/** This process's subscribers to one topic. Each event is read and serialised once for all of them. */
export function createRoom(context: Context, handler: TopicHandler, topic: Topic, initialSequence: number) {
  const sockets = new Set<WebSocket>();
  const laggingSockets = new WeakSet<WebSocket>();
  const subscribedFrame: ServerFrame = { type: 'subscribed', topic };
  let pendingEvents: TopicEvent[] = [];
  let isFlushPending = false;
  let sentSequence = initialSequence;
  let storedSequence = initialSequence;
  let isReading = false;

  function sendFrame(socket: WebSocket, data: Buffer) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      if (handler.isLossy) laggingSockets.add(socket);
      else socket.terminate();
      return;
    }
    if (laggingSockets.delete(socket)) socket.send(JSON.stringify(subscribedFrame));
    socket.send(data, { binary: false });
  }

  async function flushEvents() {
    const startMs = performance.now();
    const frame: ServerFrame = { type: 'events', topic, events: pendingEvents };
    const data = Buffer.from(JSON.stringify(frame));
    pendingEvents = [];
    for (const [index, socket] of [...sockets].entries()) {
      if (index > 0 && index % SOCKETS_PER_SLICE === 0) await setImmediate();
      sendFrame(socket, data);
    }
    isFlushPending = false;
    if (pendingEvents.length > 0) scheduleFlush(performance.now() - startMs);
  }

  /** One flush runs at a time, which keeps each socket's frames in order. */
  function scheduleFlush(elapsedMs = 0) {
    if (isFlushPending) return;
    isFlushPending = true;
    if (handler.batchIntervalMs === undefined) void flushEvents();
    else setTimeout(() => void flushEvents(), Math.max(0, handler.batchIntervalMs - elapsedMs));
  }

  function sendEvents(events: TopicEvent[]) {
    pendingEvents.push(...events);
    scheduleFlush();
  }

  /** Sends the stored events up to `sequence`. One read runs at a time, which keeps them in order. */
  async function advanceTo(sequence: number) {
    storedSequence = Math.max(storedSequence, sequence);
    if (isReading || !handler.readEventsAfter) return;
    isReading = true;
    try {
      while (sentSequence < storedSequence) {
        const targetSequence = storedSequence;
        const events = await handler.readEventsAfter(context, getTopicId(topic), sentSequence);
        // Deleted messages leave gaps, so an empty read also means that the room has caught up.
        sentSequence = events.at(-1)?.sequence ?? targetSequence;
        if (events.length > 0) sendEvents(events);
      }
    } catch (error) {
      context.logger.warn({ err: error, topic }, 'Could not read events; the next catch-up retries');
    } finally {
      isReading = false;
    }
  }

  const onClose = handler.onRoomOpen?.(context, getTopicId(topic), {
    countSubscribers: () => sockets.size,
    sendEvents,
  });

  return { sockets, sendEvents, advanceTo, onClose };
}

export type Room = ReturnType<typeof createRoom>;
