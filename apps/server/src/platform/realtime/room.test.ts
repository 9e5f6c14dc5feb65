import { setImmediate } from 'node:timers/promises';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { range } from 'es-toolkit';
import { afterAll, expect, test, vi } from 'vitest';
import type { LocalRoom, TopicHandler } from './topic-handler.ts';

const FLOOD_EVENT_COUNT = 400;
// In all, far more than the operating system buffers for one socket.
const largeEvent = { type: 'flood', text: 'x'.repeat(100_000) };

const rooms = new Map<string, LocalRoom>();
const lossyTopic: TopicHandler = {
  kind: 'live',
  isLossy: true,
  canJoin: () => true,
  onRoomOpen(_context, id, room) {
    rooms.set(id, room);
    return () => rooms.delete(id);
  },
};
const server = await startTestServer({ features: [{ topics: [lossyTopic] }] });
afterAll(server.close);

test('a stalled subscriber of a lossy topic skips events, and is told to catch up once it reads again', async () => {
  const { socket, events, subscribe } = await connectTestSocket(server.url);
  await subscribe('live:1');
  const onSubscribed = vi.fn();
  socket.on('live:1', onSubscribed);
  const room = rooms.get('1');

  socket.pause();
  for (let index = 0; index < FLOOD_EVENT_COUNT; index += 1) room?.sendEvents([largeEvent]);
  socket.resume();

  await expect
    .poll(() => {
      room?.sendEvents([{ type: 'tick' }]);
      return onSubscribed.mock.calls;
    })
    .toEqual([['subscribed']]);
  expect(events.filter((event) => event.type === 'flood').length).toBeLessThan(FLOOD_EVENT_COUNT);
});

test('events that arrive during a flush reach every subscriber of a large room once, in order', async () => {
  const subscribers = await Promise.all(range(250).map(() => connectTestSocket(server.url)));
  await Promise.all(subscribers.map((subscriber) => subscriber.subscribe('live:2')));

  const expectedEvents = range(20).map((index) => ({ type: `event-${index}` }));
  for (const event of expectedEvents) {
    rooms.get('2')?.sendEvents([event]);
    await setImmediate();
  }

  for (const { events } of subscribers) await expect.poll(() => events).toEqual(expectedEvents);
});
