import { randomUUID } from 'node:crypto';
import { createOutbox, type OutboxEntry } from '@mall/core/chat/outbox';
import { createThreadSync } from '@mall/core/chat/thread-sync';
import type { ChatMessageJson, ChatSide, MessagePageJson, ThreadEvent } from '@mall/core/contract/chat';
import type { ServerFrame } from '@mall/core/contract/socket';
import type { TestServer } from './test-server.ts';
import { connectTestSocket } from './test-socket.ts';

const FAULT_RATE = 0.05;

interface Entry extends OutboxEntry {
  text: string;
}

interface DeviceOptions {
  server: Pick<TestServer, 'url' | 'request'>;
  user: { token: string };
  threadId: string;
  side: ChatSide;
  /** Returns a number from 0 to 1. */
  getRandom: () => number;
}

/** The app's outbox and thread sync, on a network that loses requests and replies and cuts the socket. */
export async function connectFaultyChatDevice({ server, user, threadId, side, getRandom }: DeviceOptions) {
  const readUrl = `/api${side === 'member' ? '' : '/staff'}/chat/threads/${threadId}/messages`;
  const sendUrl = side === 'member' ? '/api/chat/messages' : readUrl;
  const faultCounts = { lostRequest: 0, lostReply: 0, cutSocket: 0 };
  let storedEntries: Entry[] = [];

  function drawFault(kind: keyof typeof faultCounts): boolean {
    const hasFault = getRandom() < FAULT_RATE;
    if (hasFault) faultCounts[kind] += 1;
    return hasFault;
  }

  async function sendRequest<Body>(...request: Parameters<TestServer['request']>): Promise<Body> {
    if (drawFault('lostRequest')) throw new Error('The request was lost');
    const response = await server.request(...request);
    if (drawFault('lostReply')) throw new Error('The reply was lost');
    if (response.statusCode !== 200) throw new Error(response.body);
    return response.json<Body>();
  }

  const sync = createThreadSync((after) =>
    sendRequest<MessagePageJson>('GET', `${readUrl}?after=${after}`, { as: user }),
  );

  async function connectSocket() {
    const { socket, subscribe } = await connectTestSocket(server.url, user);
    socket.on('message', (data: Buffer) => {
      const frame = JSON.parse(data.toString()) as ServerFrame<ThreadEvent>;
      if (frame.type !== 'events' || socket.readyState !== socket.OPEN) return;
      if (drawFault('cutSocket')) {
        socket.terminate();
        connection = connectSocket();
      } else {
        sync.applyEvents(frame.events);
      }
    });
    await subscribe(`thread:${threadId}`);
    await sync.catchUp();
  }

  async function sendEntry({ key, text }: Entry) {
    sync.applyMessage(
      await sendRequest<ChatMessageJson>('POST', sendUrl, { as: user, idempotencyKey: key, body: { text } }),
    );
  }

  /** Each flush uses a new outbox over the stored entries, as after a restart. */
  function restartAndFlush(): Promise<void> {
    return createOutbox<Entry>({
      readEntries: () => storedEntries,
      writeEntries: (entries) => {
        storedEntries = entries;
      },
      sendEntry,
      getRefusal: () => null,
    }).flushEntries();
  }

  let connection = connectSocket();
  await connection;
  return {
    sync,
    faultCounts,
    restartAndFlush,
    storeEntries: (texts: string[]) =>
      storedEntries.push(...texts.map((text) => ({ key: randomUUID(), refusal: null, text }))),
    countEntries: () => storedEntries.length,
    waitUntilConnected: () => connection,
  };
}
