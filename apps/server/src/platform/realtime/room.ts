import { setImmediate } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame, Topic, TopicEvent } from '@mall/core/contract/socket';
import { chunk, memoize } from 'es-toolkit';
import type { Context } from '../context.ts';
import type { Viewer } from '../sessions/sessions.ts';
import type { TopicHandler } from './topic-handler.ts';

const MAX_BUFFERED_BYTES = 128 * 1024;
/** A flush yields to the event loop after this many writes, so that a large room does not hold up requests. */
const SOCKETS_PER_SLICE = 200;

export function getTopicId(topic: Topic): string {
  return topic.slice(topic.indexOf(':') + 1);
}

/** This process's subscribers to one topic. Each event is read once for all of them, and serialised once per slice. */
export function createRoom(context: Context, handler: TopicHandler, topic: Topic, initialSequence: number) {
  const viewersBySocket = new Map<WebSocket, Viewer | null>();
  const laggingSockets = new WeakSet<WebSocket>();
  const subscribedFrame: ServerFrame = { type: 'subscribed', topic };
  // Events are indexed from the room's first. One stays pending until every socket has been offered it.
  const pendingEvents: TopicEvent[] = [];
  const nextIndexBySocket = new WeakMap<WebSocket, number>();
  let firstPendingIndex = 0;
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

  /** Sends each socket the events that it lacks, including those that arrived since the flush began. */
  function flushSlice(slice: WebSocket[]) {
    const endIndex = firstPendingIndex + pendingEvents.length;
    const serializeFrom = memoize((index: number) => {
      const frame: ServerFrame = {
        type: 'events',
        topic,
        events: pendingEvents.slice(index - firstPendingIndex),
      };
      return Buffer.from(JSON.stringify(frame));
    });
    for (const socket of slice) {
      const nextIndex = Math.max(nextIndexBySocket.get(socket) ?? 0, firstPendingIndex);
      if (nextIndex < endIndex) sendFrame(socket, serializeFrom(nextIndex));
      nextIndexBySocket.set(socket, endIndex);
    }
  }

  async function flushEvents() {
    const startMs = performance.now();
    const flushedCount = pendingEvents.length;
    for (const [index, slice] of chunk([...viewersBySocket.keys()], SOCKETS_PER_SLICE).entries()) {
      if (index > 0) await setImmediate();
      flushSlice(slice);
    }
    pendingEvents.splice(0, flushedCount);
    firstPendingIndex += flushedCount;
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
    listSubscribers: () => [...viewersBySocket.values()],
    sendEvents,
  });

  return { viewersBySocket, sendEvents, advanceTo, onClose };
}

export type Room = ReturnType<typeof createRoom>;
