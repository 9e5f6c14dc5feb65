import type { WebSocket } from '@fastify/websocket';
import type { ServerFrame, Topic, TopicEvent } from '@mall/core/contract/socket';
import type { Context } from '../context.ts';
import type { TopicHandler } from './topic-handler.ts';

const MAX_BUFFERED_BYTES = 128 * 1024;

export function getTopicId(topic: Topic): string {
  return topic.slice(topic.indexOf(':') + 1);
}

/** This process's subscribers to one topic. Each event is read and serialised once for all of them. */
export function createRoom(context: Context, handler: TopicHandler, topic: Topic, initialSequence: number) {
  const sockets = new Set<WebSocket>();
  const laggingSockets = new WeakSet<WebSocket>();
  const subscribedFrame: ServerFrame = { type: 'subscribed', topic };
  let pendingEvents: TopicEvent[] = [];
  let flushTimer: NodeJS.Timeout | undefined;
  let sentSequence = initialSequence;
  let storedSequence = initialSequence;
  let isReading = false;

  function flushEvents() {
    const frame: ServerFrame = { type: 'events', topic, events: pendingEvents };
    const data = Buffer.from(JSON.stringify(frame));
    pendingEvents = [];
    flushTimer = undefined;
    for (const socket of sockets) {
      if (socket.bufferedAmount <= MAX_BUFFERED_BYTES) {
        if (laggingSockets.delete(socket)) socket.send(JSON.stringify(subscribedFrame));
        socket.send(data, { binary: false });
      } else if (handler.isLossy) laggingSockets.add(socket);
      else socket.terminate();
    }
  }

  function sendEvents(events: TopicEvent[]) {
    pendingEvents.push(...events);
    if (handler.batchIntervalMs === undefined) flushEvents();
    else flushTimer ??= setTimeout(flushEvents, handler.batchIntervalMs);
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
