import { randomUUID } from 'node:crypto';
import { createProduct } from '@mall/dev-server/fixtures/catalog';
import { createLiveStream, createScheduledStream } from '@mall/dev-server/fixtures/live';
import { createOrder } from '@mall/dev-server/fixtures/orders';
import { createUser } from '@mall/dev-server/fixtures/users';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { connectTestSocket } from '@mall/dev-server/testing/test-socket';
import { countBy, range } from 'es-toolkit';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { announceCatalogChange } from '../catalog/catalog-changes.ts';

const server = await startTestServer();
afterAll(server.close);
const replica = await server.startReplica();
const { context } = server;
const host = await createUser(context, { role: 'merchandiser' });

async function joinRoom(id: string, serverUrl = replica.url, user?: { token: string }) {
  const viewer = await connectTestSocket(serverUrl, user);
  onTestFinished(() => {
    viewer.socket.close();
  });
  await viewer.subscribe(`live:${id}`);
  const expectEvent = (event: object) =>
    expect.poll(() => viewer.events).toContainEqual(expect.objectContaining(event));
  return { ...viewer, expectEvent };
}

function sendMessage(
  id: string,
  author: { token: string } | undefined,
  text: string,
  idempotencyKey?: string,
) {
  return server.request('POST', `/api/live-streams/${id}/messages`, {
    as: author,
    body: { text },
    idempotencyKey,
  });
}

async function listMessages(id: string) {
  return (await server.request('GET', `/api/live-streams/${id}/messages`)).json().items;
}

describe('chat', () => {
  test("a guest on another process receives a member's message under a masked name", async () => {
    const { id } = await createLiveStream(context);
    const viewer = await joinRoom(id);
    await sendMessage(id, await createUser(context, { name: '박서연' }), '3시 발송\n되나요?');
    await viewer.expectEvent({
      type: 'message',
      authorName: '박*연',
      text: '3시 발송 되나요?',
      isHost: false,
    });
  });

  test('a guest cannot chat', async () => {
    const { id } = await createLiveStream(context);
    expect((await sendMessage(id, undefined, '안녕하세요')).statusCode).toBe(401);
  });

  test('chat is closed until the stream is live', async () => {
    const { id } = await createScheduledStream(context);
    expect((await sendMessage(id, host, '안녕하세요')).json().code).toBe('streamNotLive');
  });

  test('a repeated request stores one message', async () => {
    const { id } = await createLiveStream(context);
    const key = randomUUID();
    await Promise.all([sendMessage(id, host, '안녕하세요', key), sendMessage(id, host, '안녕하세요', key)]);
    expect(await listMessages(id)).toHaveLength(1);
  });

  test('a deleted message leaves screens and the history', async () => {
    const { id } = await createLiveStream(context);
    const viewer = await joinRoom(id);
    const message = (await sendMessage(id, await createUser(context), '광고')).json();
    await server.request('DELETE', `/api/staff/live-streams/${id}/messages/${message.id}`, { as: host });
    await viewer.expectEvent({ type: 'messageDeleted', id: message.id });
    expect(await listMessages(id)).toEqual([]);
  });

  test('a muted member cannot chat until unmuted', async () => {
    const { id } = await createLiveStream(context);
    const member = await createUser(context);
    const message = (await sendMessage(id, member, '광고')).json();
    await server.request('POST', `/api/staff/live-streams/${id}/messages/${message.id}/mute`, { as: host });
    expect((await sendMessage(id, member, '또 광고')).json().code).toBe('chatMuted');
    await server.request('DELETE', `/api/staff/live-streams/${id}/mutes/${member.id}`, { as: host });
    expect((await sendMessage(id, member, '죄송해요')).statusCode).toBe(200);
  });

  test('slow mode admits one message per interval, even when they race', async () => {
    const { id } = await createLiveStream(context);
    const member = await createUser(context);
    await server.request('PATCH', `/api/staff/live-streams/${id}/controls`, {
      as: host,
      body: { slowModeSeconds: 10 },
    });
    const responses = await Promise.all(range(3).map(() => sendMessage(id, member, '빨리')));
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 429, 429]);
    server.clock.advance(10_000);
    expect((await sendMessage(id, member, '천천히')).statusCode).toBe(200);
  });

  test('a word that staff add is refused at once', async () => {
    const { id } = await createLiveStream(context);
    const member = await createUser(context);
    expect((await sendMessage(id, member, '직거래 해요')).statusCode).toBe(200);
    const wordList = (await server.request('GET', '/api/staff/live-word-list', { as: host })).json();
    await server.request('PUT', '/api/staff/live-word-list', {
      as: host,
      body: { ...wordList, bannedWords: '도박,\n 직거래 ,' },
    });
    expect((await sendMessage(id, member, '직거래 해요')).json().code).toBe('bannedWord');
  });
});

describe('room updates', () => {
  test('the viewer count adds up all processes', async () => {
    const { id } = await createLiveStream(context);
    const [viewer] = await Promise.all([joinRoom(id), joinRoom(id), joinRoom(id, server.url)]);
    await viewer.expectEvent({ type: 'audience', viewerCount: 3 });
    const report = await server.request('GET', `/api/staff/live-streams/${id}/report`, { as: host });
    expect(report.json().minutes).toMatchObject([{ viewerCount: 3 }]);
  });

  test('the host is not counted as a viewer', async () => {
    const { id } = await createLiveStream(context);
    const hostSocket = await joinRoom(id, server.url, host);
    await hostSocket.expectEvent({ type: 'audience', viewerCount: 0 });
  });

  test('hearts reach other processes, and an oversized signal is ignored', async () => {
    const { id } = await createLiveStream(context);
    const [viewer, sender] = await Promise.all([joinRoom(id), joinRoom(id, server.url)]);
    for (const count of [1000, 7])
      sender.sendFrame({ type: 'signal', topic: `live:${id}`, signal: { type: 'hearts', count } });
    await viewer.expectEvent({ type: 'hearts', count: 7 });
  });

  test('a price change reaches viewers', async () => {
    const product = await createProduct(context);
    const viewer = await joinRoom((await createLiveStream(context, { productIds: [product.id] })).id);
    await viewer.expectEvent({ type: 'product' });
    await server.db.updateTable('products').set({ salePrice: 39_000 }).where('id', '=', product.id).execute();
    announceCatalogChange(context, [product.id]);
    await viewer.expectEvent({ product: expect.objectContaining({ salePrice: 39_000 }) });
  });

  test('low stock and selling out reach viewers', async () => {
    const { id: productId } = await createProduct(context, { stock: 12 });
    const viewer = await joinRoom((await createLiveStream(context, { productIds: [productId] })).id);
    await viewer.expectEvent({ type: 'product' });
    await createOrder(context, await createUser(context), [{ productId, qty: 9 }]);
    await viewer.expectEvent({ product: expect.objectContaining({ lowStock: 3 }) });
    await createOrder(context, await createUser(context), [{ productId, qty: 3 }]);
    await viewer.expectEvent({ product: expect.objectContaining({ isSoldOut: true }) });
  });
});

describe('coupon drops', () => {
  async function createDrop(totalLimit: number) {
    const { id } = await createLiveStream(context);
    const body = { value: 5000, minOrder: 0, totalLimit };
    const couponId = (
      await server.request('POST', `/api/staff/live-streams/${id}/drops`, { as: host, body })
    ).json().id;
    return { id, couponId, claimPath: `/api/live-streams/${id}/drops/${couponId}/claim` };
  }

  test('of 300 members who race on two processes for 100 coupons, exactly 100 get one', async () => {
    const { couponId, claimPath } = await createDrop(100);
    const members = await Promise.all(range(300).map(() => createUser(context)));
    const responses = await Promise.all(
      members.map((member, index) =>
        (index % 2 === 0 ? server : replica).request('POST', claimPath, { as: member }),
      ),
    );
    expect(countBy(responses, (response) => response.json().code ?? 'claimed')).toEqual({
      claimed: 100,
      couponExhausted: 200,
    });
    const holders = await server.db
      .selectFrom('userCoupons')
      .select('userId')
      .where('couponId', '=', couponId)
      .execute();
    expect(holders).toHaveLength(100);
  });

  test('a drop closes with its stream', async () => {
    const { id, claimPath } = await createDrop(10);
    await server.request('POST', `/api/staff/live-streams/${id}/end`, { as: host });
    expect((await server.request('POST', claimPath, { as: host })).json().code).toBe('streamNotLive');
  });

  test('a dropped coupon can be claimed only through its own stream', async () => {
    const { couponId } = await createDrop(10);
    const other = await createDrop(10);
    for (const path of [
      `/api/coupons/${couponId}/claim`,
      `/api/live-streams/${other.id}/drops/${couponId}/claim`,
    ])
      expect((await server.request('POST', path, { as: host })).statusCode).toBe(404);
  });
});
