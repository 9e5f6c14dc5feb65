import { once } from 'node:events';
import type { ClientFrame, ServerFrame, Topic, TopicEvent } from '@mall/core/contract/socket';
import { WebSocket } from 'ws';

/** Connects as a device would. `events` collects what arrives on all subscribed topics. */
export async function connectTestSocket(serverUrl: string, caller?: { token: string }) {
  const socket = new WebSocket(`${serverUrl}/api/socket`, {
    headers: caller && { authorization: `Bearer ${caller.token}` },
  });
  const events: TopicEvent[] = [];
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data: Buffer) => {
    const frame = JSON.parse(data.toString()) as ServerFrame;
    if (frame.type === 'events') events.push(...frame.events);
    else if (frame.type !== 'pong') socket.emit(frame.topic, frame.type);
  });
  await once(socket, 'open');

  function sendFrame(frame: ClientFrame) {
    socket.send(JSON.stringify(frame));
  }

  function subscribe(topic: Topic) {
    sendFrame({ type: 'subscribe', topic });
    return new Promise<'subscribed' | 'refused'>((resolve) => socket.once(topic, resolve));
  }

  return { socket, events, closeCode, sendFrame, subscribe };
}
