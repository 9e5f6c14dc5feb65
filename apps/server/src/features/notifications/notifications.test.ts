import { randomUUID } from 'node:crypto';
import type { Notice } from '@mall/core/notifications/messages';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import type { ConsentKind } from '../../platform/database/tables.generated.ts';
import { runTransaction } from '../../platform/database/transaction.ts';
import { notifyMember, notifyMembers } from './notify.ts';

const server = await startTestServer();
const { context } = server;
afterAll(server.close);
beforeEach(() => server.clock.set(TEST_START_TIME));

type Member = Awaited<ReturnType<typeof createUser>>;

const orderNotice: Notice = {
  message: 'orderPaid',
  id: randomUUID(),
  params: { title: '햅쌀', totalWon: 42_000 },
};
const marketingNotice: Notice = { message: 'monthlyCouponsIssued', id: randomUUID(), params: {} };

async function getUnreadCount(member: Member) {
  const response = await server.request('GET', '/api/notifications/unread-count', { as: member });
  return response.json<{ unreadCount: number }>().unreadCount;
}

async function connectDevice(member: Member, serverUrl = server.url) {
  const device = await connectTestSocket(serverUrl, member);
  await device.subscribe(`user:${member.id}`);
  return device;
}

describe('inbox', () => {
  test('lists a notice with its type, id and parameters', async () => {
    const member = await createUser(context);
    await notifyMember(context, member.id, orderNotice);
    const response = await server.request('GET', '/api/notifications', { as: member });
    expect(response.json().items).toMatchObject([{ ...orderNotice, type: 'orderStatus', isRead: false }]);
  });

  test('pages from the newest to the oldest', async () => {
    const member = await createUser(context);
    await Promise.all(range(3).map(() => notifyMember(context, member.id, orderNotice)));
    const firstPage = (await server.request('GET', '/api/notifications?limit=2', { as: member })).json();
    const secondPage = (
      await server.request('GET', '/api/notifications', {
        as: member,
        query: { cursor: firstPage.nextCursor },
      })
    ).json();
    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { sequence: 3 },
      { sequence: 2 },
      { sequence: 1 },
    ]);
  });

  test('a rolled-back transaction notifies nobody', async () => {
    const member = await createUser(context);
    const failing = runTransaction(context, async (tx) => {
      await notifyMember(tx, member.id, orderNotice);
      throw new Error('Roll back');
    });
    await expect(failing).rejects.toThrow('Roll back');
    expect(await getUnreadCount(member)).toBe(0);
  });

  test('marking a range read leaves later notifications and other members unread', async () => {
    const [member, otherMember] = await Promise.all([createUser(context), createUser(context)]);
    for (const causeKey of ['a', 'b', 'c'])
      await notifyMembers(context, [member.id, otherMember.id], orderNotice, causeKey);
    await server.request('POST', '/api/notifications/read', {
      as: member,
      body: { firstSequence: 0, lastSequence: 2 },
    });
    expect([await getUnreadCount(member), await getUnreadCount(otherMember)]).toEqual([1, 3]);
  });

  test('concurrent batches with one cause key notify each member once', async () => {
    const members = await Promise.all(range(30).map(() => createUser(context)));
    const userIds = members.map((member) => member.id);
    await Promise.all(
      [userIds, userIds.toReversed(), [...userIds, ...userIds]].map((batch) =>
        notifyMembers(context, batch, orderNotice, 'once'),
      ),
    );
    expect(await Promise.all(members.map(getUnreadCount))).toEqual(members.map(() => 1));
  });

  test('a notification is deleted after 90 days', async () => {
    server.clock.set('2026-10-13T13:59:59+09:00');
    const member = await createUser(context);
    await notifyMember(context, member.id, orderNotice);
    server.clock.set(TEST_START_TIME);
    await server.runDueJobs();
    expect(
      await server.db.selectFrom('notifications').selectAll().where('userId', '=', member.id).execute(),
    ).toEqual([]);
  });
});

describe('socket', () => {
  test('delivers a batch to a device on another process', async () => {
    const replica = await server.startReplica();
    const member = await createUser(context);
    const otherMembers = await Promise.all(range(25).map(() => createUser(context)));
    const device = await connectDevice(member, replica.url);
    await notifyMembers(
      context,
      [member, ...otherMembers].map(({ id }) => id),
      orderNotice,
      'batch',
    );
    await expect
      .poll(() => device.events)
      .toMatchObject([{ type: 'orderStatus', id: orderNotice.id, isMuted: false }]);
  });

  test("refuses another member's topic", async () => {
    const [member, otherMember] = await Promise.all([createUser(context), createUser(context)]);
    const device = await connectTestSocket(server.url, member);
    expect(await device.subscribe(`user:${otherMember.id}`)).toBe('refused');
  });

  test('marks only the muted kind as muted', async () => {
    const member = await createUser(context);
    await server.request('PUT', '/api/notification-settings/orders', { as: member, body: { isMuted: true } });
    const device = await connectDevice(member);
    await notifyMember(context, member.id, orderNotice);
    await notifyMember(context, member.id, {
      message: 'productRestocked',
      id: randomUUID(),
      params: { title: '햅쌀' },
    });
    await expect.poll(() => device.events).toMatchObject([{ isMuted: true }, { isMuted: false }]);
  });
});

describe('device tokens', () => {
  async function registerDevice(member: Member) {
    return (await server.request('PUT', '/api/device-token', { as: member })).json<{
      token: string;
      missed: unknown[];
    }>();
  }

  function listTokens(member: Member) {
    return server.db.selectFrom('deviceTokens').selectAll().where('userId', '=', member.id).execute();
  }

  test('a new device has missed nothing', async () => {
    const member = await createUser(context);
    await notifyMember(context, member.id, orderNotice);
    expect((await registerDevice(member)).missed).toEqual([]);
  });

  test('a reconnecting device gets what it missed in the last 10 minutes', async () => {
    const member = await createUser(context);
    await registerDevice(member);
    await notifyMember(context, member.id, orderNotice);
    server.clock.set('2027-01-11T14:10:00+09:00');
    await notifyMember(context, member.id, orderNotice);
    expect((await registerDevice(member)).missed).toMatchObject([{ sequence: 2 }]);
  });

  test('a token is deleted when a delivery stays unacknowledged for 7 days', async () => {
    const member = await createUser(context);
    await registerDevice(member);
    await notifyMember(context, member.id, orderNotice);
    server.clock.set('2027-01-18T14:00:00+09:00');
    await server.runDueJobs();
    expect(await listTokens(member)).toEqual([]);
  });

  test('a token whose deliveries are acknowledged is kept', async () => {
    const member = await createUser(context);
    const { token } = await registerDevice(member);
    const device = await connectDevice(member);
    await notifyMember(context, member.id, orderNotice);
    device.sendFrame({
      type: 'signal',
      topic: `user:${member.id}`,
      signal: { type: 'delivered', token, sequence: 1 },
    });
    await expect.poll(() => listTokens(member)).toMatchObject([{ deliveredSequence: 1 }]);
    server.clock.set('2027-01-18T14:00:00+09:00');
    await server.runDueJobs();
    expect(await listTokens(member)).toHaveLength(1);
  });

  test('a device that loses the permission removes its token', async () => {
    const member = await createUser(context);
    await registerDevice(member);
    await server.request('DELETE', '/api/device-token', { as: member });
    expect(await listTokens(member)).toEqual([]);
  });
});

describe('marketing', () => {
  async function sendMarketingAt(time: string, consentKinds: readonly ConsentKind[]) {
    server.clock.set(`${time}+09:00`);
    const member = await createUser(context);
    for (const kind of consentKinds)
      await server.db
        .insertInto('consents')
        .values({ userId: member.id, kind, grantedAt: server.clock.now() })
        .execute();
    await notifyMember(context, member.id, marketingNotice);
    return member;
  }

  async function runJobsAt(time: string) {
    server.clock.set(`${time}+09:00`);
    await server.runDueJobs();
  }

  test.for([
    { time: '14:00:00', consents: [], expectedCount: 0 },
    { time: '20:59:59', consents: ['marketing'], expectedCount: 1 },
    { time: '21:00:00', consents: ['marketing'], expectedCount: 0 },
    { time: '07:59:59', consents: ['marketing'], expectedCount: 0 },
    { time: '08:00:00', consents: ['marketing'], expectedCount: 1 },
    { time: '23:00:00', consents: ['marketing', 'nightMarketing'], expectedCount: 1 },
    { time: '23:00:00', consents: ['nightMarketing'], expectedCount: 0 },
  ] as const)(
    'at $time with consents $consents, $expectedCount is delivered',
    async ({ time, consents, expectedCount }) => {
      const member = await sendMarketingAt(`2027-01-11T${time}`, consents);
      expect(await getUnreadCount(member)).toBe(expectedCount);
    },
  );

  test('a held notice arrives at 08:00, once', async () => {
    const member = await sendMarketingAt('2027-01-11T23:00:00', ['marketing']);
    await runJobsAt('2027-01-12T07:59:59');
    expect(await getUnreadCount(member)).toBe(0);
    await runJobsAt('2027-01-12T08:00:00');
    await runJobsAt('2027-01-12T08:05:00');
    expect(await getUnreadCount(member)).toBe(1);
  });

  test('a consent withdrawn overnight drops the held notice', async () => {
    const member = await sendMarketingAt('2027-01-11T23:00:00', ['marketing']);
    await server.db
      .updateTable('consents')
      .set({ withdrawnAt: server.clock.now() })
      .where('userId', '=', member.id)
      .execute();
    await runJobsAt('2027-01-12T08:00:00');
    expect(await getUnreadCount(member)).toBe(0);
  });
});
