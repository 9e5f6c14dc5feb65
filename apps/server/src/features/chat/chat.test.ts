import { MINUTE_MS } from '@mall/core/time/durations';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createPhoto } from '@mall/dev-server/fixtures/photos';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer, TEST_START_TIME } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { getThread } from './threads.ts';

const server = await startTestServer();
afterAll(server.close);
const { context } = server;
const consultant = await createUser(context, { role: 'consultant' });
const otherConsultant = await createUser(context, { role: 'consultant' });
beforeEach(() => {
  server.clock.set(TEST_START_TIME);
});

interface Caller {
  token: string;
}

function sendMessage(member: Caller, body: object = { text: '안녕하세요' }) {
  return server.request('POST', '/api/chat/messages', { as: member, body });
}

function sendStaffAction(staff: Caller, threadId: string, action: string, body?: object) {
  return server.request('POST', `/api/staff/chat/threads/${threadId}/${action}`, { as: staff, body });
}

async function startThread() {
  const member = await createUser(context);
  const { threadId } = (await sendMessage(member)).json();
  const fetchPage = async () =>
    (await server.request('GET', `/api/chat/threads/${threadId}/messages`, { as: member })).json();
  return { member, threadId, fetchPage };
}

async function startActiveThread() {
  const thread = await startThread();
  await sendStaffAction(consultant, thread.threadId, 'take');
  return thread;
}

async function fetchNotices(user: Caller) {
  return (await server.request('GET', '/api/notifications', { as: user })).json().items;
}

describe('the queue', () => {
  test('a thread moves up when an earlier one is taken', async () => {
    const earlier = await startThread();
    const later = await startThread();
    const { queuePosition } = (await later.fetchPage()).thread;
    await sendStaffAction(consultant, earlier.threadId, 'take');
    expect((await later.fetchPage()).thread.queuePosition).toBe(queuePosition - 1);
  });

  test('concurrent first messages open one thread', async () => {
    const member = await createUser(context);
    const responses = await Promise.all([1, 2, 3].map(() => sendMessage(member)));
    expect(responses.map((response) => response.json().sequence).sort()).toEqual([1, 2, 3]);
  });

  test('consultants are alerted to a new thread', async () => {
    await server.runQueuedJobs();
    const { threadId } = await startThread();
    await server.runQueuedJobs();
    expect((await fetchNotices(otherConsultant))[0]).toMatchObject({ type: 'chatWaiting', id: threadId });
  });

  test('one of two consultants who take a thread at once gets it', async () => {
    const { threadId } = await startThread();
    const responses = await Promise.all(
      [consultant, otherConsultant].map((staff) => sendStaffAction(staff, threadId, 'take')),
    );
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409]);
  });

  test('after a hand-over only the new consultant can reply', async () => {
    const { threadId } = await startActiveThread();
    await sendStaffAction(consultant, threadId, 'hand-over', { consultantId: otherConsultant.id });
    expect((await sendStaffAction(consultant, threadId, 'messages', { text: '네' })).json().code).toBe(
      'threadNotAssigned',
    );
    expect((await sendStaffAction(otherConsultant, threadId, 'messages', { text: '네' })).statusCode).toBe(
      200,
    );
  });

  test('a message after the close opens a new thread', async () => {
    const { member, threadId } = await startActiveThread();
    await sendStaffAction(consultant, threadId, 'close');
    expect((await sendMessage(member)).json()).toMatchObject({
      sequence: 1,
      threadId: expect.not.stringMatching(threadId),
    });
  });
});

describe('replies', () => {
  test('several unread replies notify once', async () => {
    const { member, threadId } = await startActiveThread();
    await sendStaffAction(consultant, threadId, 'messages', { text: '안녕하세요' });
    await sendStaffAction(consultant, threadId, 'messages', { text: '무엇을 도와드릴까요?' });
    expect(await fetchNotices(member)).toMatchObject([{ type: 'chatReply', id: threadId }]);
  });

  test('reading a reply marks its notification read', async () => {
    const { member, threadId } = await startActiveThread();
    const { sequence } = (await sendStaffAction(consultant, threadId, 'messages', { text: '네' })).json();
    const topic = `thread:${threadId}` as const;
    const socket = await connectTestSocket(server.url, member);
    await socket.subscribe(topic);
    socket.sendFrame({ type: 'signal', topic, signal: { type: 'read', sequence } });
    await expect.poll(() => fetchNotices(member)).toMatchObject([{ isRead: true }]);
  });

  test('the time of the first reply is kept', async () => {
    const { threadId } = await startActiveThread();
    await sendStaffAction(consultant, threadId, 'messages', { text: '하나' });
    server.clock.advance(MINUTE_MS);
    await sendStaffAction(consultant, threadId, 'messages', { text: '둘' });
    expect((await getThread(context, threadId)).firstAnsweredAt).toEqual(new Date(TEST_START_TIME));
  });

  test.each([
    ['closing time', '2027-01-11T18:00:00+09:00'],
    ['a Saturday', '2027-01-16T12:00:00+09:00'],
    ['a holiday', '2027-02-08T12:00:00+09:00'],
  ])('two messages at %s get one automatic reply', async (_name, time) => {
    server.clock.set(time);
    const { member, fetchPage } = await startThread();
    await sendMessage(member);
    expect((await fetchPage()).messages).toMatchObject([
      { kind: 'member' },
      { kind: 'afterHours' },
      { kind: 'member' },
    ]);
  });

  test('typing and read marks reach a subscriber on another server', async () => {
    const { member, threadId } = await startActiveThread();
    const topic = `thread:${threadId}` as const;
    const memberSocket = await connectTestSocket((await server.startReplica()).url, member);
    const consultantSocket = await connectTestSocket(server.url, consultant);
    await Promise.all([memberSocket.subscribe(topic), consultantSocket.subscribe(topic)]);

    consultantSocket.sendFrame({ type: 'signal', topic, signal: { type: 'typing' } });
    consultantSocket.sendFrame({ type: 'signal', topic, signal: { type: 'read', sequence: 1 } });
    await expect.poll(() => memberSocket.events).toContainEqual({ type: 'typing', side: 'consultant' });
    await expect
      .poll(() => memberSocket.events)
      .toContainEqual({ type: 'read', side: 'consultant', sequence: 1 });
  });
});

describe('access', () => {
  test('another member can neither read, close nor join a thread', async () => {
    const { threadId } = await startThread();
    const otherMember = await createUser(context);
    const url = `/api/chat/threads/${threadId}`;
    expect((await server.request('GET', `${url}/messages`, { as: otherMember })).statusCode).toBe(404);
    expect((await server.request('POST', `${url}/close`, { as: otherMember })).statusCode).toBe(404);
    const socket = await connectTestSocket(server.url, otherMember);
    expect(await socket.subscribe(`thread:${threadId}`)).toBe('refused');
  });

  test("a consultant's photo is readable by the thread's member alone", async () => {
    const { member, threadId } = await startActiveThread();
    const photoId = await createPhoto(context, consultant);
    await sendStaffAction(consultant, threadId, 'messages', { photoIds: [photoId] });
    const url = `/api/photos/${photoId}`;
    expect((await server.request('GET', url, { as: member })).statusCode).toBe(200);
    expect((await server.request('GET', url, { as: await createUser(context) })).statusCode).toBe(404);
  });

  test('an order can be attached only by its buyer', async () => {
    const buyer = await createUser(context);
    const order = await createOrder(context, buyer, [{ productId: (await createProduct(context)).id }]);
    expect((await sendMessage(buyer, { orderId: order.id })).json().order.number).toBe(order.number);
    expect((await sendMessage(await createUser(context), { orderId: order.id })).statusCode).toBe(404);
  });
});

test('a blank message is refused', async () => {
  expect((await sendMessage(await createUser(context), { text: '  ' })).statusCode).toBe(400);
});
