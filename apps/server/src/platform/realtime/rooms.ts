import type { WebSocket } from '@fastify/websocket';
import type { Topic } from '@mall/core/contract/socket';
import type { Context } from '../context.ts';
import { anyOf } from '../database/expressions.ts';
import type { Viewer } from '../sessions/sessions.ts';
import { catchUpChannel, sequenceChannel, transientEventChannel } from './publish.ts';
import { createRoom, type Room } from './room.ts';
import type { TopicHandler } from './topic-handler.ts';

/** Keeps a room for each topic that has a subscriber in this process, and feeds it from the bus. */
export function createRoomRegistry(context: Context) {
  const rooms = new Map<string, Room>();

  function readSequences(topics: string[]) {
    return context.db.selectFrom('topicSequences').selectAll().where('topic', '=', anyOf(topics)).execute();
  }

  async function catchUpRooms(topics = [...rooms.keys()]) {
    if (topics.length === 0) return;
    try {
      // One room at a time, so that a mass notification leaves the pool to shoppers.
      for (const { topic, lastSequence } of await readSequences(topics))
        await rooms.get(topic)?.advanceTo(lastSequence);
    } catch (error) {
      context.logger.warn({ err: error }, 'Could not read topic sequences; the next catch-up retries');
    }
  }

  /** Every event stored after this resolves reaches the socket. */
  async function joinRoom(socket: WebSocket, viewer: Viewer | null, handler: TopicHandler, topic: Topic) {
    const openRoom = rooms.get(topic);
    if (openRoom) {
      openRoom.viewersBySocket.set(socket, viewer);
      return;
    }
    const [counter] = await readSequences([topic]);
    const room = rooms.get(topic) ?? createRoom(context, handler, topic, counter?.lastSequence ?? 0);
    rooms.set(topic, room);
    room.viewersBySocket.set(socket, viewer);
  }

  function leaveRoom(socket: WebSocket, topic: Topic) {
    const room = rooms.get(topic);
    room?.viewersBySocket.delete(socket);
    if (room?.viewersBySocket.size !== 0) return;
    rooms.delete(topic);
    room.onClose?.();
  }

  context.bus.subscribe(sequenceChannel, ({ topic, sequence }) => void rooms.get(topic)?.advanceTo(sequence));
  context.bus.subscribe(transientEventChannel, ({ topic, event }) => rooms.get(topic)?.sendEvents([event]));
  context.bus.subscribe(catchUpChannel, () => void catchUpRooms());
  context.bus.onReconnect(() => void catchUpRooms());

  return { joinRoom, leaveRoom, catchUpRooms };
}

export type RoomRegistry = ReturnType<typeof createRoomRegistry>;
