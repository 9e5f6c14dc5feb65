import { randomUUID } from 'node:crypto';
import { SESSION_CHANGED_CLOSE_CODE } from '@mall/core/contract/socket';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { range } from 'es-toolkit';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { runTransaction } from '../database/transaction.ts';
import { revokeSessions } from '../sessions/sessions.ts';
import { reserveSequence } from './publish.ts';
import type { TopicHandler } from './topic-handler.ts';

const counterTopic: TopicHandler = {
  kind: 'user',
  canJoin: (_context, viewer, id) => viewer?.id === id,
  async readEventsAfter({ db }, id, afterSequence) {
    const counter = await db
      .selectFrom('topicSequences')
      .selectAll()
      .where('topic', '=', `user:${id}`)
      .executeTakeFirstOrThrow();
    return range(afterSequence + 1, counter.lastSequence + 1).map((sequence) => ({
      type: 'count',
      sequence,
    }));
  },
};

const server = await startTestServer({ features: [{ topics: [counterTopic] }] });
const replica = await server.startReplica();
afterAll(server.close);

async function subscribeOnReplica() {
  const member = await createUser(server.context);
  const device = await connectTestSocket(replica.url, member);
  const topic = `user:${member.id}` as const;
  await device.subscribe(topic);
  return { member, device, topic };
}

test("a member cannot join another member's topic", async () => {
  const { device } = await subscribeOnReplica();
  expect(await device.subscribe(`user:${randomUUID()}`)).toBe('refused');
});

test('concurrent messages reach a subscriber on another server once each, in order', async () => {
  const { device, topic } = await subscribeOnReplica();
  await Promise.all(range(30).map(() => runTransaction(server.context, (tx) => reserveSequence(tx, topic))));
  await expect
    .poll(() => device.events)
    .toEqual(range(1, 31).map((sequence) => ({ type: 'count', sequence })));
});

test('revoking a session closes its socket on another server', async () => {
  const { member, device } = await subscribeOnReplica();
  await revokeSessions(server.context, member.id);
  expect(await device.closeCode).toBe(SESSION_CHANGED_CLOSE_CODE);
});

test('a listener that reconnects delivers what it missed', async () => {
  const { device, topic } = await subscribeOnReplica();
  await server.db.insertInto('topicSequences').values({ topic, lastSequence: 1 }).execute();
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'onshop-listener'
  `.execute(server.db);
  await expect.poll(() => device.events).toEqual([{ type: 'count', sequence: 1 }]);
});
