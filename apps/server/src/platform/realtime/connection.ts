import type { WebSocket } from '@fastify/websocket';
import {
  clientFrameSchema,
  type ClientFrame,
  type ServerFrame,
  type Topic,
} from '@mall/core/contract/socket';
import type { Context } from '../context.ts';
import type { Viewer } from '../sessions/sessions.ts';
import { getTopicId } from './room.ts';
import type { RoomRegistry } from './rooms.ts';
import type { TopicHandler } from './topic-handler.ts';

const MAX_SUBSCRIPTIONS = 20;
const MAX_FRAMES_PER_HEARTBEAT = 600;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

interface ConnectionOptions {
  socket: WebSocket;
  viewer: Viewer | null;
  rooms: RoomRegistry;
  handlers: TopicHandler[];
}

function parseFrame(data: Buffer): ClientFrame | undefined {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** Speaks the socket protocol with one device. */
export function createConnection(context: Context, { socket, viewer, rooms, handlers }: ConnectionOptions) {
  const subscriptions = new Map<Topic, TopicHandler>();
  let lastTask = Promise.resolve();
  let frameCount = 0;
  let isAlive = true;

  function sendFrame(frame: ServerFrame) {
    socket.send(JSON.stringify(frame));
  }

  async function subscribe(topic: Topic): Promise<ServerFrame> {
    if (subscriptions.size >= MAX_SUBSCRIPTIONS) return { type: 'refused', topic, code: 'rateLimited' };
    const handler = handlers.find(({ kind }) => topic.startsWith(`${kind}:`));
    if (!handler || !(await handler.canJoin(context, viewer, getTopicId(topic)))) {
      return { type: 'refused', topic, code: 'forbidden' };
    }
    await rooms.joinRoom(socket, viewer, handler, topic);
    subscriptions.set(topic, handler);
    return { type: 'subscribed', topic };
  }

  function unsubscribe(topic: Topic) {
    subscriptions.delete(topic);
    rooms.leaveRoom(socket, topic);
  }

  async function handleFrame(frame: ClientFrame) {
    switch (frame.type) {
      case 'subscribe':
        sendFrame(await subscribe(frame.topic));
        break;
      case 'unsubscribe':
        unsubscribe(frame.topic);
        break;
      case 'signal':
        subscriptions.get(frame.topic)?.onSignal?.(context, viewer, getTopicId(frame.topic), frame.signal);
        break;
      case 'ping':
        sendFrame({ type: 'pong' });
    }
  }

  // Tasks run in arrival order, so an unsubscribe or a close cannot overtake its subscribe.
  function enqueueTask(task: () => Promise<void> | void) {
    lastTask = lastTask.then(task).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Socket frame failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    });
  }

  /** Drops a connection that did not answer the previous heartbeat. */
  function sendHeartbeat() {
    if (isAlive) socket.ping();
    else socket.terminate();
    isAlive = false;
    frameCount = 0;
  }

  socket.on('message', (data: Buffer) => {
    frameCount += 1;
    const frame = parseFrame(data);
    if (!frame) socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Invalid frame');
    else if (frameCount > MAX_FRAMES_PER_HEARTBEAT)
      socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many frames');
    else enqueueTask(() => handleFrame(frame));
  });
  socket.on('pong', () => {
    isAlive = true;
  });
  socket.on('close', () => {
    enqueueTask(() => {
      for (const topic of subscriptions.keys()) unsubscribe(topic);
    });
  });

  return { socket, viewer, sendHeartbeat };
}

export type Connection = ReturnType<typeof createConnection>;
