import { hash } from 'node:crypto';
import type { ChatSide } from '@mall/core/contract/chat';
import { createUser } from '@mall/dev-server/fixtures/users';
import { connectFaultyChatDevice } from '@mall/dev-server/testing/faulty-chat-device';
import { startTestServer } from '@mall/dev-server/testing/test-server';
import { afterAll, expect, test, vi } from 'vitest';
import { resetRateLimit } from '../../platform/http/rate-limit.ts';
import { closeThread, takeThread } from './move-thread.ts';
import { chatRateLimit } from './routes.ts';

const MESSAGE_COUNT_PER_SIDE = 500;

const server = await startTestServer();
afterAll(server.close);
const { context } = server;

function createSeededRandom(seed: string) {
  let drawCount = 0;
  return () => hash('sha256', `${seed}:${drawCount++}`, 'buffer').readUInt32BE() / 2 ** 32;
}

function listTexts(side: ChatSide) {
  return Array.from({ length: MESSAGE_COUNT_PER_SIDE }, (_, index) => `${side} ${index}`);
}

test(
  'with the socket cut and acknowledgements dropped, 1,000 messages arrive once each, in order',
  { timeout: 120_000 },
  async () => {
    const users = {
      member: await createUser(context),
      consultant: await createUser(context, { role: 'consultant' }),
    };
    const servers = { member: server, consultant: await server.startReplica() };
    const firstResponse = await server.request('POST', '/api/chat/messages', {
      as: users.member,
      body: { text: 'Hello' },
    });
    const { threadId } = firstResponse.json();
    await takeThread(context, users.consultant.id, threadId);

    async function sendAllMessages(side: ChatSide) {
      const user = users[side];
      const device = await connectFaultyChatDevice({
        server: servers[side],
        user,
        threadId,
        side,
        getRandom: createSeededRandom(side),
      });
      device.storeEntries(listTexts(side));
      while (device.countEntries() > 0) {
        await resetRateLimit(context, chatRateLimit, user.id);
        await device.restartAndFlush();
      }
      return device;
    }

    const devices = await Promise.all([sendAllMessages('member'), sendAllMessages('consultant')]);
    await closeThread(context, threadId);

    for (const { sync, faultCounts, waitUntilConnected } of devices) {
      await vi.waitFor(async () => {
        await sync.catchUp();
        expect(sync.getState().messages.at(-1)?.kind).toBe('closed');
      }, 30_000);
      await waitUntilConnected();
      const texts = sync.getState().messages.map((message) => message.text);
      expect(texts.filter((text) => text.startsWith('member'))).toEqual(listTexts('member'));
      expect(texts.filter((text) => text.startsWith('consultant'))).toEqual(listTexts('consultant'));
      expect(Math.min(...Object.values(faultCounts))).toBeGreaterThan(10);
    }
  },
);
