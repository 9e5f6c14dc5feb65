import { startTestServer } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { afterAll, expect, test, vi } from 'vitest';
import type { LocalRoom, TopicHandler } from './topic-handler.ts';

const FLOOD_EVENT_COUNT = 400;
// In all, far more than the operating system buffers for one socket.
const largeEvent = { type: 'flood', text: 'x'.repeat(100_000) };

const openedRoom = Promise.withResolvers<LocalRoom>();
const lossyTopic: TopicHandler = {
  kind: 'live',
  isLossy: true,
  canJoin: () => true,
  onRoomOpen(_context, _id, room) {
    openedRoom.resolve(room);
    return vi.fn();
  },
};
const server = await startTestServer({ features: [{ topics: [lossyTopic] }] });
afterAll(server.close);

test('a stalled subscriber of a lossy topic skips events, and is told to catch up once it reads again', async () => {
  const { socket, events, subscribe } = await connectTestSocket(server.url);
  await subscribe('live:1');
  const onSubscribed = vi.fn();
  socket.on('live:1', onSubscribed);
  const room = await openedRoom.promise;

  socket.pause();
  for (let index = 0; index < FLOOD_EVENT_COUNT; index += 1) room.sendEvents([largeEvent]);
  socket.resume();

  await expect
    .poll(() => {
      room.sendEvents([{ type: 'tick' }]);
      return onSubscribed.mock.calls;
    })
    .toEqual([['subscribed']]);
  expect(events.filter((event) => event.type === 'flood').length).toBeLessThan(FLOOD_EVENT_COUNT);
});
