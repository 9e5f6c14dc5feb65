import { createBroadcast } from '@mall/dev-server/fixtures/broadcasts';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { sendDueAlarmsJob } from './alarm-jobs.ts';
import { findProductAiring } from './product-airings.ts';
import { getHomeSchedule } from './schedule.ts';

const server = await startTestServer();
const { context } = server;
afterAll(server.close);

const product = await createProduct(context);
const productIds = [product.id];

beforeEach(async () => {
  server.clock.set(TEST_START_TIME);
  await server.db.deleteFrom('broadcasts').execute();
});

function requestSchedule(startDay: string, endDay: string) {
  const query = { channel: 'tv', startsAt: `${startDay}T00:00:00+09:00`, endsAt: `${endDay}T00:00:00+09:00` };
  return server.request('GET', '/api/broadcasts', { query });
}

describe('schedule', () => {
  test("lists one channel's day in order, with priced products", async () => {
    const later = await createBroadcast(context, { productIds, startsInMinutes: 60 });
    const earlier = await createBroadcast(context, { productIds, startsInMinutes: -60 });
    await createBroadcast(context, { productIds, startsInMinutes: 0, channel: 'shopPlus' });
    expect((await requestSchedule('2027-01-11', '2027-01-12')).json().broadcasts).toMatchObject([
      { id: earlier.id, products: [{ id: product.id, salePrice: 50_000 }] },
      { id: later.id },
    ]);
  });

  test("an upcoming broadcast's card counts delivery from its start", async () => {
    await createBroadcast(context, { productIds, startsInMinutes: 3 * 24 * 60 });
    const [broadcast] = (await requestSchedule('2027-01-14', '2027-01-15')).json().broadcasts;
    expect(broadcast.products[0].deliveryDate).toBe('2027-01-15');
  });

  test("an upcoming broadcast's own page counts delivery from its start", async () => {
    const { id } = await createBroadcast(context, { productIds, startsInMinutes: 3 * 24 * 60 });
    const { broadcast } = (await server.request('GET', `/api/broadcasts/${id}`)).json();
    expect(broadcast.products[0].deliveryDate).toBe('2027-01-15');
  });

  test('a broadcast that spans midnight is on both days', async () => {
    await createBroadcast(context, { productIds, startsInMinutes: 9.5 * 60 });
    expect((await requestSchedule('2027-01-11', '2027-01-12')).json().broadcasts).toHaveLength(1);
    expect((await requestSchedule('2027-01-12', '2027-01-13')).json().broadcasts).toHaveLength(1);
  });

  test('refuses a period over 24 hours', async () => {
    expect((await requestSchedule('2027-01-11', '2027-01-13')).statusCode).toBe(400);
  });

  test('leaves out a hidden product', async () => {
    const hidden = await createProduct(context, { status: 'hidden' });
    const { id } = await createBroadcast(context, {
      productIds: [hidden.id, product.id],
      startsInMinutes: 0,
    });
    const response = await server.request('GET', `/api/broadcasts/${id}`);
    expect(response.json().broadcast.products).toMatchObject([{ id: product.id }]);
  });

  test('Home has the last two, the current and the next three broadcasts of a channel', async () => {
    for (const hour of range(-4, 6))
      await createBroadcast(context, { productIds, startsInMinutes: hour * 60, title: String(hour) });
    const { broadcasts } = await getHomeSchedule(context, null);
    expect(broadcasts.map(({ title }) => title)).toEqual(['-2', '-1', '0', '1', '2', '3']);
  });
});

describe("a product's airing", () => {
  test.for([
    { starts: [-120, 0, 120], expectedStart: 0 },
    { starts: [-120, 120, 240], expectedStart: 120 },
    { starts: [-240, -120], expectedStart: -120 },
  ])('of those at $starts minutes is the one at $expectedStart', async ({ starts, expectedStart }) => {
    for (const startsInMinutes of starts)
      await createBroadcast(context, { productIds, startsInMinutes, title: String(startsInMinutes) });
    expect(await findProductAiring(context, product.id)).toMatchObject({ title: String(expectedStart) });
  });

  test('is the one that the shopper came from', async () => {
    const ended = await createBroadcast(context, { productIds, startsInMinutes: -120 });
    await createBroadcast(context, { productIds, startsInMinutes: 120 });
    expect(await findProductAiring(context, product.id, ended.id)).toMatchObject({ id: ended.id });
  });
});

describe('alarms', () => {
  async function createAlarm() {
    const member = await createUser(context);
    const broadcast = await createBroadcast(context, { productIds, startsInMinutes: 60 });
    await server.request('PUT', `/api/broadcasts/${broadcast.id}/alarm`, { as: member });
    return { member, broadcast };
  }

  async function listInboxAt(time: string, member: { token: string }) {
    server.clock.set(`2027-01-11T${time}+09:00`);
    await server.runDueJobs();
    return (await server.request('GET', '/api/notifications', { as: member })).json<{ items: unknown[] }>()
      .items;
  }

  test('notifies at the start and not before', async () => {
    const { member, broadcast } = await createAlarm();
    expect(await listInboxAt('14:59:59', member)).toEqual([]);
    expect(await listInboxAt('15:00:00', member)).toMatchObject([
      { type: 'broadcastStart', id: broadcast.id },
    ]);
  });

  test('a removed alarm does not notify', async () => {
    const { member, broadcast } = await createAlarm();
    await server.request('DELETE', `/api/broadcasts/${broadcast.id}/alarm`, { as: member });
    expect(await listInboxAt('15:00:00', member)).toEqual([]);
  });

  test('an alarm is dropped when the server was down for the whole broadcast', async () => {
    const { member } = await createAlarm();
    expect(await listInboxAt('16:00:00', member)).toEqual([]);
    expect((await server.request('GET', '/api/broadcast-alarms', { as: member })).json().items).toEqual([]);
  });

  test('two concurrent runs notify 2,500 members once each', async () => {
    const broadcast = await createBroadcast(context, { productIds, startsInMinutes: 0 });
    const members = await server.db
      .insertInto('users')
      .values(range(2500).map(() => ({ name: '김온샵', createdAt: broadcast.startsAt })))
      .returning('id')
      .execute();
    await server.db
      .insertInto('broadcastAlarms')
      .values(members.map(({ id }) => ({ broadcastId: broadcast.id, userId: id })))
      .execute();

    await Promise.all([sendDueAlarmsJob.run(context), sendDueAlarmsJob.run(context)]);

    const notifications = await server.db
      .selectFrom('notifications')
      .select('userId')
      .where('targetId', '=', broadcast.id)
      .execute();
    expect(notifications.map(({ userId }) => userId).sort()).toEqual(members.map(({ id }) => id).sort());
  });

  test('refuses a broadcast that has started', async () => {
    const { id } = await createBroadcast(context, { productIds, startsInMinutes: 0 });
    const response = await server.request('PUT', `/api/broadcasts/${id}/alarm`, {
      as: await createUser(context),
    });
    expect(response.json().code).toBe('broadcastAlreadyStarted');
  });

  test('refuses the 31st alarm, even when all are set at once', async () => {
    const member = await createUser(context);
    const broadcasts = await Promise.all(
      range(31).map(() => createBroadcast(context, { productIds, startsInMinutes: 60 })),
    );
    const responses = await Promise.all(
      broadcasts.map(({ id }) => server.request('PUT', `/api/broadcasts/${id}/alarm`, { as: member })),
    );
    expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(1);
  });
});
