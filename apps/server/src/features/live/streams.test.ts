import { MINUTE_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createLiveStream, createScheduledStream } from '@mall/dev-server/fixtures/live';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, describe, expect, test, vi } from 'vitest';
import type { MediaServer } from '../../platform/media-server.ts';
import { saveRecordingJob } from './recordings.ts';
import { syncPublishers } from './sync-publishers.ts';

const publishingIds = new Set<string>();
// `npm run test:live` covers the real one.
const mediaServer: MediaServer = {
  ingestUrl: 'rtmp://ingest.example.com/live',
  getPlaybackUrl: (id) => `https://cdn.example.com/live/${id}/index.m3u8`,
  listPublishingStreamIds: () => Promise.resolve([...publishingIds]),
  disconnectPublisher(id) {
    publishingIds.delete(id);
    return Promise.resolve();
  },
  listRecordingSpans: () => Promise.resolve([]),
  readRecording: () => Promise.reject(new Error('Nothing is recorded')),
};
const server = await startTestServer({ services: { mediaServer } });
afterAll(server.close);
const { context } = server;
const merchandiser = await createUser(context, { role: 'merchandiser' });

async function getState(id: string) {
  return (await server.request('GET', `/api/live-streams/${id}`)).json().state;
}

function requestAsStaff(method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE', path: string, body?: object) {
  return server.request(method, `/api/staff/live-streams${path}`, { as: merchandiser, body });
}

async function setPublishing(id: string, isPublishing: boolean) {
  if (isPublishing) publishingIds.add(id);
  else publishingIds.delete(id);
  // Twice at once, as two processes would.
  await Promise.all([syncPublishers(context, mediaServer), syncPublishers(context, mediaServer)]);
}

async function syncDuringOutage() {
  const listPublishingStreamIds = () => Promise.reject(new Error('Connection refused'));
  await expect(syncPublishers(context, { ...mediaServer, listPublishingStreamIds })).rejects.toThrow(
    'Connection refused',
  );
}

async function authorizeKey(key = '') {
  const { pathname, searchParams } = new URL(`${mediaServer.ingestUrl}/${key}`);
  const body = { action: 'publish', path: pathname.slice(1), password: searchParams.get('pass') ?? '' };
  return (await server.request('POST', '/api/live-ingest/authorize', { body })).statusCode;
}

async function createAlarmHolder(id: string) {
  const member = await createUser(context);
  await server.request('PUT', `/api/live-streams/${id}/alarm`, { as: member });
  return member;
}

async function listNotices(userId: string) {
  await server.runQueuedJobs();
  const rows = await server.db
    .selectFrom('notifications')
    .select('message')
    .where('userId', '=', userId)
    .execute();
  return rows.map((row) => row.message);
}

describe('stream keys', () => {
  test("a stream accepts its own key and not another stream's", async () => {
    const stream = await createScheduledStream(context, { streamUrl: null });
    const other = await createScheduledStream(context, { streamUrl: null });
    expect(await authorizeKey(stream.ingest?.key)).toBe(204);
    expect(await authorizeKey(other.ingest?.key.replace(other.id, stream.id))).toBe(401);
    expect(await authorizeKey(stream.id)).toBe(401);
  });

  test('a replaced key stops working, and its publisher is disconnected', async () => {
    const { id, ingest } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await requestAsStaff('POST', `/${id}/rotate-key`);
    expect(await authorizeKey(ingest?.key)).toBe(401);
    expect(await authorizeKey((await requestAsStaff('GET', `/${id}`)).json().ingest.key)).toBe(204);
    expect(publishingIds).not.toContain(id);
  });

  test('an ended stream refuses its key', async () => {
    const { id, ingest } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await requestAsStaff('POST', `/${id}/end`);
    expect(await authorizeKey(ingest?.key)).toBe(401);
  });

  test('only merchandisers see the key', async () => {
    const { id, ingest } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    const consultant = await createUser(context, { role: 'consultant' });
    for (const path of [
      `/api/live-streams/${id}`,
      '/api/live-streams?status=live',
      '/api/home',
      `/api/staff/live-streams/${id}`,
    ])
      expect((await server.request('GET', path, { as: consultant })).body).not.toContain(
        ingest?.key.split('pass=')[1],
      );
  });

  test.each(['title', 'hostName', 'streamUrl', 'replayUrl'])(
    'a key pasted into %s is refused',
    async (field) => {
      const stream = await createScheduledStream(context, { streamUrl: null });
      const body = { ...stream, [field]: `/${String(stream.ingest?.key)}` };
      expect((await requestAsStaff('POST', '', body)).statusCode).toBe(400);
      expect((await requestAsStaff('PUT', `/${stream.id}`, body)).statusCode).toBe(400);
    },
  );

  test('a key pasted into the notice is refused', async () => {
    const { id, ingest } = await createScheduledStream(context, { streamUrl: null });
    const response = await requestAsStaff('PATCH', `/${id}/controls`, { notice: ingest?.key });
    expect(response.json().code).toBe('containsStreamKey');
  });

  test('a key pasted into the chat is refused', async () => {
    const { id, ingest } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    const response = await server.request('POST', `/api/live-streams/${id}/messages`, {
      as: merchandiser,
      body: { text: ingest?.key },
    });
    expect(response.json().code).toBe('containsStreamKey');
  });
});

describe('following the publisher', () => {
  test('a stream goes live at the playback address when its host publishes', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    expect(await getState(id)).toMatchObject({ status: 'live', videoUrl: mediaServer.getPlaybackUrl(id) });
  });

  test('a disconnection under 60 seconds resumes without a second alert', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    const member = await createAlarmHolder(id);
    await setPublishing(id, true);
    await setPublishing(id, false);
    server.clock.advance(59_000);
    await setPublishing(id, false);
    expect(await getState(id)).toMatchObject({ status: 'live', isReconnecting: true });

    await setPublishing(id, true);
    expect(await getState(id)).toMatchObject({ status: 'live', isReconnecting: false });
    expect(await listNotices(member.id)).toEqual(['liveStarted']);
  });

  test('a disconnection of 60 seconds ends the stream', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await setPublishing(id, false);
    server.clock.advance(60_000);
    await setPublishing(id, false);
    expect(await getState(id)).toMatchObject({ status: 'ended', isReplayPending: true });
  });

  test('a stream ends once the media server has been unreachable for five minutes', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await syncDuringOutage();
    server.clock.advance(5 * MINUTE_MS);
    await syncDuringOutage();
    expect((await getState(id)).status).toBe('ended');
  });

  test('a stream stays live while another process reaches the media server', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await syncDuringOutage();
    server.clock.advance(5 * MINUTE_MS);
    await syncPublishers(context, mediaServer);
    await syncDuringOutage();
    expect(await getState(id)).toMatchObject({ status: 'live', isReconnecting: false });
  });

  test('a recording that cannot be copied stops being announced after 15 minutes', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await requestAsStaff('POST', `/${id}/end`);
    vi.spyOn(mediaServer, 'listRecordingSpans').mockRejectedValueOnce(new Error('Corrupt recording'));
    await expect(saveRecordingJob.handle(context, { id })).rejects.toThrow('Corrupt recording');
    server.clock.advance(15 * MINUTE_MS);
    expect(await getState(id)).toMatchObject({ videoUrl: null, isReplayPending: false });
  });

  test('a stream of which nothing was recorded has no replay', async () => {
    const { id } = await createScheduledStream(context, { streamUrl: null });
    await setPublishing(id, true);
    await requestAsStaff('POST', `/${id}/end`);
    await server.runQueuedJobs();
    expect(await getState(id)).toMatchObject({ videoUrl: null, isReplayPending: false });
    expect((await server.request('GET', '/api/live-streams?status=ended')).body).not.toContain(id);
  });
});

describe('editing', () => {
  test('moving a stream tells the members who set an alarm', async () => {
    const stream = await createScheduledStream(context);
    const member = await createAlarmHolder(stream.id);
    await requestAsStaff('PUT', `/${stream.id}`, { ...stream, startsAt: '2027-02-01T20:00:00+09:00' });
    expect(await listNotices(member.id)).toEqual(['liveMoved']);
  });

  test('deleting a stream tells the members who set an alarm', async () => {
    const { id } = await createScheduledStream(context);
    const member = await createAlarmHolder(id);
    await requestAsStaff('DELETE', `/${id}`);
    expect(await listNotices(member.id)).toEqual(['liveCancelled']);
  });

  test('saving an outdated version is refused', async () => {
    const stream = await createScheduledStream(context);
    await requestAsStaff('PUT', `/${stream.id}`, stream);
    expect((await requestAsStaff('PUT', `/${stream.id}`, stream)).json().code).toBe('versionConflict');
  });

  test('an unknown product is refused', async () => {
    const stream = await createScheduledStream(context);
    expect((await requestAsStaff('POST', '', { ...stream, productIds: [stream.id] })).statusCode).toBe(400);
  });

  test('removing the pinned product unpins it', async () => {
    const stream = await createScheduledStream(context);
    await requestAsStaff('PATCH', `/${stream.id}/controls`, { pinnedProductId: stream.productIds[0] });
    await requestAsStaff('PUT', `/${stream.id}`, {
      ...stream,
      productIds: [(await createProduct(context)).id],
    });
    expect((await getState(stream.id)).pinnedProductId).toBeNull();
  });

  test('a live stream cannot be deleted', async () => {
    const { id } = await createLiveStream(context);
    expect((await requestAsStaff('DELETE', `/${id}`)).json().code).toBe('streamStillLive');
  });

  test('the list pages through streams that start together', async () => {
    const streams = await Promise.all(
      [1, 2, 3].map(() => createScheduledStream(context, { title: '동시 방송' })),
    );
    const path = `?limit=2&search=${encodeURIComponent('동시')}`;
    const first = (await requestAsStaff('GET', path)).json();
    const second = (await requestAsStaff('GET', `${path}&cursor=${first.nextCursor}`)).json();
    expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(
      streams.map(({ id }) => id).sort(),
    );
  });
});

test("Product Detail links to the product's first pin in the replay", async () => {
  const [first, second] = [await createProduct(context), await createProduct(context)];
  const { id, title } = await createLiveStream(context, {
    productIds: [first.id, second.id],
    replayUrl: '/replay.m3u8',
  });
  for (const product of [first, second, first, second]) {
    server.clock.advance(30_000);
    await requestAsStaff('PATCH', `/${id}/controls`, { pinnedProductId: product.id });
  }
  await requestAsStaff('POST', `/${id}/end`);

  expect((await getState(id)).chapters).toEqual([
    { productId: first.id, startSeconds: 30 },
    { productId: second.id, startSeconds: 60 },
  ]);
  const { liveMoment } = (await server.request('GET', `/api/products/${second.id}`)).json();
  expect(liveMoment).toEqual({ liveStreamId: id, title, startSeconds: 60 });
});

test('the report counts the paid orders from the stream by the minute', async () => {
  const { id: productId } = await createProduct(context);
  const { id } = await createLiveStream(context, { productIds: [productId] });
  const buyer = await createUser(context);
  server.clock.advance(60_000);
  await createOrder(context, buyer, [{ productId, qty: 2, liveStreamId: id }]);
  await createOrder(context, buyer, [{ productId }]);
  await createOrder(context, buyer, [{ productId, liveStreamId: id }], { authorization: 'decline' });

  expect((await requestAsStaff('GET', `/${id}/report`)).json().minutes).toMatchObject([
    { orderCount: 0, salesWon: 0 },
    { orderCount: 1, salesWon: 100_000 },
  ]);
});
