import { randomUUID } from 'node:crypto';
import { getKstParts } from '@mall/core/time/kst';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.close);

const merchandiser = await createUser(server.context, { role: 'merchandiser' });
const product = await createProduct(server.context);
const DAY = '2027-01-12';

beforeEach(async () => {
  server.clock.set(TEST_START_TIME);
  await server.db.deleteFrom('broadcasts').execute();
});

function buildInput(time: string, overrides = {}) {
  return {
    title: '특집 방송',
    channel: 'tv',
    startsAt: `${DAY}T${time}:00+09:00`,
    durationMinutes: 60,
    productIds: [product.id],
    ...overrides,
  };
}

function postBroadcast(time: string, overrides = {}) {
  return server.request('POST', '/api/staff/broadcasts', {
    as: merchandiser,
    body: buildInput(time, overrides),
  });
}

async function addBroadcast(time: string, overrides = {}) {
  return (await postBroadcast(time, overrides)).json<{ id: string }>().id;
}

function moveBroadcast(id: string, time: string) {
  return server.request('PUT', `/api/staff/broadcasts/${id}`, {
    as: merchandiser,
    body: buildInput(time, { version: 1 }),
  });
}

function extendBroadcast(id: string, minutes: number, idempotencyKey?: string) {
  return server.request('POST', `/api/staff/broadcasts/${id}/extend`, {
    as: merchandiser,
    body: { minutes },
    idempotencyKey,
  });
}

function copyDay(targetDay: string) {
  return server.request('POST', '/api/staff/broadcasts/copy-day', {
    as: merchandiser,
    body: { channel: 'tv', day: DAY, targetDay },
  });
}

function formatTime(instant: string) {
  const { hour, minute } = getKstParts(new Date(instant));
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

async function listSlots(day = DAY, channel = 'tv') {
  const response = await server.request('GET', '/api/staff/broadcasts', {
    as: merchandiser,
    query: { day, channel },
  });
  const { items } = response.json<{ items: { startsAt: string; endsAt: string }[] }>();
  return items.map(({ startsAt, endsAt }) => `${formatTime(startsAt)}-${formatTime(endsAt)}`);
}

describe('overlaps', () => {
  test('an overlap is refused with the title of the other broadcast', async () => {
    await addBroadcast('10:00', { title: '아침 방송' });
    expect((await postBroadcast('10:59')).json()).toMatchObject({
      code: 'broadcastOverlap',
      details: { title: '아침 방송' },
    });
  });

  test('a broadcast may start as another ends', async () => {
    await addBroadcast('10:00');
    expect((await postBroadcast('11:00')).statusCode).toBe(200);
  });

  test('the channels are independent', async () => {
    await addBroadcast('10:00');
    expect((await postBroadcast('10:00', { channel: 'shopPlus' })).statusCode).toBe(200);
  });

  test('of eight concurrent requests for one slot, one succeeds', async () => {
    await Promise.all(range(8).map((minute) => postBroadcast(`10:0${minute}`)));
    expect(await listSlots()).toHaveLength(1);
  });

  test('a broadcast may move within its own slot, but not into another', async () => {
    const id = await addBroadcast('10:00');
    await addBroadcast('11:30');
    expect((await moveBroadcast(id, '10:31')).json().code).toBe('broadcastOverlap');
    expect((await moveBroadcast(id, '10:30')).statusCode).toBe(200);
  });
});

test('saving an outdated version is refused', async () => {
  const id = await addBroadcast('10:00');
  await extendBroadcast(id, 10);
  expect((await moveBroadcast(id, '12:00')).json().code).toBe('versionConflict');
});

test('an unknown product is refused beside its field', async () => {
  const response = await postBroadcast('10:00', { productIds: [randomUUID()] });
  expect(response.json().fieldErrors).toMatchObject([{ path: 'productIds' }]);
});

describe('extending', () => {
  test('delays the later broadcasts until a gap absorbs the overrun', async () => {
    const id = await addBroadcast('10:00');
    for (const time of ['11:00', '12:10', '14:00']) await addBroadcast(time);
    await extendBroadcast(id, 15);
    expect(await listSlots()).toEqual(['10:00-11:15', '11:15-12:15', '12:15-13:15', '14:00-15:00']);
  });

  test('leaves the other channel alone', async () => {
    await addBroadcast('11:00', { channel: 'shopPlus' });
    await extendBroadcast(await addBroadcast('10:00'), 15);
    expect(await listSlots(DAY, 'shopPlus')).toEqual(['11:00-12:00']);
  });

  test('a repeated request extends once', async () => {
    const id = await addBroadcast('10:00');
    const idempotencyKey = randomUUID();
    await Promise.all([extendBroadcast(id, 15, idempotencyKey), extendBroadcast(id, 15, idempotencyKey)]);
    expect(await listSlots()).toEqual(['10:00-11:15']);
  });

  test('is refused beyond 12 hours', async () => {
    const id = await addBroadcast('10:00', { durationMinutes: 720 });
    expect((await extendBroadcast(id, 1)).json().code).toBe('broadcastTooLong');
  });
});

describe('copying a day', () => {
  test('repeats its broadcasts at the same times', async () => {
    for (const time of ['10:00', '23:30']) await addBroadcast(time);
    await copyDay('2027-01-15');
    expect(await listSlots('2027-01-15')).toEqual(['10:00-11:00', '23:30-0:30']);
  });

  test('copies nothing when one broadcast would overlap', async () => {
    for (const time of ['10:00', '12:00']) await addBroadcast(time);
    await addBroadcast('12:30', { startsAt: '2027-01-15T12:30:00+09:00' });
    expect((await copyDay('2027-01-15')).json().code).toBe('broadcastOverlap');
    expect(await listSlots('2027-01-15')).toEqual(['12:30-13:30']);
  });

  test('refuses an empty day', async () => {
    expect((await copyDay('2027-01-15')).json().code).toBe('nothingToCopy');
  });
});

describe('a member with an alarm', () => {
  async function createAlarmHolder(broadcastId: string) {
    const member = await createUser(server.context);
    await server.request('PUT', `/api/broadcasts/${broadcastId}/alarm`, { as: member });
    return member;
  }

  async function listMessagesAt(time: string, member: { token: string }) {
    server.clock.set(`${DAY}T${time}:00+09:00`);
    await server.runDueJobs();
    const response = await server.request('GET', '/api/notifications', { as: member });
    return response.json<{ items: { message: string }[] }>().items.map(({ message }) => message);
  }

  test('is told of a move, and of the start at the new time only', async () => {
    const id = await addBroadcast('10:00');
    const member = await createAlarmHolder(id);
    await moveBroadcast(id, '10:30');
    expect(await listMessagesAt('10:00', member)).toEqual(['broadcastMoved']);
    expect(await listMessagesAt('10:30', member)).toEqual(['broadcastStarted', 'broadcastMoved']);
  });

  test('is told of a delay that an overrun causes', async () => {
    const member = await createAlarmHolder(await addBroadcast('11:00'));
    await extendBroadcast(await addBroadcast('10:00'), 15);
    expect(await listMessagesAt('11:00', member)).toEqual(['broadcastMoved']);
  });

  test('is told of a cancellation', async () => {
    const id = await addBroadcast('10:00');
    const member = await createAlarmHolder(id);
    await server.request('DELETE', `/api/staff/broadcasts/${id}`, { as: merchandiser });
    expect(await listMessagesAt('10:00', member)).toEqual(['broadcastCancelled']);
  });
});

describe("a channel's address", () => {
  function saveAddress(streamUrl: string) {
    return server.request('PUT', '/api/staff/channels/tv', {
      as: merchandiser,
      body: { streamUrl, version: 1 },
    });
  }

  test('reaches shoppers at once', async () => {
    const id = await addBroadcast('10:00');
    await server.request('GET', `/api/broadcasts/${id}`);
    await saveAddress(' https://cdn.example.com/tv.m3u8 ');
    expect((await server.request('GET', `/api/broadcasts/${id}`)).json().streamUrl).toBe(
      'https://cdn.example.com/tv.m3u8',
    );
  });

  test.for(['rtmp://cdn.example.com/tv', 'cdn.example.com/tv.m3u8'])('%s is refused', async (streamUrl) => {
    expect((await saveAddress(streamUrl)).statusCode).toBe(400);
  });
});
